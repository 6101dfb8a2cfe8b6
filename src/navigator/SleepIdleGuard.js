import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {ROUTES} from '../constants/routes';
import {
  selectHasSleepDeadline,
  selectKeepScreenDark,
} from '../stores/selectors/session';

const IDLE_TIMEOUT_MS = 60000;

const selectIsEnabled = state =>
  selectHasSleepDeadline(state) && selectKeepScreenDark(state);

/**
 * Replaces auto-lock during a sleep timer: after IDLE_TIMEOUT_MS without a touch
 * on `children`, it opens Live Show, which is dark. It pops no screen, so
 * unsaved input is kept.
 */
const SleepIdleGuard = ({children}) => {
  const navigation = useNavigation();
  const isEnabled = useSelector(selectIsEnabled);
  const [touchCount, setTouchCount] = useState(0);

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    const intervalId = setInterval(() => {
      // Key presses are not touch events.
      if (!Keyboard.isVisible()) {
        navigation.navigate(ROUTES.liveShow, {idleAt: Date.now()});
      }
    }, IDLE_TIMEOUT_MS);
    return () => clearInterval(intervalId);
  }, [isEnabled, navigation, touchCount]);

  const countTouch = () => setTouchCount(touchCount + 1);

  return (
    <View
      onStartShouldSetResponderCapture={countTouch}
      style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
};

export default SleepIdleGuard;
