import {SENSITIVITY} from '../../constants/limits';
import {interpolateLinear} from '../../utils/math';
import {samplePalette} from '../../utils/palette';

// Levels are fractions of a palette color's brightness.
const MIN_SENSITIVITY_BASE_LEVEL = 0.45;
const MAX_SENSITIVITY_BASE_LEVEL = 0.06;
const IDLE_LEVEL = 0.2;
const SWELL_LEVEL = 0.75;
const COLOR_ONLY_LEVEL = 0.7;

// Brightness floor, in percent, for a palette color.
const MIN_COLOR_BRIGHTNESS = 25;

const DRIFT_CYCLE_MS = 60000;
// Stepping the drift saves writes; a step changes the hue by about 2 degrees.
const DRIFT_STEP_MS = 500;

// Low levels scale with the darkest color, so that a pulse in any color is a rise.
const getMinBrightness = colors =>
  Math.max(
    MIN_COLOR_BRIGHTNESS,
    Math.min(...colors.map(color => color.brightness)),
  );

export const getColorOnlyBrightness = colors =>
  getMinBrightness(colors) * COLOR_ONLY_LEVEL;

/**
 * Returns the brightness between pulses. It falls geometrically as
 * `sensitivity` rises, because the eye compares brightnesses by ratio.
 */
export function getBaseBrightness(colors, sensitivity) {
  const fraction =
    (sensitivity - SENSITIVITY.min) / (SENSITIVITY.max - SENSITIVITY.min);
  const ratio = MAX_SENSITIVITY_BASE_LEVEL / MIN_SENSITIVITY_BASE_LEVEL;
  return (
    getMinBrightness(colors) * MIN_SENSITIVITY_BASE_LEVEL * ratio ** fraction
  );
}

/** Returns `baseBrightness` at `depth` 0, and `colorBrightness` at 1. */
export const getStepBrightness = (baseBrightness, colorBrightness, depth) =>
  interpolateLinear(
    baseBrightness,
    Math.max(colorBrightness, MIN_COLOR_BRIGHTNESS),
    depth,
  );

/** Returns the brightness without pulses: low, unless `swell` (0-1) raises it. */
export const getDriftBrightness = (colors, swell) =>
  getMinBrightness(colors) * interpolateLinear(IDLE_LEVEL, SWELL_LEVEL, swell);

/** Returns the color of a light that is not pulsing: a slow drift through the palette. */
export function getDriftColor({colors, timeMs, lightIndex}) {
  const steppedTimeMs = timeMs - (timeMs % DRIFT_STEP_MS);
  const position = steppedTimeMs / DRIFT_CYCLE_MS + lightIndex / colors.length;
  return samplePalette(colors, position);
}
