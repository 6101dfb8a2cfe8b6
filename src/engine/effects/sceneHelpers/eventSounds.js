import {ONE_SHOT_KEYS} from '../../../constants/soundscapes';

/**
 * Creates an event's sound. Consecutive `variantIndex` values use different
 * variants of the one-shot.
 * @param {{oneShotName: string, variantIndex: number, volume: number, delayMs?: number}} options
 */
export function createSound(
  context,
  {oneShotName, variantIndex, volume, delayMs = 0},
) {
  const soundKeys = ONE_SHOT_KEYS[oneShotName];
  // Above speed 1 the sounds overlap; this keeps their summed power constant.
  const overlapGain = 1 / Math.sqrt(Math.max(1, context.speed));
  return {
    soundKey: soundKeys[variantIndex % soundKeys.length],
    delayMs,
    volume: volume * overlapGain,
  };
}
