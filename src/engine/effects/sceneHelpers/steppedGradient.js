import {clamp} from '../../../utils/math';
import {sampleGradient} from '../palette';
import {easeInOut} from './curves';

const TRANSITION_FRACTION = 0.5;

/**
 * Like `sampleGradient`, but holds each color for half of its interval, so the
 * hues between distant palette colors appear only briefly.
 */
export function sampleSteppedGradient(colors, position) {
  const stepCount = colors.length - 1;
  const scaledPosition = clamp(position, 0, 1) * stepCount;
  const index = Math.floor(scaledPosition);
  const fraction = easeInOut(
    0.5 + (scaledPosition - index - 0.5) / TRANSITION_FRACTION,
  );
  return sampleGradient(colors, (index + fraction) / stepCount);
}
