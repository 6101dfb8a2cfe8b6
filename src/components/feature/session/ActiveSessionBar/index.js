import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {useEngine} from '../../../../context/RuntimeContext';
import {useModeAppearance} from '../../../../hooks/useModeAppearance';
import {useSleepCountdown} from '../../../../hooks/useSleepCountdown';
import {
  selectCurrentMode,
  selectSessionStatus,
} from '../../../../stores/selectors/session';
import {selectSessionSummary} from '../../../../stores/selectors/sessionSummary';
import {openLiveShow} from '../../../../utils/navigation';
import {formatCount} from '../../../../utils/text';
import IconButton from '../../../common/IconButton';
import SessionBar from '../SessionBar';

function describeRunningSession(status, stateLabel, countdown) {
  if (status.unresponsiveLightIds.length > 0) {
    return `${formatCount(status.unresponsiveLightIds.length, 'light')} not responding`;
  }
  if (countdown === null) {
    return stateLabel;
  }
  // Beat Sync's labels are too long to share the line with the countdown.
  return status.audioState === null
    ? `${stateLabel} · ${countdown.toLowerCase()}`
    : countdown;
}

/** The minimized session, shown above the tabs. */
const ActiveSessionBar = () => {
  const navigation = useNavigation();
  const engine = useEngine();
  const mode = useModeAppearance(selectCurrentMode);
  const status = useSelector(selectSessionStatus);
  const {label: stateLabel} = useSelector(selectSessionSummary);
  const countdown = useSleepCountdown();

  if (!mode) {
    return null;
  }
  return (
    <SessionBar
      mode={mode}
      label={`Open ${mode.name}`}
      title={mode.name}
      summary={
        status.state === 'running'
          ? describeRunningSession(status, stateLabel, countdown)
          : stateLabel
      }
      action={
        <IconButton
          icon="stop"
          variant="filled"
          label={`Stop ${mode.name}`}
          onPress={() => engine.stopSession()}
        />
      }
      onPress={() => openLiveShow(navigation)}
    />
  );
};

export default ActiveSessionBar;
