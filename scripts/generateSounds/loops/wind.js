import {createRandomCurve} from '../dsp/randomSignals';
import {mixLayers} from '../dsp/signal';
import {createAirflow} from '../layers/airflow';
import {createNoiseBand, createRumble} from '../layers/noiseBand';

/** Soft wind, with foliage noise in the gusts. */
export function synthesizeWind(context) {
  const getGust = createRandomCurve(context, 0.45, 0.35, 0.95);
  const getTurbulence = createRandomCurve(context, 2.5, -0.05, 0.05);
  const getFlutter = createRandomCurve(context, 16, 0.6, 1);
  const getVelocity = timeSeconds =>
    getGust(timeSeconds) + getTurbulence(timeSeconds);
  const foliage = createNoiseBand(context, {
    centerHz: 3200,
    getGain: timeSeconds =>
      getVelocity(timeSeconds) ** 3 * getFlutter(timeSeconds),
  });
  return mixLayers([
    [createAirflow(context, {getVelocity, toneRms: 0.4}), 1],
    [foliage, 0.14],
    [createRumble(context, {cutoffHz: 180}), 0.3],
  ]);
}
