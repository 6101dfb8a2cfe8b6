import {getSwellEnvelope} from '../../../src/engine/effects/sceneHelpers/curves';
import {createRandomCurve, getUniform} from '../dsp/randomSignals';
import {createAirflow} from '../layers/airflow';

/** One gust of wind that rises and falls in pitch. */
export function synthesizeGust(context) {
  const durationMs = context.durationSeconds * 1000;
  const attackMs = durationMs * getUniform(context, 0.45, 0.6);
  const getTurbulence = createRandomCurve(context, 4, 0.85, 1);
  return createAirflow(context, {
    getVelocity: timeSeconds =>
      getTurbulence(timeSeconds) *
      getSwellEnvelope(timeSeconds * 1000, attackMs, durationMs - attackMs),
    toneRms: 1.1,
  });
}
