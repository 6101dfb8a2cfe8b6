import {View} from 'react-native';
import {SLEEP_MINUTES} from '../../../../constants/limits';
import {useIosAnnouncement} from '../../../../hooks/useIosAnnouncement';
import {
  parseSleepMinutes,
  STEP_MINUTES,
  stepSleepMinutes,
} from '../../../../utils/sleepMinutes';
import AppText from '../../../common/AppText';
import IconButton from '../../../common/IconButton';
import styles from './style';

/** Step buttons on each side of the valid range, or of `errorMessage`. */
const DurationStepper = ({minutesText, errorMessage, onStep}) => {
  const minutes = parseSleepMinutes(minutesText);
  useIosAnnouncement(errorMessage);

  return (
    <View style={styles.stepper}>
      <IconButton
        isRepeatable
        icon="minus"
        variant="filled"
        label={`${STEP_MINUTES} minutes less`}
        disabled={minutes === SLEEP_MINUTES.min}
        onPress={() => onStep(stepSleepMinutes(minutesText, -1))}
      />
      <View aria-live="polite" style={styles.message}>
        {errorMessage ? (
          <AppText role="alert" color="dangerText" isCentered>
            {errorMessage}
          </AppText>
        ) : (
          <AppText isCentered>
            {SLEEP_MINUTES.min} to {SLEEP_MINUTES.max} minutes
          </AppText>
        )}
      </View>
      <IconButton
        isRepeatable
        icon="plus"
        variant="filled"
        label={`${STEP_MINUTES} minutes more`}
        disabled={minutes === SLEEP_MINUTES.max}
        onPress={() => onStep(stepSleepMinutes(minutesText, 1))}
      />
    </View>
  );
};

export default DurationStepper;
