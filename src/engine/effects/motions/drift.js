import {scaleBrightness} from '../../../utils/palette';
import {getBeatEnvelope} from '../sceneHelpers/beatEnvelope';
import {scaleByIntensity} from '../sceneHelpers/curves';
import {mapLights} from '../sceneHelpers/lightLayout';
import {sampleSteppedPalette} from '../sceneHelpers/steppedGradient';

const PALETTE_PERIOD_MS = 60000;
const LEVEL_PERIOD_MS = 9000;
const PALETTE_DEVIATION = 0.06;

/** The lights move slowly through the palette, spread evenly across it. */
export const driftMotion = {
  renderLights(context) {
    const {timeMs, noise, colors, lightCount} = context;
    const meanLevel = scaleByIntensity(context, 0.35, 0.6);
    const depth = scaleByIntensity(context, 0.05, 0.3);
    const beatDepth = scaleByIntensity(context, 0.15, 0.4);
    return mapLights(context, lightIndex => {
      const deviation = noise.getSmooth(
        'level',
        timeMs / LEVEL_PERIOD_MS,
        lightIndex,
      );
      const position = timeMs / PALETTE_PERIOD_MS + lightIndex / lightCount;
      return scaleBrightness(
        sampleSteppedPalette(colors, position + PALETTE_DEVIATION * deviation),
        meanLevel +
          depth * deviation +
          beatDepth * getBeatEnvelope(context, lightIndex),
      );
    });
  },

  listEvents: () => [],
};
