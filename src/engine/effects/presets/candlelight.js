import {sampleGradient, scaleBrightness} from '../../../utils/palette';
import {easeInOut, scaleByIntensity} from '../sceneHelpers/curves';
import {createFlickerSampler} from '../sceneHelpers/flickerNoise';
import {mapLights} from '../sceneHelpers/lightLayout';

const MODULATION_PERIOD_MS = 9000;
// The modulation rises from 0 at this noise value to 1 at MODULATION_RANGE above.
const MODULATION_THRESHOLD = 0.25;
const MODULATION_RANGE = 0.45;
const MIN_FLICKER_SCALE = 0.38;
const MODULATION_DIMMING = 0.55;

/** Shallow flicker on each light, which slow noise intermittently deepens and dims. */
export const candlelightEffect = {
  renderLights(context) {
    const {noise, timeMs, colors} = context;
    const sampleFlicker = createFlickerSampler(context);
    const meanLevel = scaleByIntensity(context, 0.22, 0.42);
    const depth = scaleByIntensity(context, 0.18, 0.48);
    return mapLights(context, lightIndex => {
      const slowNoise = noise.getSmooth(
        'draft',
        timeMs / MODULATION_PERIOD_MS,
        lightIndex,
      );
      const modulation = easeInOut(
        (slowNoise - MODULATION_THRESHOLD) / MODULATION_RANGE,
      );
      const flicker =
        sampleFlicker(lightIndex) * Math.max(MIN_FLICKER_SCALE, modulation);
      return scaleBrightness(
        sampleGradient(colors, noise.getRandom('color', lightIndex)),
        meanLevel * (1 + depth * (flicker - MODULATION_DIMMING * modulation)),
      );
    });
  },

  listEvents: () => [],
};
