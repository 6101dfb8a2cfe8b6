import {scaleBrightness} from '../palette';
import {getBeatEnvelope} from '../sceneHelpers/beatEnvelope';
import {scaleByIntensity} from '../sceneHelpers/curves';
import {mapLights} from '../sceneHelpers/lightLayout';

const BEAT_DEPTH = 0.35;

/** Each light holds one palette color; intensity sets the brightness. */
export const staticMotion = {
  renderLights(context) {
    const {colors} = context;
    const level = scaleByIntensity(context, 0.2, 1);
    const depth = context.beat ? BEAT_DEPTH : 0;
    return mapLights(context, lightIndex =>
      scaleBrightness(
        colors[lightIndex % colors.length],
        level * (1 - depth + depth * getBeatEnvelope(context, lightIndex)),
      ),
    );
  },

  listEvents: () => [],
};
