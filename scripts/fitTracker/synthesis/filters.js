// Every array of samples here is at the tracker's analysis rate.
import {ANALYSIS_SAMPLE_RATE} from '../../../src/engine/beat/tracker/resampler';
import {addScaled} from '../vectorSums';

export const countSamples = seconds =>
  Math.round(seconds * ANALYSIS_SAMPLE_RATE);

export function measureRms(samples) {
  let squareSum = 0;
  for (let index = 0; index < samples.length; index++) {
    squareSum += samples[index] * samples[index];
  }
  return Math.sqrt(squareSum / samples.length);
}

/** Adds `samples` to `target`, scaled to `rms`. Silence adds nothing. */
export function mixAtRms(target, samples, rms) {
  const sourceRms = measureRms(samples);
  addScaled(target, samples, sourceRms > 0 ? rms / sourceRms : 0);
}

/** Second-order Butterworth filter. `sign` is 1 for low-pass, -1 for high-pass. */
function applyBiquad(samples, cutoffHz, sign) {
  const angle = (2 * Math.PI * cutoffHz) / ANALYSIS_SAMPLE_RATE;
  const alpha = Math.sin(angle) / Math.SQRT2;
  const b0 = (1 - sign * Math.cos(angle)) / 2 / (1 + alpha);
  const a1 = (-2 * Math.cos(angle)) / (1 + alpha);
  const a2 = (1 - alpha) / (1 + alpha);
  const outputs = new Float32Array(samples.length);
  let delay1 = 0;
  let delay2 = 0;
  for (let index = 0; index < samples.length; index++) {
    const input = b0 * samples[index];
    outputs[index] = input + delay1;
    delay1 = 2 * sign * input - a1 * outputs[index] + delay2;
    delay2 = input - a2 * outputs[index];
  }
  return outputs;
}

export const applyLowPass = (samples, cutoffHz) =>
  applyBiquad(samples, cutoffHz, 1);

export const applyHighPass = (samples, cutoffHz) =>
  applyBiquad(samples, cutoffHz, -1);
