import {useEffect, useState} from 'react';
import {useSelector} from 'react-redux';
import {SLEEP_MINUTES} from '../../../../constants/limits';
import {useServices} from '../../../../context/RuntimeContext';
import {selectEndsWithNightLight} from '../../../../stores/selectors/sleepTimer';
import {formatClockTime} from '../../../../utils/dates';
import {MINUTE_MS} from '../../../../utils/sleepMinutes';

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

/**
 * The timer's final state and end time: `endsAt` or, if that is null, `minutes`
 * from now. `minutes` is null while the input is invalid.
 */
const TimerDescription = ({minutes, endsAt, startsNow}) => {
  const is24Hour = useServices().clock.uses24HourClock();
  const now = useCurrentMinute();
  const fadeText = useSelector(selectEndsWithNightLight)
    ? 'Fades to a night light'
    : 'Lights off';

  if (minutes === null) {
    return `Choose ${SLEEP_MINUTES.min} to ${SLEEP_MINUTES.max} minutes`;
  }
  if (!startsNow) {
    return `${fadeText} ${minutes} min into your next show`;
  }
  const endTimeMs = endsAt ?? now + minutes * MINUTE_MS;
  return `${fadeText} at ${formatClockTime(endTimeMs, is24Hour)}`;
};

export default TimerDescription;
