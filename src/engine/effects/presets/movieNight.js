import {scaleBrightness} from '../../../utils/palette';
import {scaleByIntensity} from '../sceneHelpers/curves';
import {mapLights} from '../sceneHelpers/lightLayout';

const LEVEL_PERIOD_MS = 22000;

/** Each light holds one palette color, very dim, with a slight slow drift. */
export const movieNightEffect = {
  renderLights(context) {
    const {noise, timeMs, colors} = context;
    const meanLevel = scaleByIntensity(context, 0.05, 0.22);
    const depth = scaleByIntensity(context, 0.25, 0.35);
    return mapLights(context, lightIndex => {
      const deviation = noise.getSmooth(
        'level',
        timeMs / LEVEL_PERIOD_MS,
        lightIndex,
      );
      return scaleBrightness(
        colors[lightIndex % colors.length],
        meanLevel * (1 + depth * deviation),
      );
    });
  },

  listEvents: () => [],
};
