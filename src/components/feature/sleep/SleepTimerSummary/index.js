import dayjs from 'dayjs';
import {useEffect, useState} from 'react';
import {View} from 'react-native';
import {MINUTE_MS} from '../../../../utils/sleepMinutes';
import AppText from '../../../common/AppText';
import Icon from '../../../common/Icon';
import styles from './style';

function useCurrentMinute() {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timeoutId = setTimeout(
      () => setNow(Date.now()),
      MINUTE_MS - (now % MINUTE_MS),
    );
    return () => clearTimeout(timeoutId);
  }, [now]);
  return dayjs(now);
}

function describeEndTime(minutes, startTime) {
  if (minutes === null) {
    return 'Choose when the lights go off';
  }
  if (startTime === null) {
    return `Lights off ${minutes} min into your next show`;
  }
  return `Lights off at ${startTime.add(minutes, 'minute').format('h:mm a')}`;
}

/** Says when a timer of `minutes` (null while invalid) ends, or shows `errorMessage`. */
const SleepTimerSummary = ({minutes, startsNow, errorMessage}) => {
  const currentMinute = useCurrentMinute();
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
            {describeEndTime(minutes, startsNow ? currentMinute : null)}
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
