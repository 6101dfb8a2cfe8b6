// Accessories that mirror a color temperature as hue and saturation report a
// nearly constant hue, and a saturation that is linear in mireds: 10 at 200
// mireds, 42 at 370 and 64 at 500.
const WHITE_HUE_DEGREES = 28;
const ZERO_SATURATION_MIREDS = 140;
const SATURATION_PER_MIRED = 0.18;

const HUE_TOLERANCE_DEGREES = 15;
const SATURATION_TOLERANCE = 20;
const MAX_NEUTRAL_SATURATION = 5;

function matchesColorTemperature({hue, saturation, colorTemperatureMireds}) {
  const expectedSaturation =
    (colorTemperatureMireds - ZERO_SATURATION_MIREDS) * SATURATION_PER_MIRED;
  return (
    Math.abs(hue - WHITE_HUE_DEGREES) <= HUE_TOLERANCE_DEGREES &&
    Math.abs(saturation - expectedSaturation) <= SATURATION_TOLERANCE
  );
}

/**
 * Returns whether a light shows its color temperature rather than its hue and
 * saturation. HomeKit reports no `colorMode`, so there it is inferred.
 * @param {object} reading A result of the native `readLight`.
 */
export function isTemperatureMode(reading) {
  if (reading.colorTemperatureMireds === null) {
    return false;
  }
  if (reading.hue === null || reading.saturation === null) {
    return true;
  }
  if (reading.colorMode !== null) {
    return reading.colorMode === 'temperature';
  }
  // By convention, a hue or saturation write resets mireds to its minimum.
  if (reading.colorTemperatureMireds <= reading.minColorTemperatureMireds) {
    return false;
  }
  return (
    reading.saturation <= MAX_NEUTRAL_SATURATION ||
    matchesColorTemperature(reading)
  );
}
