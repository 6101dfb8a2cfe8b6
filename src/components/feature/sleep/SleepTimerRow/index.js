import {useState} from 'react';
import {useSelector} from 'react-redux';
import {useRemainingMs} from '../../../../hooks/useRemainingMs';
import {useSleepCountdown} from '../../../../hooks/useSleepCountdown';
import {selectSessionStatus} from '../../../../stores/selectors/session';
import {formatCountdown} from '../../../../utils/countdown';
import {convertToSleepMinutes} from '../../../../utils/sleepMinutes';
import ListRow from '../../../common/ListRow';
import SleepTimerSheet from '../SleepTimerSheet';

function describeTimer(
  {pendingSleepTimer, isSleepFading},
  countdown,
  resumeRemainingMs,
) {
  if (countdown !== null) {
    return {value: countdown};
  }
  if (pendingSleepTimer) {
    return {
      value: `${convertToSleepMinutes(pendingSleepTimer.durationMs)} min`,
      subtitle: 'Starts with your next show',
    };
  }
  if (resumeRemainingMs > 0) {
    return {
      value: formatCountdown(resumeRemainingMs),
      subtitle: 'Carries on with your next show',
    };
  }
  return {value: isSleepFading ? 'Fading out' : 'Off'};
}

// Separate, so that the countdown does not render an open sheet every second.
const CountdownRow = ({onPress}) => {
  const status = useSelector(selectSessionStatus);
  const {value, subtitle} = describeTimer(
    status,
    useSleepCountdown(),
    useRemainingMs(status.resumeSleepEndsAt),
  );
  return (
    <ListRow
      icon="timer-outline"
      title="Sleep Timer"
      subtitle={subtitle}
      value={value}
      aria-label="Sleep Timer"
      aria-valuetext={value}
      onPress={onPress}
    />
  );
};

const SleepTimerRow = () => {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <CountdownRow onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <SleepTimerSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
};

export default SleepTimerRow;
