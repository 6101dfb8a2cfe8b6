import {useMutation} from '@tanstack/react-query';
import {View} from 'react-native';
import {useIsLargeText} from '../../../../hooks/useIsLargeText';
import AppText from '../../../common/AppText';
import Button from '../../../common/Button';
import Screen from '../../../common/Screen';
import SideFade from '../../../common/SideFade';
import Wordmark from '../../../common/Wordmark';
import StepIndicator from '../StepIndicator';
import styles from './style';

/** An onboarding step that gives the `reason` for a permission, then awaits `onContinue`. */
const PermissionStep = ({
  stepIndex,
  illustration,
  title,
  reason,
  notice,
  onContinue,
}) => {
  const request = useMutation({
    mutationKey: ['requestPermission'],
    mutationFn: onContinue,
  });
  // Large text overflows the screen, so a fixed button would skip the notice.
  const isFooterFixed = !useIsLargeText();
  const footer = (
    <>
      <StepIndicator stepIndex={stepIndex} />
      <Button
        label="Continue"
        isBusy={request.isPending}
        onPress={() => request.mutate()}
      />
    </>
  );

  return (
    <Screen isFullBleed footer={isFooterFixed && footer}>
      <View style={styles.illustration}>{illustration}</View>
      <SideFade />
      <View style={styles.labels}>
        {stepIndex === 0 && <Wordmark />}
        <AppText variant="display" isCentered>
          {title}
        </AppText>
        <AppText variant="lead" isCentered style={styles.reason}>
          {reason}
        </AppText>
        {notice && (
          <AppText variant="caption" isCentered>
            {notice}
          </AppText>
        )}
      </View>
      {!isFooterFixed && footer}
    </Screen>
  );
};

export default PermissionStep;
