import {sampleGradient, scaleBrightness} from '../../../utils/palette';
import {easeInOut, scaleByIntensity} from '../sceneHelpers/curves';
import {createFlickerSampler} from '../sceneHelpers/flickerNoise';
import {mapLights} from '../sceneHelpers/lightLayout';

const DRAFT_PERIOD_MS = 9000;
// A draft starts at this noise value and is at full strength DRAFT_RANGE above.
const DRAFT_THRESHOLD = 0.25;
const DRAFT_RANGE = 0.45;
const STILL_FLICKER_SCALE = 0.38;
const DRAFT_DIMMING = 0.55;

/** Each light is one nearly still flame, which a draft sometimes disturbs. */
export const candlelightEffect = {
  renderLights(context) {
    const {noise, timeMs, colors} = context;
    const sampleFlicker = createFlickerSampler(context);
    const meanLevel = scaleByIntensity(context, 0.22, 0.42);
    const depth = scaleByIntensity(context, 0.18, 0.48);
    return mapLights(context, lightIndex => {
      const airflow = noise.getSmooth(
        'draft',
        timeMs / DRAFT_PERIOD_MS,
        lightIndex,
      );
      const draft = easeInOut((airflow - DRAFT_THRESHOLD) / DRAFT_RANGE);
      const flicker =
        sampleFlicker(lightIndex) * Math.max(STILL_FLICKER_SCALE, draft);
      return scaleBrightness(
        sampleGradient(colors, noise.getRandom('color', lightIndex)),
        meanLevel * (1 + depth * (flicker - DRAFT_DIMMING * draft)),
      );
    });
  },

  listEvents: () => [],
};
