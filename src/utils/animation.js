import {Easing, ReduceMotion, withTiming} from 'react-native-reanimated';

/**
 * `withTiming` for opacity and color. It also runs under Reduce Motion, where
 * Reanimated would otherwise jump to `toValue` and turn a fade into a flash.
 */
export function withFade(toValue, durationMs) {
  'worklet';
  return withTiming(toValue, {
    duration: durationMs,
    easing: Easing.out(Easing.quad),
    reduceMotion: ReduceMotion.Never,
  });
}
