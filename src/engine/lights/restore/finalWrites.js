import {hasColor, QUANTIZATION_TOLERANCES} from '../lightStates';
import {getChangedAttributes} from '../scheduling/commands';
import {hasAttributeSlots} from '../scheduling/queueSlots';

// A light above this multiple of its pause command's brightness is in a flash.
const FLASH_BRIGHTNESS_RATIO = 2;

/**
 * Returns the write that ends a flash in progress, or null if there is none.
 * @param {Command} [pauseCommand] From the player's `listPauseCommands`.
 */
export function getPauseAttributes(light, sentState, pauseCommand) {
  const isFlashing =
    sentState?.brightness > FLASH_BRIGHTNESS_RATIO * pauseCommand?.brightness;
  return isFlashing
    ? getChangedAttributes(light, sentState, pauseCommand)
    : null;
}

/**
 * Returns the writes that bring `light` to `attributes`, in order.
 * @param {LightAttributes} attributes
 * @param {LightAttributes[]} options.currentStates Its possible current states.
 * @param {boolean} options.isRestore False for the end of a sleep timer.
 */
export function listFinalWrites(light, attributes, {currentStates, isRestore}) {
  const {on, ...brightnessAndColor} = attributes;
  if (Object.keys(brightnessAndColor).length === 0) {
    return [attributes];
  }
  if (on) {
    // For a light that is on, `on: true` would waste a slot.
    const isOn = currentStates.every(state => state.on);
    return [isOn && hasAttributeSlots(light) ? brightnessAndColor : attributes];
  }
  if (light.canWriteWhileOff) {
    return [{on}, brightnessAndColor];
  }
  // Any other attribute would power on some bulbs that are off.
  if (currentStates.every(state => state.on === false)) {
    return [{on}];
  }
  // A write under its floor powered it off, so it stores the effect's attributes.
  if (isRestore && currentStates.some(state => state.on === false)) {
    return [{...brightnessAndColor, on: true}, {on}];
  }
  const {brightness, ...powerAndColor} = attributes;
  if (!isRestore && !hasColor(attributes) && hasAttributeSlots(light)) {
    // An unchanged brightness would waste a slot.
    const isUnchanged = currentStates.every(
      state => state.brightness === brightness,
    );
    return [isUnchanged ? {on} : attributes];
  }
  // A platform applies the color first, which is a flash on a bright light.
  const isBright = currentStates.some(
    state => state.brightness > brightness + QUANTIZATION_TOLERANCES.brightness,
  );
  return isBright && !isRestore ? [{brightness}, powerAndColor] : [attributes];
}
