import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {openLiveShow} from '../../../../constants/routes';
import {GRADIENTS} from '../../../../constants/theme';
import {useModeAppearance} from '../../../../hooks/useModeAppearance';
import {useStartMode} from '../../../../hooks/useStartMode';
import {selectMicrophoneStatus} from '../../../../stores/selectors/device';
import {
  selectEnabledLightCount,
  selectEnabledRooms,
  selectUnreachableLightCount,
} from '../../../../stores/selectors/lights';
import {selectBeatMode} from '../../../../stores/selectors/modes';
import {
  selectCurrentMode,
  selectIsSessionActive,
  selectSessionStatus,
} from '../../../../stores/selectors/session';
import {formatCount} from '../../../../utils/text';
import AppText from '../../../common/AppText';
import Button from '../../../common/Button';
import Card from '../../../common/Card';
import Gradient from '../../../common/Gradient';
import LightIndicatorGroup from '../../lights/LightIndicatorGroup';
import {getLightPositions} from './lightPositions';
import styles from './style';

const SCRIM_LOCATIONS = [0.4, 0.75, 1];

const LABELS_BY_SESSION_STATE = {
  idle: 'Nothing playing',
  running: 'Playing now',
  paused: 'Paused',
  restoring: 'Stopping',
  ended: 'Nothing playing',
};

/** Home's main card: the current mode and the Beat Sync button. */
const BeatSyncCard = () => {
  const navigation = useNavigation();
  const startMode = useStartMode();
  const beatMode = useSelector(selectBeatMode);
  const currentMode = useModeAppearance(selectCurrentMode);
  const sessionState = useSelector(state => selectSessionStatus(state).state);
  const isPlaying = useSelector(selectIsSessionActive);
  const lightCount = useSelector(selectEnabledLightCount);
  const unreachableCount = useSelector(selectUnreachableLightCount);
  const rooms = useSelector(selectEnabledRooms);
  const isMicrophoneDenied = useSelector(selectMicrophoneStatus) === 'denied';

  const roomSummary =
    rooms.length === 1 ? rooms[0].title : formatCount(rooms.length, 'room');

  return (
    <Card isPadded style={styles.card}>
      <View style={styles.lights}>
        <LightIndicatorGroup
          positions={getLightPositions(lightCount)}
          colors={(currentMode ?? beatMode).palette.colors}
          motion={currentMode?.motion}
        />
      </View>
      <Gradient
        colors={GRADIENTS.fadeToBackground}
        locations={SCRIM_LOCATIONS}
      />
      <View>
        <AppText variant="heading" numberOfLines={2} style={styles.title}>
          {currentMode?.name ?? 'Ready when the music is'}
        </AppText>
        <AppText numberOfLines={2}>
          {LABELS_BY_SESSION_STATE[sessionState]} · {roomSummary}
        </AppText>
        {unreachableCount > 0 && (
          <AppText color="warning">
            {formatCount(unreachableCount, 'light')} not responding
          </AppText>
        )}
      </View>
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
    </Card>
  );
};

export default BeatSyncCard;
