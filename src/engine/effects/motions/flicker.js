import {scaleBrightness} from '../../../utils/palette';
import {getBeatEnvelope} from '../sceneHelpers/beatEnvelope';
import {scaleByIntensity} from '../sceneHelpers/curves';
import {createFlickerSampler} from '../sceneHelpers/flickerNoise';
import {mapLights} from '../sceneHelpers/lightLayout';
import {sampleSteppedPalette} from '../sceneHelpers/steppedGradient';

const PALETTE_PERIOD_MS = 120000;

/** Every light flickers independently in its own part of the palette. */
export const flickerMotion = {
  renderLights(context) {
    const {timeMs, colors} = context;
    const sampleFlicker = createFlickerSampler(context);
    const meanLevel = scaleByIntensity(context, 0.35, 0.52);
    const depth = scaleByIntensity(context, 0.06, 0.3);
    const beatDepth = scaleByIntensity(context, 0.2, 0.5);
    return mapLights(context, lightIndex =>
      scaleBrightness(
        sampleSteppedPalette(
          colors,
          timeMs / PALETTE_PERIOD_MS + lightIndex / colors.length,
        ),
        meanLevel +
          depth * sampleFlicker(lightIndex) +
          beatDepth * getBeatEnvelope(context, lightIndex),
      ),
    );
  },

  listEvents: () => [],
};
