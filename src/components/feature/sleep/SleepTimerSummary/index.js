import {useEffect, useState} from 'react';
import {View} from 'react-native';
import {SLEEP_MINUTES} from '../../../../constants/limits';
import {useServices} from '../../../../context/RuntimeContext';
import {useIosAnnouncement} from '../../../../hooks/useIosAnnouncement';
import {formatClockTime} from '../../../../utils/dates';
import {MINUTE_MS} from '../../../../utils/sleepMinutes';
import AppText from '../../../common/AppText';
import Icon from '../../../common/Icon';
import styles from './style';

// Returns the epoch time in ms, updated at the start of each minute.
function useCurrentMinute() {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timeoutId = setTimeout(
      () => setNow(Date.now()),
      MINUTE_MS - (now % MINUTE_MS),
    );
    return () => clearTimeout(timeoutId);
  }, [now]);
  return now;
}

function describeEndTime(minutes, startTimeMs, is24Hour) {
  if (minutes === null) {
    return `Choose ${SLEEP_MINUTES.min} to ${SLEEP_MINUTES.max} minutes`;
  }
  if (startTimeMs === null) {
    return `Lights off ${minutes} min into your next show`;
  }
  const endTimeMs = startTimeMs + minutes * MINUTE_MS;
  return `Lights off at ${formatClockTime(endTimeMs, is24Hour)}`;
}

/** Says when a timer of `minutes` (null while invalid) ends, or shows `errorMessage`. */
const SleepTimerSummary = ({minutes, startsNow, errorMessage}) => {
  const is24Hour = useServices().clock.uses24HourClock();
  const now = useCurrentMinute();
  useIosAnnouncement(errorMessage);

  return (
    <View aria-live="polite" style={styles.summary}>
      {errorMessage ? (
        <AppText role="alert" color="dangerText" isCentered>
          {errorMessage}
        </AppText>
      ) : (
        <View style={styles.endTime}>
          <Icon name="weather-night" size={16} />
          <AppText color="text" style={styles.endTimeLabel}>
            {describeEndTime(minutes, startsNow ? now : null, is24Hour)}
          </AppText>
        </View>
      )}
      <AppText variant="caption" isCentered>
        Leave the app open. The screen stays dark.
      </AppText>
    </View>
  );
};

export default SleepTimerSummary;
