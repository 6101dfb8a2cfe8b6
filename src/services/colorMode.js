import {resemblesColorTemperature} from '../utils/colorTemperature';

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
  return resemblesColorTemperature(reading, reading.colorTemperatureMireds);
}
