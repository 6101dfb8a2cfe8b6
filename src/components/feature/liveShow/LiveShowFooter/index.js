import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {SIZES} from '../../../../constants/theme';
import {useEngine} from '../../../../context/RuntimeContext';
import {
  selectIsSessionActive,
  selectKeepScreenDark,
  selectSessionStatus,
} from '../../../../stores/selectors/session';
import {setKeepScreenDark} from '../../../../stores/thunks/session';
import Button from '../../../common/Button';
import IconButton from '../../../common/IconButton';
import ExtendTimerButton from '../../sleep/ExtendTimerButton';
import styles from './style';

const LiveShowFooter = ({onDarkenScreen, onOpenSleepTimer}) => {
  const dispatch = useDispatch();
  const engine = useEngine();
  const isSessionActive = useSelector(selectIsSessionActive);
  const keepScreenDark = useSelector(selectKeepScreenDark);
  const {sleepEndsAt, isSleepFading} = useSelector(selectSessionStatus);

  const toggleKeepScreenDark = () => {
    dispatch(setKeepScreenDark(!keepScreenDark));
    if (!keepScreenDark) {
      onDarkenScreen();
    }
  };

  const stopButton = (
    <Button
      icon="stop"
      label="Stop"
      isBusy={!isSessionActive && !isSleepFading}
      onPress={() => engine.stopSession()}
      style={styles.stopButton}
    />
  );

  if (isSleepFading) {
    return (
      <View style={styles.footer}>
        <ExtendTimerButton />
        {stopButton}
      </View>
    );
  }
  return (
    <View style={[styles.footer, styles.row]}>
      <IconButton
        role="switch"
        icon="brightness-4"
        label="Keep Screen Dark"
        aria-checked={keepScreenDark}
        variant={keepScreenDark ? 'selected' : 'filled'}
        size={SIZES.button}
        disabled={!isSessionActive}
        onPress={toggleKeepScreenDark}
      />
      {stopButton}
      <IconButton
        icon="timer-outline"
        label="Sleep Timer"
        aria-valuetext={sleepEndsAt === null ? 'Off' : 'On'}
        variant={sleepEndsAt === null ? 'filled' : 'selected'}
        size={SIZES.button}
        disabled={!isSessionActive}
        onPress={onOpenSleepTimer}
      />
    </View>
  );
};

export default LiveShowFooter;
