import {useEngine} from '../../../../context/RuntimeContext';
import {useModeAppearance} from '../../../../hooks/useModeAppearance';
import {useResumeTimerState} from '../../../../hooks/useResumeTimerState';
import {useStartMode} from '../../../../hooks/useStartMode';
import {selectResumableMode} from '../../../../stores/selectors/session';
import IconButton from '../../../common/IconButton';
import SessionBar from '../SessionBar';

const SUMMARIES_BY_TIMER_STATE = {
  none: 'Stopped when you left',
  running: 'With your sleep timer',
  expired: 'Sleep timer has run out',
};

/** Offers to restart a session that ended outside the foreground, if there is one. */
const ResumeBar = () => {
  const engine = useEngine();
  const startMode = useStartMode();
  const mode = useModeAppearance(selectResumableMode);
  const timerState = useResumeTimerState();

  if (!mode) {
    return null;
  }
  const label = `Resume ${mode.name}`;
  return (
    <SessionBar
      mode={mode}
      icon="play"
      label={label}
      title={label}
      summary={SUMMARIES_BY_TIMER_STATE[timerState]}
      action={
        <IconButton
          icon="close"
          variant="filled"
          label="Not now"
          onPress={engine.dismissResume}
        />
      }
      onPress={() => startMode(mode.id)}
    />
  );
};

export default ResumeBar;
