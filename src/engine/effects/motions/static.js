import {SPEED} from '../../../constants/limits';
import {scaleBrightness} from '../../../utils/palette';
import {getBeatEnvelope} from '../sceneHelpers/beatEnvelope';
import {getCosineWave, scaleByIntensity} from '../sceneHelpers/curves';
import {getLightPosition, mapLights} from '../sceneHelpers/lightLayout';

const BEAT_DEPTH = 0.35;
const SWELL_PERIOD_MS = 40000;
const MAX_SWELL_DEPTH = 0.4;

// 0 up to the default speed, MAX_SWELL_DEPTH at the highest.
const getSwellDepth = speed =>
  (MAX_SWELL_DEPTH * Math.max(0, speed - SPEED.default)) /
  (SPEED.max - SPEED.default);

/**
 * Each light holds one palette color; intensity sets the brightness. A speed
 * above the default adds a slow swell.
 */
export const staticMotion = {
  renderLights(context) {
    const {colors, timeMs, speed} = context;
    const level = scaleByIntensity(context, 0.2, 1);
    const depth = context.beat ? BEAT_DEPTH : 0;
    return mapLights(context, lightIndex => {
      const phase =
        timeMs / SWELL_PERIOD_MS + getLightPosition(context, lightIndex);
      const swellScale = 1 - getSwellDepth(speed) * getCosineWave(phase);
      const beatScale =
        1 - depth + depth * getBeatEnvelope(context, lightIndex);
      return scaleBrightness(
        colors[lightIndex % colors.length],
        level * swellScale * beatScale,
      );
    });
  },

  listEvents: () => [],
};
