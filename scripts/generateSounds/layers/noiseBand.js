import {applyBandPass, applyLowPass} from '../dsp/filter';
import {createNoise} from '../dsp/randomSignals';
import {applyEnvelope} from '../dsp/signal';

/** Fourth-order band-passed noise. `centerHz` is a number or a function of time. */
export function createNoiseBand(
  context,
  {centerHz, quality = 0.5, getGain = () => 1},
) {
  const firstStage = applyBandPass(createNoise(context), centerHz, quality);
  return applyEnvelope(applyBandPass(firstStage, centerHz, quality), getGain);
}

/** Low-passed noise. `cutoffHz` is a number or a function of time. */
export const createRumble = (context, {cutoffHz, getGain = () => 1}) =>
  applyEnvelope(applyLowPass(createNoise(context), cutoffHz), getGain);
