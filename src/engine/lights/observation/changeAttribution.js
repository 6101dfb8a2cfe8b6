import {resemblesColorTemperature} from '../../../utils/colorTemperature';
import {
  getAttributeOffset,
  isAttributeEqual,
  QUANTIZATION_TOLERANCES,
} from '../lightStates';

/**
 * @typedef {object} ReadingChange
 * @property {LightAttributes} previous The light's previous reading.
 * @property {LightAttributes} reading
 */

/** Whether attribute `name` of `reading` matches the written `state`. */
export function isWrittenValue(name, {previous, reading}, state) {
  // On entering color mode, a bulb can report a stale hue or saturation.
  const isNewColorMode =
    (name === 'hue' || name === 'saturation') && previous.hue === undefined;
  return isNewColorMode
    ? ['hue', 'saturation'].some(colorName =>
        isAttributeEqual(colorName, reading, state, QUANTIZATION_TOLERANCES),
      )
    : isAttributeEqual(name, reading, state, QUANTIZATION_TOLERANCES);
}

function isBetween(name, from, to, value) {
  const span = getAttributeOffset(name, from, to);
  const distance = Math.abs(getAttributeOffset(name, from + span / 2, value));
  return distance <= Math.abs(span) / 2;
}

/**
 * Whether attribute `name` can be in a fade to one of `states`, from another
 * of them or from the previous reading.
 * @param {ReadingChange} change
 */
export function isTransientValue(name, change, states) {
  const {previous, reading} = change;
  if (name === 'on') {
    return false;
  }
  // A bulb fades to brightness 0 before it reports `on: false`.
  const targets = states.some(state => !state.on)
    ? [...states, {brightness: 0}]
    : states;
  return targets.some(
    to =>
      isWrittenValue(name, change, to) ||
      // HomeKit has no color mode, so a pale color can read as a temperature.
      (name === 'colorTemperatureMireds' &&
        resemblesColorTemperature(to, reading[name])) ||
      [previous, ...states].some(from =>
        isBetween(name, from[name], to[name], reading[name]),
      ),
  );
}
