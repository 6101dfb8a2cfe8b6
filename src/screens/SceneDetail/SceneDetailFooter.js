import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import Button from '../../components/common/Button';
import {useEngine} from '../../context/RuntimeContext';
import {useStartMode} from '../../hooks/useStartMode';
import {selectSessionStatus} from '../../stores/selectors/session';
import {openLiveShow} from '../../utils/navigation';
import styles from './SceneDetail.style';

const STATE_BUTTONS = {
  running: {icon: 'waveform', label: 'Playing now'},
  paused: {icon: 'pause', label: 'Paused'},
};

/** Start, or while `modeId` is active its state, which opens Live Show, and Stop. */
const SceneDetailFooter = ({modeId}) => {
  const navigation = useNavigation();
  const engine = useEngine();
  const startMode = useStartMode();
  const stateButton = useSelector(state => {
    const status = selectSessionStatus(state);
    return status.modeId === modeId ? STATE_BUTTONS[status.state] : undefined;
  });

  // Live Show replaces this screen, so it minimizes to the active-session bar.
  const startScene = () => {
    navigation.goBack();
    startMode(modeId);
  };

  const openSession = () => {
    navigation.goBack();
    openLiveShow(navigation);
  };

  if (!stateButton) {
    return <Button icon="play" label="Start" onPress={startScene} />;
  }
  return (
    <View style={styles.actions}>
      <Button
        {...stateButton}
        variant="secondary"
        accessibilityHint="Opens the show"
        onPress={openSession}
        style={styles.action}
      />
      <Button
        icon="stop"
        label="Stop"
        onPress={() => engine.stopSession()}
        style={styles.action}
      />
    </View>
  );
};

export default SceneDetailFooter;
