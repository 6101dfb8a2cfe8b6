import {applyLowPass} from './filter';
import {getUniform} from './randomSignals';
import {addSignal, mixLayers} from './signal';

const TAP_COUNT = 700;
const PRE_DELAY_SECONDS = 0.012;
const END_GAIN = 0.001;

/**
 * Sparse convolution reverb: random taps that fall by 60 dB over
 * `decaySeconds`. The tail wraps, so a one-shot must end in silence.
 * @param {{decaySeconds: number, wetRms: number, cutoffHz: number}} options
 *   `wetRms` is relative to the dry signal.
 */
export function applyReverb(context, signal, {decaySeconds, wetRms, cutoffHz}) {
  const wetSignal = new Float32Array(signal.length);
  for (let tapIndex = 0; tapIndex < TAP_COUNT; tapIndex++) {
    const fraction = (tapIndex + context.random()) / TAP_COUNT;
    addSignal(wetSignal, signal, {
      offsetSeconds: PRE_DELAY_SECONDS + fraction * decaySeconds,
      gain: getUniform(context, -1, 1) * END_GAIN ** fraction,
    });
  }
  return mixLayers([
    [signal, 1],
    [applyLowPass(wetSignal, cutoffHz), wetRms],
  ]);
}
