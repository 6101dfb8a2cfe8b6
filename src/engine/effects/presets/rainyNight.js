import {sampleGradient, scaleBrightness} from '../../../utils/palette';
import {scaleByIntensity} from '../sceneHelpers/curves';
import {mapLights} from '../sceneHelpers/lightLayout';

const LEVEL_PERIOD_MS = 3400;
const COLOR_PERIOD_MS = 19000;
const MODULATION_PERIOD_MS = 27000;

/** Shallow noise on each light, with a shared slow modulation of mean and depth. */
export const rainyNightEffect = {
  renderLights(context) {
    const {noise, timeMs, colors} = context;
    const modulation = noise.getSmooth('shower', timeMs / MODULATION_PERIOD_MS);
    const meanLevel =
      scaleByIntensity(context, 0.2, 0.36) * (1 + 0.12 * modulation);
    const depth =
      scaleByIntensity(context, 0.18, 0.42) * (1 + 0.3 * modulation);
    return mapLights(context, lightIndex => {
      const deviation = noise.getSmooth(
        'shimmer',
        timeMs / LEVEL_PERIOD_MS,
        lightIndex,
      );
      const colorOffset = noise.getSmooth(
        'color',
        timeMs / COLOR_PERIOD_MS,
        lightIndex,
      );
      return scaleBrightness(
        sampleGradient(colors, 0.45 + 0.35 * colorOffset),
        meanLevel * (1 + depth * deviation),
      );
    });
  },

  listEvents: () => [],
};
