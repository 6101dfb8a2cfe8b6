import {clamp, interpolateLinear} from '../../../utils/math';
import {getMinBrightness} from '../lightStates';

/**
 * @typedef {object} Command The state that an effect requests for one light.
 * @property {string} lightId
 * @property {'ambient'|'colorStep'|'event'|'pulseStart'|'pulseEnd'} type Sets
 *   its priority.
 * @property {number} brightness
 * @property {number} [hue] With `saturation`; omit both to keep the color.
 * @property {number} [saturation]
 * @property {number} [maxStep] Maximum brightness change of one write.
 */

/**
 * Returns the Command that shows an effect's `color` on `light`, with the
 * Program's brightness and the light's calibration. Brightness is scaled to the
 * light's range, because clipping would flatten the effect.
 * @param {Light} light From a player's `getInput()`, which adds
 *   `brightnessScale` and `maxStep`.
 */
export function createCommand(light, color, type = 'ambient') {
  const {brightnessScale = 1, maxStep} = light;
  const minBrightness = getMinBrightness(light);
  const level = (brightnessScale * color.brightness) / 100;
  const command = {
    lightId: light.id,
    type,
    brightness: Math.max(
      minBrightness,
      interpolateLinear(minBrightness - 1, light.brightnessCap, level),
    ),
    maxStep,
  };
  if (color.hue !== undefined) {
    const {hueOffset = 0, saturationOffset = 0} = light;
    // The offset at most doubles the saturation, so white stays white.
    const offset = Math.min(saturationOffset, color.saturation);
    command.hue = (color.hue + hueOffset + 360) % 360;
    command.saturation = clamp(color.saturation + offset, 0, 100);
  }
  return command;
}

function getNextBrightness(light, state, {brightness, maxStep = Infinity}) {
  const current = state.on === false ? 0 : (state.brightness ?? brightness);
  const next = clamp(brightness, current - maxStep, current + maxStep);
  // Many bulbs power off when dim, so `minBrightness` overrides the cap.
  return Math.max(
    getMinBrightness(light),
    Math.min(Math.round(next), light.brightnessCap),
  );
}

/**
 * Returns the attributes to write to bring `light` from `state` to `command`,
 * or null if there are none. A null attribute in `state` is unknown.
 */
export function getChangedAttributes(light, state, command) {
  let changes = state.on ? null : {on: true};
  if (light.supportsBrightness) {
    const brightness = getNextBrightness(light, state, command);
    if (brightness !== state.brightness) {
      changes = {...changes, brightness};
    }
  }
  if (light.supportsColor && command.hue !== undefined) {
    const saturation = Math.round(command.saturation);
    const commandHue = Math.round(command.hue) % 360;
    // White has no hue, so a known one is kept.
    const hue = saturation === 0 ? (state.hue ?? commandHue) : commandHue;
    // Some bulbs ignore a hue without a saturation, and the reverse.
    if (hue !== state.hue || saturation !== state.saturation) {
      changes = {...changes, hue, saturation};
    }
  }
  return changes;
}
