import {interpolateLinear} from '../../../utils/math';
import {scaleBrightness} from '../../../utils/palette';
import {getCosineWave, scaleByIntensity} from '../sceneHelpers/curves';
import {getLightPosition, mapLights} from '../sceneHelpers/lightLayout';
import {sampleSteppedGradient} from '../sceneHelpers/steppedGradient';

const LEVEL_WAVE = {periodMs: 6500, cyclesPerRoom: 1.2};
const COLOR_WAVE = {periodMs: 23000, cyclesPerRoom: 0.7};
const PHASE_NOISE_PERIOD_MS = 31000;
const AMPLITUDE_PERIOD_MS = 17000;

/**
 * A brightness wave and a slower color wave travel across the lights. Noise
 * modulates their phase and amplitude, so no two passes are equal.
 */
export const auroraEffect = {
  renderLights(context) {
    const {noise, timeMs, colors} = context;
    const minLevel = scaleByIntensity(context, 0.24, 0.12);
    const maxLevel = scaleByIntensity(context, 0.42, 1);
    const phaseNoise = noise.getSmooth('phase', timeMs / PHASE_NOISE_PERIOD_MS);
    const levelPhase = 0.4 + timeMs / LEVEL_WAVE.periodMs + 0.45 * phaseNoise;
    const colorPhase = timeMs / COLOR_WAVE.periodMs - 0.15 * phaseNoise;

    return mapLights(context, lightIndex => {
      const position = getLightPosition(context, lightIndex);
      const amplitude =
        0.72 +
        0.28 *
          noise.getSmooth(
            'amplitude',
            timeMs / AMPLITUDE_PERIOD_MS - 0.6 * position,
          );
      const levelWave = getCosineWave(
        levelPhase - LEVEL_WAVE.cyclesPerRoom * position,
      );
      const colorWave = getCosineWave(
        colorPhase - COLOR_WAVE.cyclesPerRoom * position,
      );
      return scaleBrightness(
        // The exponent gives the first color the largest share.
        sampleSteppedGradient(colors, colorWave ** 1.5),
        interpolateLinear(minLevel, maxLevel, amplitude * levelWave),
      );
    });
  },

  listEvents: () => [],
};
