import {useSelector} from 'react-redux';
import {BEAT_SYNC_MODE_ID} from '../../../../constants/modes';
import {useEngine} from '../../../../context/RuntimeContext';
import {useResumeTimerState} from '../../../../hooks/useResumeTimerState';
import {useStartMode} from '../../../../hooks/useStartMode';
import {selectMicrophoneStatus} from '../../../../stores/selectors/device';
import Button from '../../../common/Button';
import IconButton from '../../../common/IconButton';
import MainCard from '../MainCard';

const STOP_REASON = 'The show stopped when you left the app.';

const DESCRIPTIONS_BY_TIMER_STATE = {
  none: STOP_REASON,
  running: `${STOP_REASON} Your sleep timer will carry on.`,
  expired: `${STOP_REASON} Your sleep timer has run out since, without changing your lights.`,
};

/** Offers to restart `mode`, whose session ended outside the foreground. */
const ResumeCard = ({mode}) => {
  const engine = useEngine();
  const startMode = useStartMode();
  const timerState = useResumeTimerState();
  const isMicrophoneDenied = useSelector(selectMicrophoneStatus) === 'denied';

  return (
    <MainCard
      mode={mode}
      title="Pick up where you left off"
      description={DESCRIPTIONS_BY_TIMER_STATE[timerState]}
      cornerAction={
        <IconButton
          icon="close"
          label="Not now"
          onPress={engine.dismissResume}
        />
      }>
      <Button
        icon="play"
        label={`Resume ${mode.name}`}
        onPress={() => startMode(mode.id)}
      />
      {mode.type !== 'beat' && (
        <Button
          variant="secondary"
          icon="waveform"
          label="Beat Sync"
          disabled={isMicrophoneDenied}
          onPress={() => startMode(BEAT_SYNC_MODE_ID)}
        />
      )}
    </MainCard>
  );
};

export default ResumeCard;
