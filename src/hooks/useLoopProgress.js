import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {
  cancelAnimation,
  Easing,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {useSelector} from 'react-redux';
import {selectIsReduceMotionEnabled} from '../stores/selectors/device';

/**
 * Returns a shared value that runs from 0 to 1 every `durationMs` on the UI
 * thread. It is paused off screen, with Reduce Motion, and unless `isEnabled`.
 */
export function useLoopProgress(durationMs, isEnabled = true) {
  const progress = useSharedValue(0);
  const isFocused = useIsFocused();
  const isReduceMotionEnabled = useSelector(selectIsReduceMotionEnabled);
  const isRunning = isEnabled && isFocused && !isReduceMotionEnabled;

  useEffect(() => {
    if (isRunning) {
      progress.set(0);
      progress.set(
        withRepeat(
          withTiming(1, {duration: durationMs, easing: Easing.linear}),
          -1,
        ),
      );
      return () => cancelAnimation(progress);
    }
  }, [durationMs, isRunning, progress]);

  return progress;
}
