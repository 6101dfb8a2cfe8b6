import {useEffect} from 'react';
import {AccessibilityInfo, PixelRatio, View} from 'react-native';
import {REQUIRED_TAP_COUNT} from '../../../../utils/latencyEstimate';
import AppText from '../../../common/AppText';
import Button from '../../../common/Button';
import Icon from '../../../common/Icon';
import styles from './style';

// Above this scale the count and Cancel need the dots' width.
const MAX_FONT_SCALE_WITH_DOTS = 1.2;

const TapProgress = ({tapCount, onCancel}) => (
  <View style={styles.row}>
    <AppText
      variant="caption"
      aria-label={`${tapCount} of ${REQUIRED_TAP_COUNT} taps`}
      style={styles.count}>
      {tapCount} of {REQUIRED_TAP_COUNT}
    </AppText>
    {PixelRatio.getFontScale() <= MAX_FONT_SCALE_WITH_DOTS && (
      <View style={styles.dots}>
        {Array.from({length: REQUIRED_TAP_COUNT}, (_value, index) => (
          <View
            key={index}
            style={[styles.dot, index < tapCount && styles.filledDot]}
          />
        ))}
      </View>
    )}
    <Button
      variant="link"
      label="Cancel"
      onPress={onCancel}
      style={styles.cancelButton}
    />
  </View>
);

const Outcome = ({isSuccess, message}) => {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View style={styles.row}>
      <Icon
        name={isSuccess ? 'check-circle' : 'refresh'}
        color={isSuccess ? 'success' : 'warning'}
        size={18}
      />
      <AppText variant="label" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
};

/** The line below the tap pad. `status` comes from `useLatencyTest`. */
const LatencyTestStatus = ({status, tapCount, latencyMs, onCancel}) => {
  switch (status) {
    case 'running':
      return <TapProgress tapCount={tapCount} onCancel={onCancel} />;
    case 'succeeded':
      return (
        <Outcome isSuccess message={`Light delay set to ${latencyMs} ms`} />
      );
    case 'scattered':
      return <Outcome message="Let's try that again" />;
    case 'timedOut':
      return <Outcome message="No taps for a while, so we stopped" />;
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
