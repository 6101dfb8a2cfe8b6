import {sampleGradient, samplePalette} from '../../../utils/palette';
import {easeInOut} from './curves';

// Outside its transition a light shows an exact palette color and needs no
// color writes.
const TRANSITION_FRACTION = 0.4;

function getSteppedPosition(position, stepCount) {
  const index = Math.floor(position * stepCount);
  const offset = position * stepCount - index - 0.5;
  return (index + easeInOut(0.5 + offset / TRANSITION_FRACTION)) / stepCount;
}

/** Like `sampleGradient`, but holds each color between transitions. */
export const sampleSteppedGradient = (colors, position) =>
  sampleGradient(colors, getSteppedPosition(position, colors.length - 1));

/** Like `samplePalette`, but holds each color between transitions. */
export const sampleSteppedPalette = (colors, position) =>
  samplePalette(colors, getSteppedPosition(position, colors.length));
