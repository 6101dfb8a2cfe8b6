import {colord} from 'colord';
import {clamp, interpolateLinear} from './math';

const FULL_CIRCLE_DEGREES = 360;
const HALF_CIRCLE_DEGREES = 180;
const RADIANS_PER_DEGREE = Math.PI / HALF_CIRCLE_DEGREES;
const MAX_SATURATION = 100;

/**
 * Converts hex colors to `{hue: 0-360, saturation: 0-100, brightness: 0-100}`.
 * @param {string[]} hexColors
 */
export function parsePalette(hexColors) {
  return hexColors.map(hexColor => {
    const {h, s, v} = colord(hexColor).toHsv();
    return {hue: h, saturation: s, brightness: v};
  });
}

/** Returns the signed shortest arc between two hues, in degrees. */
export function getHueDifference(fromHue, toHue) {
  const offset = toHue - fromHue + FULL_CIRCLE_DEGREES + HALF_CIRCLE_DEGREES;
  return (offset % FULL_CIRCLE_DEGREES) - HALF_CIRCLE_DEGREES;
}

/**
 * Interpolates two colors along a straight line across the color wheel, so
 * orange and blue meet in white, not in green. `fraction` is 0-1.
 */
export function mixColors(from, to, fraction) {
  // Cartesian coordinates on a wheel rotated to put `from` on the x axis.
  const angle = (to.hue - from.hue) * RADIANS_PER_DEGREE;
  const x = interpolateLinear(
    from.saturation,
    to.saturation * Math.cos(angle),
    fraction,
  );
  const y = to.saturation * Math.sin(angle) * fraction;
  const hue = from.hue + Math.atan2(y, x) / RADIANS_PER_DEGREE;
  return {
    hue: (hue + FULL_CIRCLE_DEGREES) % FULL_CIRCLE_DEGREES,
    saturation: Math.min(MAX_SATURATION, Math.sqrt(x * x + y * y)),
    brightness: interpolateLinear(from.brightness, to.brightness, fraction),
  };
}

/**
 * Samples `colors` as a cyclic gradient. `colors[i]` is at position
 * `i / colors.length`; `position` is any number and wraps at 1.
 */
export function samplePalette(colors, position) {
  const scaledPosition = (position - Math.floor(position)) * colors.length;
  const index = Math.floor(scaledPosition);
  return mixColors(
    colors[index % colors.length],
    colors[(index + 1) % colors.length],
    scaledPosition - index,
  );
}

/**
 * Samples `colors` as a linear gradient from the first color at `position` 0
 * to the last at 1. `position` is clamped.
 */
export function sampleGradient(colors, position) {
  const lastIndex = colors.length - 1;
  const scaledPosition = clamp(position, 0, 1) * lastIndex;
  const index = Math.floor(scaledPosition);
  return mixColors(
    colors[index],
    colors[Math.min(index + 1, lastIndex)],
    scaledPosition - index,
  );
}

/** Returns `color` with its brightness multiplied by `level`, clamped to 0-1. */
export function scaleBrightness(color, level) {
  return {
    hue: color.hue,
    saturation: color.saturation,
    brightness: color.brightness * clamp(level, 0, 1),
  };
}

/** Returns a copy of `colors` ordered by HSL lightness, darkest first. */
export function sortByLightness(colors) {
  const getLightness = color => color.brightness * (1 - color.saturation / 200);
  return [...colors].sort(
    (first, second) => getLightness(first) - getLightness(second),
  );
}
