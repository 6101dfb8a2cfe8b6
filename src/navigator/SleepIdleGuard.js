import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {ROUTES} from '../constants/routes';
import {
  selectHasSleepDeadline,
  selectKeepScreenDark,
} from '../stores/selectors/session';
import {reportActivity, startIdleTimer} from '../utils/userActivity';

const IDLE_TIMEOUT_MS = 60000;

const selectIsEnabled = state =>
  selectHasSleepDeadline(state) && selectKeepScreenDark(state);

/**
 * Replaces auto-lock during a sleep timer: after IDLE_TIMEOUT_MS without user
 * activity, it opens Live Show, which is dark. It pops no screen, so unsaved
 * input is kept. It reports each touch on `children` as activity.
 */
const SleepIdleGuard = ({children}) => {
  const navigation = useNavigation();
  const isEnabled = useSelector(selectIsEnabled);

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    return startIdleTimer(IDLE_TIMEOUT_MS, () => {
      // Key presses are not touch events.
      if (!Keyboard.isVisible()) {
        navigation.navigate(ROUTES.liveShow, {idleAt: Date.now()});
      }
    });
  }, [isEnabled, navigation]);

  return (
    // The capture handler receives every touch but never becomes the responder.
    <View
      onStartShouldSetResponderCapture={reportActivity}
      style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
};

export default SleepIdleGuard;
