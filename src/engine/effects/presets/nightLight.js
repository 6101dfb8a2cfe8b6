import {interpolateLinear} from '../../../utils/math';
import {sampleGradient, scaleBrightness} from '../../../utils/palette';
import {getCosineWave, scaleByIntensity} from '../sceneHelpers/curves';
import {getLightPosition, mapLights} from '../sceneHelpers/lightLayout';

// Six cycles a minute, the rate of slow breathing.
const CYCLE_MS = 10000;
// Fractions of a cycle. The spread staggers the lights' one-point steps, which
// are visible at this brightness.
const PHASE_SPREAD = 0.08;
const PHASE_DEVIATION = 0.1;
const PHASE_NOISE_PERIOD_MS = 47000;

/** Very dim lights rise and fall almost together, each in a constant color. */
export const nightLightEffect = {
  renderLights(context) {
    const {noise, timeMs, colors} = context;
    const minLevel = scaleByIntensity(context, 0.02, 0.06);
    const maxLevel = scaleByIntensity(context, 0.04, 0.17);
    const phase =
      timeMs / CYCLE_MS +
      PHASE_DEVIATION *
        noise.getSmooth('phase', timeMs / PHASE_NOISE_PERIOD_MS);
    return mapLights(context, lightIndex => {
      const position = getLightPosition(context, lightIndex);
      const wave = getCosineWave(phase - PHASE_SPREAD * position);
      return scaleBrightness(
        sampleGradient(colors, position),
        interpolateLinear(minLevel, maxLevel, wave),
      );
    });
  },

  listEvents: () => [],
};
