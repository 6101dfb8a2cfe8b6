import {QUANTIZATION_TOLERANCES} from '../lightStates';
import {getChangedAttributes, hasAttributeSlots} from '../scheduling/commands';

// A light above this multiple of its resting brightness is in a pulse or flash.
const FLASH_BRIGHTNESS_RATIO = 2;

/**
 * Returns the write that ends a flash in progress, or null if there is none.
 * @param {Command} [pauseCommand] The resting state of the light's effect.
 */
export function getRestingAttributes(light, sentState, pauseCommand) {
  const isFlashing =
    sentState?.brightness > FLASH_BRIGHTNESS_RATIO * pauseCommand?.brightness;
  return isFlashing
    ? getChangedAttributes(light, sentState, pauseCommand)
    : null;
}

/**
 * Returns the writes that bring `light` to `attributes`, in order.
 * @param {object} attributes A result of `pickAttributes`.
 * @param {object[]} options.currentStates Each state that it may be showing.
 * @param {boolean} options.isRestore False for the end of a sleep timer.
 */
export function listFinalWrites(light, attributes, {currentStates, isRestore}) {
  const {on, ...levels} = attributes;
  if (Object.keys(levels).length === 0) {
    return [attributes];
  }
  if (on) {
    // For a light that is on, `on: true` would waste a slot.
    const isOn = currentStates.every(state => state.on);
    return [isOn && hasAttributeSlots(light) ? levels : attributes];
  }
  if (light.canWriteWhileOff) {
    return [{on}, levels];
  }
  // Any other attribute would light up some bulbs that are off.
  if (currentStates.every(state => state.on === false)) {
    return [{on}];
  }
  // An effect that was too dim has powered it off, so it remembers that effect.
  if (isRestore && currentStates.some(state => state.on === false)) {
    return [{...levels, on: true}, {on}];
  }
  // A platform applies the color first, which is a flash on a bright light.
  const {brightness, ...otherAttributes} = attributes;
  const isBright = currentStates.some(
    state => state.brightness > brightness + QUANTIZATION_TOLERANCES.brightness,
  );
  return isBright && !isRestore
    ? [{brightness}, otherAttributes]
    : [attributes];
}
