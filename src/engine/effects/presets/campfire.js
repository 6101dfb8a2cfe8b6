import {
  mixColors,
  sampleGradient,
  scaleBrightness,
  sortByLightness,
} from '../../../utils/palette';
import {
  getPeakHoldMs,
  getSlowSwellEnvelope,
  getSwellEnvelope,
  scaleByIntensity,
  SLOW_SWELL_MS,
} from '../sceneHelpers/curves';
import {
  listRecentEvents,
  listScheduledEvents,
} from '../sceneHelpers/eventSchedule';
import {createSound} from '../sceneHelpers/eventSounds';
import {createFlickerSampler} from '../sceneHelpers/flickerNoise';
import {mapLights, selectLightIndices} from '../sceneHelpers/lightLayout';

const FLARE_SCHEDULE = {intervalMs: 5200, jitter: 0.7};
const FLARE_ATTACK_MS = 140;
const FLARE_RELEASE_MS = 1300;
// The weights of a flare on its target light and on the next one.
const FLARE_LIGHT_WEIGHTS = [1, 0.45];
const COLOR_PERIOD_MS = 8000;

const getFlareStrength = (context, index) =>
  scaleByIntensity(context, 0.4, 1) *
  (0.75 + 0.25 * context.noise.getRandom('strength', index));

const getMeanLevel = context => scaleByIntensity(context, 0.3, 0.48);

function getFlareEnvelope(context, ageMs, holdMs) {
  if (context.reduceFlashing) {
    return getSlowSwellEnvelope(ageMs);
  }
  // A bulb's own fade replaces the attack.
  const attackMs = Math.max(0, FLARE_ATTACK_MS - holdMs);
  return getSwellEnvelope(ageMs, attackMs, FLARE_RELEASE_MS, holdMs);
}

function renderFlare(context, state, {color, strength, ageMs, holdMs}) {
  // Each write restarts a bulb's fade, so a held peak excludes the flicker.
  const brightness =
    holdMs > 0 ? color.brightness * getMeanLevel(context) : state.brightness;
  const peakState = mixColors({...state, brightness}, color, strength);
  return mixColors(state, peakState, getFlareEnvelope(context, ageMs, holdMs));
}

function renderBackground(context, colors) {
  const {noise, timeMs} = context;
  const sampleFlicker = createFlickerSampler(context);
  const meanLevel = getMeanLevel(context);
  const depth = scaleByIntensity(context, 0.14, 0.55);
  return mapLights(context, lightIndex => {
    // Color follows only `slowNoise`, so most commands carry brightness alone.
    const slowNoise = noise.getSmooth(
      'heat',
      timeMs / COLOR_PERIOD_MS,
      lightIndex,
    );
    return scaleBrightness(
      sampleGradient(colors, 0.33 + 0.36 * slowNoise),
      meanLevel *
        Math.exp(depth * (sampleFlicker(lightIndex) + 0.5 * slowNoise)),
    );
  });
}

/** Deep flicker in the darker colors, with flares in the lightest. */
export const campfireEffect = {
  renderLights(context) {
    const colors = sortByLightness(context.colors);
    const flareColor = colors[colors.length - 1];
    const lightStates = renderBackground(context, colors);

    const flares = listRecentEvents(context, FLARE_SCHEDULE, SLOW_SWELL_MS);
    for (const {index, ageMs} of flares) {
      const strength = getFlareStrength(context, index);
      selectLightIndices(context, index, FLARE_LIGHT_WEIGHTS.length).forEach(
        (lightIndex, order) => {
          lightStates[lightIndex] = renderFlare(
            context,
            lightStates[lightIndex],
            {
              color: flareColor,
              strength: strength * FLARE_LIGHT_WEIGHTS[order],
              ageMs,
              holdMs: getPeakHoldMs(context, lightIndex),
            },
          );
        },
      );
    }
    return lightStates;
  },

  listEvents(context, previousTimeMs) {
    const flares = listScheduledEvents(context, FLARE_SCHEDULE, previousTimeMs);
    return flares.map(({index}) => {
      const strength = getFlareStrength(context, index);
      const crackle = createSound(context, {
        oneShotName: 'crackle',
        variantIndex: index,
        volume: strength,
      });
      return {type: 'flare', strength, sounds: [crackle]};
    });
  },
};
