import {createSlidingWindowLimit} from '../../../utils/rateLimit';
import {getFlashSignals} from './flashSignals';

export const MAX_FLASH_COUNT = 3;
export const FLASH_WINDOW_MS = 1000;

// 10%, less a margin for floating-point error.
const TRANSITION_THRESHOLD = 0.0999;

/**
 * Counts the transitions of one signal. A transition is a change of at least
 * 10% against the direction of the previous one, so a flash is two of them.
 */
function createTransitionCounter(initialValue) {
  const limit = createSlidingWindowLimit(2 * MAX_FLASH_COUNT, FLASH_WINDOW_MS);
  // A final write bypasses `limit` and can add a seventh transition. Every change
  // then waits, or the next final write could add an eighth.
  const overflowLimit = createSlidingWindowLimit(
    2 * MAX_FLASH_COUNT + 1,
    FLASH_WINDOW_MS,
  );
  let direction = null;
  let minValue = initialValue;
  let maxValue = initialValue;
  let currentValue = initialValue;

  function getTransition(value) {
    if (direction !== 'rise' && value - minValue >= TRANSITION_THRESHOLD) {
      return 'rise';
    }
    if (direction !== 'fall' && maxValue - value >= TRANSITION_THRESHOLD) {
      return 'fall';
    }
    return null;
  }

  function recordChange(delta, now) {
    currentValue += delta;
    const transition = getTransition(currentValue);
    if (transition) {
      direction = transition;
      limit.recordEvent(now);
      overflowLimit.recordEvent(now);
    }
    minValue = transition ? currentValue : Math.min(minValue, currentValue);
    maxValue = transition ? currentValue : Math.max(maxValue, currentValue);
  }

  const getWaitMs = (delta, now) =>
    (getTransition(currentValue + delta) ? limit : overflowLimit).getWaitMs(
      now,
    );

  return {getWaitMs, recordChange};
}

/**
 * Allows at most 3 flashes in any second, of each light and of the lights'
 * mean. It counts writes, so it applies to every effect. A removed light keeps
 * its count, so it also applies across sessions.
 */
export function createFlashLimiter() {
  const lights = new Map();
  const activeLightIds = new Set();
  const meanBrightnessCounter = createTransitionCounter(0);
  const meanLuminanceCounter = createTransitionCounter(0);

  function addLight(lightId, state, now) {
    activeLightIds.add(lightId);
    if (now - lights.get(lightId)?.changedAt < FLASH_WINDOW_MS) {
      return;
    }
    const signals = getFlashSignals(state);
    lights.set(lightId, {
      state,
      signals,
      changedAt: -Infinity,
      meanWeight: 1 / activeLightIds.size,
      brightnessCounter: createTransitionCounter(signals.brightness),
      luminanceCounter: createTransitionCounter(signals.luminance),
      redCounter: createTransitionCounter(signals.saturatedRed),
    });
  }

  function listDeltas(light, signals) {
    const brightness = signals.brightness - light.signals.brightness;
    const luminance = signals.luminance - light.signals.luminance;
    const saturatedRed = signals.saturatedRed - light.signals.saturatedRed;
    return [
      {counter: light.brightnessCounter, delta: brightness},
      {counter: light.luminanceCounter, delta: luminance},
      {counter: light.redCounter, delta: saturatedRed},
      {counter: meanBrightnessCounter, delta: brightness * light.meanWeight},
      {counter: meanLuminanceCounter, delta: luminance * light.meanWeight},
    ];
  }

  function measureChange(light, state) {
    const signals = getFlashSignals(state);
    return {state, signals, deltas: listDeltas(light, signals)};
  }

  function recordChange(light, {state, signals, deltas}, now) {
    deltas.forEach(({counter, delta}) => counter.recordChange(delta, now));
    Object.assign(light, {state, signals, changedAt: now});
  }

  /**
   * Records the change of a light to `nextState` and returns 0, or refuses it
   * and returns the time in ms until it is allowed.
   */
  function requestChange(lightId, nextState, now) {
    const light = lights.get(lightId);
    light.meanWeight = 1 / activeLightIds.size;
    const change = measureChange(light, nextState);
    const waitMs = Math.max(
      ...change.deltas.map(({counter, delta}) => counter.getWaitMs(delta, now)),
    );
    if (waitMs === 0) {
      recordChange(light, change, now);
    }
    return waitMs;
  }

  /** Counts a write that bypasses the limit, which delays the later changes. */
  function recordWrite(lightId, attributes, now) {
    const light = lights.get(lightId);
    const white = 'colorTemperatureMireds' in attributes && {hue: null};
    if (light) {
      const state = {...light.state, ...attributes, ...white};
      recordChange(light, measureChange(light, state), now);
    }
  }

  return {
    addLight,
    removeLight: lightId => activeLightIds.delete(lightId),
    requestChange,
    recordWrite,
  };
}
