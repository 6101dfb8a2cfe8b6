import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {TRIAL_DURATION_MS} from '../../../../constants/billing';
import {ROUTES} from '../../../../constants/routes';
import {MAX_CONTROL_TEXT_SCALE} from '../../../../constants/theme';
import {selectModeLights} from '../../../../stores/selectors/lights';
import AppText from '../../../common/AppText';
import Icon from '../../../common/Icon';
import Touchable from '../../../common/Touchable';
import TrialCountdown from '../TrialCountdown';
import styles from './style';

const DURATION_LABEL = `${TRIAL_DURATION_MS / 1000} seconds`;

const TrialButton = ({icon, label, children, onPress}) => (
  <Touchable aria-label={label} style={styles.button} onPress={onPress}>
    {children}
    <Icon name={icon} />
    <AppText
      variant="row"
      color="iconTint"
      isCentered
      maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}
      style={styles.label}>
      {label}
    </AppText>
  </Touchable>
);

/** Starts and stops the trial of `mode`, which it names unless `hasSceneHeading`. */
const TrialControl = ({mode, hasSceneHeading, isActive, onToggle}) => {
  const navigation = useNavigation();
  const hasLights = useSelector(
    state => selectModeLights(state, mode.id).length > 0,
  );

  if (isActive) {
    return (
      <>
        <TrialButton icon="stop" label="Stop" onPress={onToggle}>
          <TrialCountdown />
        </TrialButton>
      </>
    );
  }
  if (!hasLights) {
    return (
      <>
        <TrialButton
          icon="lightbulb-outline"
          label="Choose lights to try it"
          onPress={() => navigation.navigate(ROUTES.lightPicker)}
        />
        <AppText variant="caption" isCentered>
          No lights are selected yet.
        </AppText>
      </>
    );
  }
  return (
    <TrialButton
      icon="play"
      label={`Try ${hasSceneHeading ? 'on my lights' : mode.name} for ${DURATION_LABEL}`}
      onPress={onToggle}
    />
  );
};

export default TrialControl;
