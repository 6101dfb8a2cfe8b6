import {applyLowPass} from '../dsp/filter';
import {createRandomCurve} from '../dsp/randomSignals';
import {createRainfall} from '../layers/rainfall';

/** Light, steady rain with attenuated treble. */
export function synthesizeRain(context) {
  const getDensity = createRandomCurve(context, 0.5, 0.8, 1);
  return applyLowPass(
    createRainfall(context, {dropsPerSecond: 40, getDensity}),
    6000,
    0.55,
  );
}
