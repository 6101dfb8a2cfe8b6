import {
  mixColors,
  sampleGradient,
  scaleBrightness,
  sortByLightness,
} from '../../../utils/palette';
import {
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
// The share of a flare on its own light and on the next one.
const FLARE_LIGHT_WEIGHTS = [1, 0.45];
const HEAT_PERIOD_MS = 8000;

const getFlareStrength = (context, index) =>
  scaleByIntensity(context, 0.4, 1) *
  (0.75 + 0.25 * context.noise.getRandom('strength', index));

function renderFlames(context, colors) {
  const {noise, timeMs} = context;
  const sampleFlicker = createFlickerSampler(context);
  const meanLevel = scaleByIntensity(context, 0.3, 0.48);
  const depth = scaleByIntensity(context, 0.14, 0.55);
  return mapLights(context, lightIndex => {
    // Color follows only the slow term, so most commands carry brightness alone.
    const heat = noise.getSmooth('heat', timeMs / HEAT_PERIOD_MS, lightIndex);
    return scaleBrightness(
      sampleGradient(colors, 0.33 + 0.36 * heat),
      meanLevel * Math.exp(depth * (sampleFlicker(lightIndex) + 0.5 * heat)),
    );
  });
}

/** Deep flicker in the darker colors, with flares in the lightest. */
export const campfireEffect = {
  renderLights(context) {
    const colors = sortByLightness(context.colors);
    const flareColor = colors[colors.length - 1];
    const lightStates = renderFlames(context, colors);

    const flares = listRecentEvents(context, FLARE_SCHEDULE, SLOW_SWELL_MS);
    for (const {index, ageMs} of flares) {
      const envelope = context.reduceFlashing
        ? getSlowSwellEnvelope(ageMs)
        : getSwellEnvelope(ageMs, FLARE_ATTACK_MS, FLARE_RELEASE_MS);
      const fraction = envelope * getFlareStrength(context, index);
      selectLightIndices(context, index, FLARE_LIGHT_WEIGHTS.length).forEach(
        (lightIndex, order) => {
          lightStates[lightIndex] = mixColors(
            lightStates[lightIndex],
            flareColor,
            fraction * FLARE_LIGHT_WEIGHTS[order],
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
