// Accessories that mirror a color temperature as hue and saturation report a
// nearly constant hue, and a saturation that is linear in mireds: 10 at 200
// mireds, 42 at 370 and 64 at 500.
const WHITE_HUE_DEGREES = 28;
const ZERO_SATURATION_MIREDS = 140;
const SATURATION_PER_MIRED = 0.18;

const HUE_TOLERANCE_DEGREES = 15;
const SATURATION_TOLERANCE = 20;
const MAX_NEUTRAL_SATURATION = 5;

/** Whether a hue and saturation can be the mirror of `colorTemperatureMireds`. */
export function resemblesColorTemperature(
  {hue, saturation},
  colorTemperatureMireds,
) {
  if (saturation <= MAX_NEUTRAL_SATURATION) {
    return true;
  }
  const expectedSaturation =
    (colorTemperatureMireds - ZERO_SATURATION_MIREDS) * SATURATION_PER_MIRED;
  return (
    Math.abs(hue - WHITE_HUE_DEGREES) <= HUE_TOLERANCE_DEGREES &&
    Math.abs(saturation - expectedSaturation) <= SATURATION_TOLERANCE
  );
}
