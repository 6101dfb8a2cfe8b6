import {ReduceMotion, withTiming} from 'react-native-reanimated';

// A late frame's timestamp can precede the animation's start, and a negative
// `progress` would extrapolate to the opposite color.
function easeOut(progress) {
  'worklet';
  return 1 - (1 - Math.max(0, progress)) ** 2;
}

/**
 * `withTiming` for opacity and color. It also runs under Reduce Motion, where
 * Reanimated would otherwise jump to `toValue` and turn a fade into a flash.
 */
export function withFade(toValue, durationMs) {
  'worklet';
  return withTiming(toValue, {
    duration: durationMs,
    easing: easeOut,
    reduceMotion: ReduceMotion.Never,
  });
}
