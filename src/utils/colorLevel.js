// Two colors this far apart on a color wheel of radius 100 are unrelated.
const MAX_COLOR_DISTANCE = 70;

function getColorDistance(first, second) {
  'worklet';
  const angle = ((first.hue - second.hue) * Math.PI) / 180;
  return Math.hypot(
    first.saturation * Math.cos(angle) - second.saturation,
    first.saturation * Math.sin(angle),
  );
}

/**
 * Returns how much of `color` the lights show, 0-1: their mean brightness,
 * weighted by similarity to `color`. A white-only light matches every color.
 */
export function getColorLevel(lightStates, color) {
  'worklet';
  const states = Object.values(lightStates);
  let levelSum = 0;
  for (const state of states) {
    const distance = state.hue === null ? 0 : getColorDistance(state, color);
    const similarity = Math.max(0, 1 - distance / MAX_COLOR_DISTANCE);
    levelSum += (similarity * state.brightness) / 100;
  }
  return levelSum / Math.max(1, states.length);
}
