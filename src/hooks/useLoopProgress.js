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
 * Returns a shared value whose fractional part runs from 0 to 1 every
 * `durationMs`. It is paused off screen, with Reduce Motion, and unless `isEnabled`.
 */
export function useLoopProgress(durationMs, isEnabled = true) {
  const progress = useSharedValue(0);
  const isFocused = useIsFocused();
  const isReduceMotionEnabled = useSelector(selectIsReduceMotionEnabled);
  const isRunning = isEnabled && isFocused && !isReduceMotionEnabled;

  useEffect(() => {
    if (isRunning) {
      // A new duration continues from the current phase.
      const phase = progress.get() % 1;
      progress.set(phase);
      progress.set(
        withRepeat(
          withTiming(phase + 1, {duration: durationMs, easing: Easing.linear}),
          -1,
        ),
      );
      return () => cancelAnimation(progress);
    }
  }, [durationMs, isRunning, progress]);

  return progress;
}
