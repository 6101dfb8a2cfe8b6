import {interpolateLinear} from '../../../utils/math';
import {scaleBrightness} from '../../../utils/palette';
import {
  easeInOut,
  getCosineWave,
  getPeakHoldMs,
  getSlowSwellEnvelope,
  getSwellEnvelope,
  scaleByIntensity,
  SLOW_SWELL_MS,
} from '../sceneHelpers/curves';
import {
  listGridEvents,
  listRecentEvents,
  listScheduledEvents,
} from '../sceneHelpers/eventSchedule';
import {createSound} from '../sceneHelpers/eventSounds';
import {
  getLightPosition,
  mapLights,
  selectLightIndex,
} from '../sceneHelpers/lightLayout';
import {sampleSteppedGradient} from '../sceneHelpers/steppedGradient';

// Flickers and shadows alternate on one schedule.
const EVENT_SCHEDULE = {intervalMs: 7000, jitter: 0.5};
const COLOR_PERIOD_MS = 34000;
const LEVEL_PERIOD_MS = 11000;
// The golden ratio keeps the phases of any number of lights apart.
const COLOR_PHASE_STEP = 0.618;

// Brightness multipliers, one per step of real time, so at most 2.5 flashes
// per second. The light then recovers from the last value.
const FLICKER_PATTERNS = [
  [0.1, 1.7, 0.1, 0.1, 1.4, 0.2, 1.9, 0, 0, 0],
  [1.8, 0.1, 1.3, 1.3, 0.1, 1.6, 0, 0, 0],
  [0, 0, 1.5, 0.1, 0.1, 0.1, 1.9, 0.3, 1.2, 0, 0],
];
// In a blackout, every light but the flickering one follows this pattern.
const BLACKOUT_PATTERN = Array(10).fill(0);
const FLICKER_STEP_MS = 200;
const FLICKER_RECOVERY_MS = 900;
// Scene time: the background holds from shortly before a flicker until after it.
const HOLD_LEAD_MS = 2000;
const HOLD_MS = 4400;

const SHADOW_TRAVEL_MS = 3000;
const SHADOW_ATTACK_MS = 700;
const SHADOW_RELEASE_MS = 1300;

const ONE_SHOT_NAMES = {
  flicker: ['creak'],
  shadow: ['gust'],
  blackout: ['creak', 'gust'],
};

function getEventType({index, isTriggered}) {
  if (isTriggered) {
    return 'blackout';
  }
  return index % 2 === 0 ? 'flicker' : 'shadow';
}

/**
 * Returns scene time less the holds so far. While the background holds, the
 * flickering light has all of its queue's write capacity.
 */
function getBackgroundTimeMs(context) {
  const leadTimeMs = context.timeMs + HOLD_LEAD_MS;
  const fromMs = leadTimeMs - 3 * EVENT_SCHEDULE.intervalMs;
  const flicker = listGridEvents(context, EVENT_SCHEDULE, fromMs, leadTimeMs)
    .filter(event => getEventType(event) === 'flicker')
    .pop();
  const currentHoldMs = Math.min(HOLD_MS, leadTimeMs - flicker.timeMs);
  return leadTimeMs - (flicker.index / 2) * HOLD_MS - currentHoldMs;
}

// A fading light plays fewer and longer steps, from the end of the pattern.
function samplePattern(pattern, ageMs, holdMs) {
  const stepMs = Math.max(FLICKER_STEP_MS, holdMs);
  const steps = pattern.slice(
    -Math.ceil((pattern.length * FLICKER_STEP_MS) / stepMs),
  );
  const recoveryAgeMs = ageMs - steps.length * stepMs;
  return (
    steps[Math.floor(ageMs / stepMs)] ??
    easeInOut(recoveryAgeMs / FLICKER_RECOVERY_MS)
  );
}

function getFlickerMultiplier(
  context,
  {index, ageMs, isTriggered},
  lightIndex,
) {
  const isEventLight = lightIndex === selectLightIndex(context, index);
  if (!isEventLight && !isTriggered) {
    return 1;
  }
  if (context.reduceFlashing) {
    return 1 - getSlowSwellEnvelope(ageMs);
  }
  const patternIndex = Math.floor(
    context.noise.getRandom('pattern', index) * FLICKER_PATTERNS.length,
  );
  return samplePattern(
    isEventLight ? FLICKER_PATTERNS[patternIndex] : BLACKOUT_PATTERN,
    ageMs,
    getPeakHoldMs(context, lightIndex),
  );
}

function getShadowMultiplier(context, {index, ageMs}, lightIndex) {
  const position = getLightPosition(context, lightIndex);
  const isReversed = context.noise.getRandom('direction', index) < 0.5;
  const distance = isReversed ? 1 - position : position;
  const lightAgeMs = ageMs - (distance * SHADOW_TRAVEL_MS) / context.speed;
  const envelope = context.reduceFlashing
    ? getSlowSwellEnvelope(lightAgeMs)
    : getSwellEnvelope(lightAgeMs, SHADOW_ATTACK_MS, SHADOW_RELEASE_MS);
  return (1 - envelope) ** 2;
}

function listVisibleEvents(context) {
  const events = listRecentEvents(
    context,
    EVENT_SCHEDULE,
    SLOW_SWELL_MS + SHADOW_TRAVEL_MS / context.speed,
  );
  const blackoutIndex = events.findLastIndex(event => event.isTriggered);
  // A blackout cancels earlier events, which could hold its flickering light at
  // 0. With `reduceFlashing` they overlap, since canceling one would be a step.
  return context.reduceFlashing
    ? events
    : events.slice(Math.max(0, blackoutIndex));
}

/**
 * Slow color changes; one light flickers, then a shadow (a dip in brightness)
 * travels across the lights. A triggered event is a blackout: a flicker while
 * every other light is dark.
 */
export const hauntedHouseEffect = {
  renderLights(context) {
    const {noise, colors} = context;
    const timeMs = getBackgroundTimeMs(context);
    const meanLevel = scaleByIntensity(context, 0.28, 0.46);
    const eventDepth = scaleByIntensity(context, 0.65, 0.98);
    const events = listVisibleEvents(context);

    return mapLights(context, lightIndex => {
      const deviation = noise.getSmooth(
        'level',
        timeMs / LEVEL_PERIOD_MS,
        lightIndex,
      );
      let level = meanLevel * (1 + 0.22 * deviation);
      for (const event of events) {
        const multiplier =
          getEventType(event) === 'shadow'
            ? getShadowMultiplier(context, event, lightIndex)
            : getFlickerMultiplier(context, event, lightIndex);
        level *= interpolateLinear(1, multiplier, eventDepth);
      }
      const colorPhase =
        timeMs / COLOR_PERIOD_MS +
        COLOR_PHASE_STEP * (lightIndex + 2) +
        0.03 * deviation;
      return scaleBrightness(
        sampleSteppedGradient(colors, getCosineWave(colorPhase)),
        level,
      );
    });
  },

  listEvents(context, previousTimeMs) {
    const strength = scaleByIntensity(context, 0.45, 1);
    const events = listScheduledEvents(context, EVENT_SCHEDULE, previousTimeMs);
    return events.map(event => {
      const type = getEventType(event);
      const variantIndex = event.isTriggered
        ? event.index
        : Math.floor(event.index / 2);
      const sounds = ONE_SHOT_NAMES[type].map(oneShotName =>
        createSound(context, {oneShotName, variantIndex, volume: strength}),
      );
      return {type, strength, sounds};
    });
  },
};
