import {interpolateLinear} from '../../src/utils/math';
import {getHueDifference} from '../../src/utils/palette';

const getFadedValues = ({on, brightness, hue, saturation}) => ({
  brightness: on ? brightness : 0,
  hue,
  saturation,
});

/** Fades each attribute linearly from its current value, independently. */
export function createFade(initialState) {
  let targetState = initialState;
  const segments = {};

  function sampleValue(name) {
    const to = getFadedValues(targetState)[name];
    const {from = null, startedAt, fadeMs} = segments[name] ?? {};
    const elapsedMs = performance.now() - startedAt;
    if (from === null || to === null || elapsedMs >= fadeMs) {
      return to;
    }
    const progress = elapsedMs / fadeMs;
    return name === 'hue'
      ? (from + progress * getHueDifference(from, to) + 360) % 360
      : interpolateLinear(from, to, progress);
  }

  function startFade(state, fadeMs) {
    const previousValues = getFadedValues(targetState);
    for (const [name, value] of Object.entries(getFadedValues(state))) {
      if (value !== previousValues[name]) {
        const from = sampleValue(name);
        segments[name] = {from, startedAt: performance.now(), fadeMs};
      }
    }
    targetState = state;
  }

  /** Returns the visible state. `brightness` is 0 after a fade to off. */
  function sampleState() {
    const brightness = sampleValue('brightness');
    return {
      ...targetState,
      on: targetState.on || brightness > 0,
      brightness,
      hue: sampleValue('hue'),
      saturation: sampleValue('saturation'),
    };
  }

  return {startFade, sampleState, getTargetState: () => targetState};
}
