import {interpolateLinear} from '../../../utils/math';
import {
  mixColors,
  sampleGradient,
  scaleBrightness,
  sortByLightness,
} from '../../../utils/palette';
import {
  getFlashEnvelope,
  getPeakHoldMs,
  getSlowSwellEnvelope,
  scaleByIntensity,
  SLOW_SWELL_MS,
} from '../sceneHelpers/curves';
import {
  listRecentEvents,
  listScheduledEvents,
} from '../sceneHelpers/eventSchedule';
import {createSound} from '../sceneHelpers/eventSounds';
import {mapLights, selectLightIndices} from '../sceneHelpers/lightLayout';

const STRIKE_SCHEDULE = {intervalMs: 7500, jitter: 0.7};
const LEVEL_PERIOD_MS = 9000;
const MAX_STRIKE_LIGHT_COUNT = 3;
// One frame apart, so that a stroke reaches each of its lights in a shared queue.
const STROKE_TRAVEL_MS_PER_LIGHT = 100;
const MAX_STRIKE_MS =
  SLOW_SWELL_MS + MAX_STRIKE_LIGHT_COUNT * STROKE_TRAVEL_MS_PER_LIGHT;
const STROKE_DECAY_MS = 180;
const LAST_STROKE_DECAY_MS = 600;
const RETURN_STROKE_DELAY_MS = 500;
// At higher speeds, two strikes with return strokes can fit in one second.
const RETURN_STROKE_MAX_SPEED = 2;
const LIGHTNING_SATURATION_SCALE = 0.6;
const NEAR_DISTANCE = 0.35;
const THUNDER_DELAY_MS = {min: 300, max: 5000};

/** `distance` is from 0 to 1. It is 0 for the first strike and triggered ones. */
function getStrikeParameters(context, {index, isTriggered}) {
  const distance =
    index === 0 || isTriggered
      ? 0
      : context.noise.getRandom('distance', index) ** 1.4;
  const strength = scaleByIntensity(context, 0.45, 1) * (1 - 0.55 * distance);
  return {distance, strength, isNear: distance < NEAR_DISTANCE};
}

function getStrikeEnvelope(context, {ageMs, holdMs, hasReturnStroke}) {
  if (context.reduceFlashing) {
    return 0.6 * getSlowSwellEnvelope(ageMs);
  }
  // A light with a long hold has no time to fall between two strokes.
  if (
    !hasReturnStroke ||
    context.speed > RETURN_STROKE_MAX_SPEED ||
    holdMs > STROKE_DECAY_MS
  ) {
    return getFlashEnvelope(ageMs, LAST_STROKE_DECAY_MS, holdMs);
  }
  return Math.max(
    getFlashEnvelope(ageMs, STROKE_DECAY_MS, holdMs),
    0.85 *
      getFlashEnvelope(
        ageMs - RETURN_STROKE_DELAY_MS,
        LAST_STROKE_DECAY_MS,
        holdMs,
      ),
  );
}

function renderBackground(context, [darkColor, lightColor]) {
  const {noise, timeMs} = context;
  const depth = scaleByIntensity(context, 0.03, 0.09);
  return mapLights(context, lightIndex => {
    const deviation = noise.getSmooth(
      'cloud',
      timeMs / LEVEL_PERIOD_MS,
      lightIndex,
    );
    const colorFraction = 0.1 + 0.5 * noise.getRandom('color', lightIndex);
    return scaleBrightness(
      mixColors(darkColor, lightColor, colorFraction),
      0.21 + depth * deviation,
    );
  });
}

/** A dim background in the two darkest colors, with strikes in the lightest. */
export const stormEffect = {
  renderLights(context) {
    const colors = sortByLightness(context.colors);
    const lightStates = renderBackground(context, colors);

    const strikes = listRecentEvents(context, STRIKE_SCHEDULE, MAX_STRIKE_MS);
    for (const strike of strikes) {
      const {index, ageMs, isTriggered} = strike;
      const {distance, strength, isNear} = getStrikeParameters(context, strike);
      const lightningColor = sampleGradient(colors, 0.9 - 0.35 * distance);
      lightningColor.saturation *= LIGHTNING_SATURATION_SCALE;
      const peakState = scaleBrightness(lightningColor, 0.15 + strength);
      const lightCount = Math.ceil(strength ** 2 * MAX_STRIKE_LIGHT_COUNT);
      selectLightIndices(context, index, lightCount).forEach(
        (lightIndex, order) => {
          const envelope = getStrikeEnvelope(context, {
            ageMs: ageMs - order * STROKE_TRAVEL_MS_PER_LIGHT,
            holdMs: getPeakHoldMs(context, lightIndex, isTriggered),
            hasReturnStroke: isNear && order === 0,
          });
          lightStates[lightIndex] = mixColors(
            lightStates[lightIndex],
            peakState,
            envelope,
          );
        },
      );
    }
    return lightStates;
  },

  listEvents(context, previousTimeMs) {
    const strikes = listScheduledEvents(
      context,
      STRIKE_SCHEDULE,
      previousTimeMs,
    );
    return strikes.map(strike => {
      const {distance, strength, isNear} = getStrikeParameters(context, strike);
      const thunder = createSound(context, {
        oneShotName: isNear ? 'nearThunder' : 'farThunder',
        variantIndex: strike.index,
        volume: strength,
        delayMs: interpolateLinear(
          THUNDER_DELAY_MS.min,
          THUNDER_DELAY_MS.max,
          distance,
        ),
      });
      return {type: 'strike', strength, sounds: [thunder]};
    });
  },
};
