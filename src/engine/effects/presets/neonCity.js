import {interpolateLinear} from '../../../utils/math';
import {samplePalette, scaleBrightness} from '../../../utils/palette';
import {getBeatEnvelope} from '../sceneHelpers/beatEnvelope';
import {easeInOut, scaleByIntensity} from '../sceneHelpers/curves';
import {listScheduledEvents} from '../sceneHelpers/eventSchedule';
import {mapLights} from '../sceneHelpers/lightLayout';
import {listTimedEvents} from '../sceneHelpers/timedEvents';

// At speed 4 this is 2.3 steps per second.
const STEP_SCHEDULE = {intervalMs: 1750, jitter: 0};
const COLOR_HOLD_MS = {min: 6000, max: 13000};
const REDUCED_FLASHING_CROSSFADE_MS = 1500;

/** Returns the latest timed step in the form of a beat, or null before the first. */
function getTimedBeat(context) {
  const {intervalMs} = STEP_SCHEDULE;
  const step = listScheduledEvents(
    context,
    STEP_SCHEDULE,
    context.timeMs - 2 * intervalMs,
  ).pop();
  return step ? {...step, periodMs: intervalMs / context.speed} : null;
}

function getLightColor(context, lightIndex) {
  const {noise, timeMs, colors, speed} = context;
  const holdMs = interpolateLinear(
    COLOR_HOLD_MS.min,
    COLOR_HOLD_MS.max,
    noise.getRandom('hold', lightIndex),
  );
  const position = timeMs / holdMs + noise.getRandom('phase', lightIndex);
  const remainingMs = ((1 - (position % 1)) * holdMs) / speed;
  const crossfade = context.reduceFlashing
    ? 1 - easeInOut(remainingMs / REDUCED_FLASHING_CROSSFADE_MS)
    : 0;
  return samplePalette(
    colors,
    (lightIndex + Math.floor(position) + crossfade) / colors.length,
  );
}

/**
 * Each light switches between palette colors at its own rate. A chase runs
 * across the lights, on the beat when there is one.
 */
export const neonCityEffect = {
  renderLights(context) {
    const minLevel = scaleByIntensity(context, 0.36, 0.26);
    const maxLevel = scaleByIntensity(context, 0.52, 1);
    const beatContext = {
      ...context,
      beat: context.beat ?? getTimedBeat(context),
    };
    return mapLights(context, lightIndex =>
      scaleBrightness(
        getLightColor(context, lightIndex),
        interpolateLinear(
          minLevel,
          maxLevel,
          getBeatEnvelope(beatContext, lightIndex),
        ),
      ),
    );
  },

  listEvents(context, previousTimeMs) {
    return listTimedEvents(context, previousTimeMs, {
      type: 'pulse',
      schedule: STEP_SCHEDULE,
    });
  },
};
