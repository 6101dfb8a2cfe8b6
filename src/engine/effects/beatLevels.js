import {SENSITIVITY} from '../../constants/limits';
import {clamp, interpolateLinear} from '../../utils/math';
import {samplePalette} from '../../utils/palette';

// Levels are fractions of a palette color's brightness.
const MIN_SENSITIVITY_BASE_LEVEL = 0.55;
const MAX_SENSITIVITY_BASE_LEVEL = 0.1;
const MIN_PEAK_LEVEL = 0.75;
const IDLE_LEVEL = 0.3;
const SWELL_LEVEL = 0.75;
const FULL_PEAK_LOUDNESS = 0.5;

// The room never goes dark, even with black in the palette.
const MIN_COLOR_BRIGHTNESS = 25;

const DRIFT_CYCLE_MS = 60000;
// Stepping the drift saves writes; a step changes the hue by about 2 degrees.
const DRIFT_STEP_MS = 500;

const getColorBrightness = color =>
  Math.max(color.brightness, MIN_COLOR_BRIGHTNESS);

// Low levels follow the darkest color, so that a pulse in any color is a rise.
const getMinBrightness = colors => Math.min(...colors.map(getColorBrightness));

/** Returns the brightness at the top of a pulse. `loudness` is 0-1. */
export function getPeakBrightness(color, loudness) {
  const fraction = clamp(loudness / FULL_PEAK_LOUDNESS, 0, 1);
  return (
    getColorBrightness(color) * interpolateLinear(MIN_PEAK_LEVEL, 1, fraction)
  );
}

/** Returns the brightness between pulses, which falls as `sensitivity` rises. */
export function getBaseBrightness(colors, sensitivity) {
  const level = interpolateLinear(
    MIN_SENSITIVITY_BASE_LEVEL,
    MAX_SENSITIVITY_BASE_LEVEL,
    (sensitivity - SENSITIVITY.min) / (SENSITIVITY.max - SENSITIVITY.min),
  );
  return getMinBrightness(colors) * level;
}

/**
 * Returns the color of a light that is not pulsing: a slow drift through the
 * palette. Its brightness is low and steady unless `swell` (0-1) raises it.
 */
export function getDriftColor({colors, timeMs, lightIndex, swell}) {
  const steppedTimeMs = timeMs - (timeMs % DRIFT_STEP_MS);
  const position = steppedTimeMs / DRIFT_CYCLE_MS + lightIndex / colors.length;
  const level = interpolateLinear(IDLE_LEVEL, SWELL_LEVEL, swell);
  return {
    ...samplePalette(colors, position),
    brightness: getMinBrightness(colors) * level,
  };
}
