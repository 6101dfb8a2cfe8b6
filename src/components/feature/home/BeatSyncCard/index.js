import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {useModeAppearance} from '../../../../hooks/useModeAppearance';
import {useStartMode} from '../../../../hooks/useStartMode';
import {selectMicrophoneStatus} from '../../../../stores/selectors/device';
import {selectBeatMode} from '../../../../stores/selectors/modes';
import {
  selectCurrentMode,
  selectIsSessionActive,
  selectSessionStatus,
} from '../../../../stores/selectors/session';
import {openLiveShow} from '../../../../utils/navigation';
import Button from '../../../common/Button';
import MainCard from '../MainCard';

const LABELS_BY_SESSION_STATE = {
  idle: 'Nothing playing',
  running: 'Playing now',
  paused: 'Paused',
  restoring: 'Stopping',
  ended: 'Nothing playing',
};

/** The current mode and the Beat Sync button. */
const BeatSyncCard = () => {
  const navigation = useNavigation();
  const startMode = useStartMode();
  const beatMode = useModeAppearance(selectBeatMode);
  const currentMode = useModeAppearance(selectCurrentMode);
  const sessionState = useSelector(state => selectSessionStatus(state).state);
  const isPlaying = useSelector(selectIsSessionActive);
  const isMicrophoneDenied = useSelector(selectMicrophoneStatus) === 'denied';

  return (
    <MainCard
      mode={currentMode ?? beatMode}
      title={currentMode?.name ?? 'Ready when the music is'}
      description={LABELS_BY_SESSION_STATE[sessionState]}>
      {isPlaying && currentMode?.type === 'beat' ? (
        <Button
          icon="waveform"
          label="Back to the show"
          onPress={() => openLiveShow(navigation)}
        />
      ) : (
        <Button
          icon="waveform"
          label={isPlaying ? 'Switch to Beat Sync' : 'Beat Sync'}
          disabled={isMicrophoneDenied}
          onPress={() => startMode(beatMode.id)}
        />
      )}
    </MainCard>
  );
};

export default BeatSyncCard;
