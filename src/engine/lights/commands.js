import {clamp} from '../../utils/math';
import {getHueDifference} from '../../utils/palette';

// Under 100, so a light that powers on far too bright dims before it changes color.
const UNKNOWN_CHANGE_SIZE = 50;

/**
 * @typedef {object} Command The state that an effect requests for one light.
 * @property {string} lightId
 * @property {'ambient'|'colorStep'|'event'|'pulseStart'|'pulseEnd'} type Sets
 *   its priority.
 * @property {number} brightness
 * @property {number} [hue] With `saturation`; omit both to keep the color.
 * @property {number} [saturation]
 */

/**
 * Returns the Command that shows an effect's `color` on `light`. Brightness is
 * scaled to `brightnessCap`, because clipping would flatten the effect.
 */
export function createCommand(light, color, type = 'ambient') {
  return {
    lightId: light.id,
    type,
    brightness: (color.brightness * light.brightnessCap) / 100,
    hue: color.hue,
    saturation: color.saturation,
  };
}

/** Whether each attribute of a write to `light` takes its own slot in the queue. */
export const hasAttributeSlots = light => light.attributeIntervalMs > 0;

/**
 * Returns the attributes to write to bring `light` from `state` to `command`,
 * or null if there are none. A null attribute in `state` is unknown.
 */
export function getChangedAttributes(light, state, command) {
  const target = {on: true};
  if (light.supportsBrightness) {
    // Many bulbs power off at brightness 0.
    target.brightness = clamp(
      Math.round(command.brightness),
      1,
      light.brightnessCap,
    );
  }
  if (light.supportsColor && command.hue !== undefined) {
    const hue = Math.round(command.hue) % 360;
    const saturation = Math.round(command.saturation);
    // White has no hue, so a known one is not written again.
    target.hue = saturation === 0 ? (state.hue ?? hue) : hue;
    target.saturation = saturation;
  }

  let changes = null;
  for (const name in target) {
    if (target[name] !== state[name]) {
      changes ??= {};
      changes[name] = target[name];
    }
  }
  return changes;
}

/** Returns how visible the change of one attribute is, from 0 to about 100. */
export function getChangeSize({light, state, changes}, name) {
  if (changes[name] === undefined) {
    return 0;
  }
  // A light that is off ignores every other attribute.
  if (name === 'on') {
    return Infinity;
  }
  if (state[name] === null) {
    return UNKNOWN_CHANGE_SIZE;
  }
  if (name === 'hue') {
    return (Math.abs(getHueDifference(state.hue, changes.hue)) * 100) / 180;
  }
  const range = name === 'brightness' ? light.brightnessCap : 100;
  return (Math.abs(changes[name] - state[name]) * 100) / range;
}
