import {SOUND_SAMPLE_RATE} from '../../../src/constants/soundscapes';
import {convertToSampleCount, convertToSeconds} from './signal';

const WARM_UP_SECONDS = 0.5;

const convertToIntegratorGain = cutoffHz =>
  Math.tan((Math.PI * cutoffHz) / SOUND_SAMPLE_RATE);

/** Returns `sampleIndex => gain` for a constant or time-varying cutoff. */
function createIntegratorGain(cutoffHz) {
  if (typeof cutoffHz === 'function') {
    return sampleIndex =>
      convertToIntegratorGain(cutoffHz(convertToSeconds(sampleIndex)));
  }
  const gain = convertToIntegratorGain(cutoffHz);
  return () => gain;
}

/**
 * Second-order state-variable filter with trapezoidal integration, which is
 * stable under cutoff modulation. It first runs over the end of `signal`, so
 * its state is continuous across the loop point.
 * @param {number|((timeSeconds: number) => number)} cutoffHz
 * @param {{low?: number, band?: number, high?: number}} outputGains
 */
export function applyFilter(
  signal,
  cutoffHz,
  quality,
  {low = 0, band = 0, high = 0},
) {
  const getGain = createIntegratorGain(cutoffHz);
  const {length} = signal;
  const output = new Float32Array(length);
  const damping = 1 / quality;
  let bandState = 0;
  let lowState = 0;
  for (
    let step = -Math.min(length, convertToSampleCount(WARM_UP_SECONDS));
    step < length;
    step++
  ) {
    const index = (step + length) % length;
    const gain = getGain(index);
    const highPass =
      (signal[index] - (damping + gain) * bandState - lowState) /
      (1 + gain * (damping + gain));
    const bandPass = gain * highPass + bandState;
    const lowPass = gain * bandPass + lowState;
    bandState = gain * highPass + bandPass;
    lowState = gain * bandPass + lowPass;
    output[index] = low * lowPass + band * damping * bandPass + high * highPass;
  }
  return output;
}

export const applyLowPass = (signal, cutoffHz, quality = Math.SQRT1_2) =>
  applyFilter(signal, cutoffHz, quality, {low: 1});

export const applyBandPass = (signal, centerHz, quality = Math.SQRT1_2) =>
  applyFilter(signal, centerHz, quality, {band: 1});

export const applyHighPass = (signal, cutoffHz, quality = Math.SQRT1_2) =>
  applyFilter(signal, cutoffHz, quality, {high: 1});
