import {createRandomCurve} from '../dsp/randomSignals';
import {mixLayers} from '../dsp/signal';
import {createAirflow} from '../layers/airflow';
import {createRumble} from '../layers/noiseBand';
import {createRainfall} from '../layers/rainfall';

/** Heavy rain whose density follows the wind. */
export function synthesizeStorm(context) {
  const getVelocity = createRandomCurve(context, 0.6, 0.5, 1);
  return mixLayers([
    [
      createRainfall(context, {dropsPerSecond: 130, getDensity: getVelocity}),
      1,
    ],
    [createAirflow(context, {getVelocity, toneRms: 0.5}), 0.45],
    [createRumble(context, {cutoffHz: 150}), 0.35],
  ]);
}
