import {useEffect} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {useIsLargeText} from '../../../../hooks/useIsLargeText';
import {REQUIRED_TAP_COUNT} from '../../../../utils/latencyEstimate';
import AppText from '../../../common/AppText';
import Button from '../../../common/Button';
import Icon from '../../../common/Icon';
import styles from './style';

const TapDots = ({tapCount}) => (
  <View style={styles.dots}>
    {Array.from({length: REQUIRED_TAP_COUNT}, (_value, index) => (
      <View
        key={index}
        style={[styles.dot, index < tapCount && styles.filledDot]}
      />
    ))}
  </View>
);

const TapProgress = ({tapCount, onCancel}) => {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      <AppText
        variant="caption"
        aria-label={`${tapCount} of ${REQUIRED_TAP_COUNT} taps`}
        style={styles.count}>
        {tapCount} of {REQUIRED_TAP_COUNT}
      </AppText>
      {!isLargeText && <TapDots tapCount={tapCount} />}
      <Button
        variant="link"
        label="Cancel"
        onPress={onCancel}
        style={styles.cancelButton}
      />
    </View>
  );
};

const Outcome = ({isSuccess, message, hint}) => {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(
      hint ? `${message}. ${hint}` : message,
    );
  }, [hint, message]);

  return (
    <View style={styles.row}>
      <Icon
        name={isSuccess ? 'check-circle' : 'refresh'}
        color={isSuccess ? 'success' : 'warning'}
        size={18}
      />
      <View accessible style={styles.message}>
        <AppText variant="label">{message}</AppText>
        {hint && <AppText variant="caption">{hint}</AppText>}
      </View>
    </View>
  );
};

/**
 * The line below the tap pad.
 * @param props.latencyTest The result of `useLatencyTest`.
 * @param {number} props.maxLatencyMs The highest latency that can be saved.
 */
const LatencyTestStatus = ({latencyTest, successMessage, maxLatencyMs}) => {
  const {status, tapCount, measuredMs, resetTest} = latencyTest;
  switch (status) {
    case 'running':
      return <TapProgress tapCount={tapCount} onCancel={resetTest} />;
    case 'succeeded':
      return (
        <Outcome
          isSuccess
          message={successMessage}
          hint={
            measuredMs > maxLatencyMs &&
            'This light is slower than that, so it may trail the beat.'
          }
        />
      );
    case 'unresponsive':
      return (
        <Outcome
          message="No light is responding"
          hint="Check the power and try again."
        />
      );
    case 'scattered':
      return (
        <Outcome
          message="Let's try that again"
          hint="Keep to a steady rhythm."
        />
      );
    case 'timedOut':
      return (
        <Outcome
          message="No taps for a while"
          hint="Tap once to start again."
        />
      );
    default:
      return (
        <View style={styles.row}>
          <AppText variant="caption" isCentered style={styles.message}>
            Tap once to start the flashes.
          </AppText>
        </View>
      );
  }
};

export default LatencyTestStatus;
