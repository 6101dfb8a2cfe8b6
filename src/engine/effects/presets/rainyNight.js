import {sampleGradient, scaleBrightness} from '../../../utils/palette';
import {scaleByIntensity} from '../sceneHelpers/curves';
import {mapLights} from '../sceneHelpers/lightLayout';

const SHIMMER_PERIOD_MS = 3400;
const COLOR_PERIOD_MS = 19000;
const SHOWER_PERIOD_MS = 27000;

/** A shallow shimmer on every light, which a shared slow shower deepens. */
export const rainyNightEffect = {
  renderLights(context) {
    const {noise, timeMs, colors} = context;
    const shower = noise.getSmooth('shower', timeMs / SHOWER_PERIOD_MS);
    const meanLevel =
      scaleByIntensity(context, 0.2, 0.36) * (1 + 0.12 * shower);
    const depth = scaleByIntensity(context, 0.18, 0.42) * (1 + 0.3 * shower);
    return mapLights(context, lightIndex => {
      const shimmer = noise.getSmooth(
        'shimmer',
        timeMs / SHIMMER_PERIOD_MS,
        lightIndex,
      );
      const colorOffset = noise.getSmooth(
        'color',
        timeMs / COLOR_PERIOD_MS,
        lightIndex,
      );
      return scaleBrightness(
        sampleGradient(colors, 0.45 + 0.35 * colorOffset),
        meanLevel * (1 + depth * shimmer),
      );
    });
  },

  listEvents: () => [],
};
