const SATURATED_RED_RATIO = 0.8;

// Offsets of the red, green and blue channels in the HSV to RGB formula.
const RED_OFFSET = 5;
const GREEN_OFFSET = 3;
const BLUE_OFFSET = 1;

// The inverse of the sRGB transfer function.
const linearizeChannel = value =>
  value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;

function getLinearChannel(offset, hue, saturation) {
  const sector = (offset + hue / 60) % 6;
  const attenuation = Math.max(0, Math.min(sector, 4 - sector, 1));
  return linearizeChannel(1 - (saturation / 100) * attenuation);
}

/**
 * Returns the three quantities of a light state that can flash, each from 0 to
 * 1. Luminance and saturated red are defined by WCAG 2.3.1. Brightness counts
 * separately, because a bulb's colors differ less in luminance than a screen's.
 * A null `hue` or `saturation` counts as white.
 */
export function getFlashSignals({
  on,
  brightness,
  hue = null,
  saturation = null,
}) {
  const level = on ? brightness / 100 : 0;
  if (!on || hue === null || saturation === null) {
    return {brightness: level, luminance: level, saturatedRed: 0};
  }
  const red = getLinearChannel(RED_OFFSET, hue, saturation);
  const green = getLinearChannel(GREEN_OFFSET, hue, saturation);
  const blue = getLinearChannel(BLUE_OFFSET, hue, saturation);
  return {
    brightness: level,
    luminance: level * (0.2126 * red + 0.7152 * green + 0.0722 * blue),
    saturatedRed: red / (red + green + blue) >= SATURATED_RED_RATIO ? 1 : 0,
  };
}
