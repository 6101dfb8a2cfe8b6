/** Second-order Butterworth high-pass (transposed direct form II biquad). */
export function createHighPassFilter(sampleRate, cutoffHz) {
  const angle = (2 * Math.PI * cutoffHz) / sampleRate;
  const alpha = Math.sin(angle) / Math.SQRT2;
  const b0 = (1 + Math.cos(angle)) / 2 / (1 + alpha);
  const b1 = -2 * b0;
  const b2 = b0;
  const a1 = (-2 * Math.cos(angle)) / (1 + alpha);
  const a2 = (1 - alpha) / (1 + alpha);
  let delayLine = [0, 0];

  /** Filters the next consecutive `samples` and returns the output's RMS. */
  function measureRms(samples) {
    let [delay1, delay2] = delayLine;
    let squareSum = 0;
    const sampleCount = samples.length;
    for (let index = 0; index < sampleCount; index++) {
      const input = samples[index];
      const output = b0 * input + delay1;
      delay1 = b1 * input - a1 * output + delay2;
      delay2 = b2 * input - a2 * output;
      squareSum += output * output;
    }
    delayLine = [delay1, delay2];
    return Math.sqrt(squareSum / Math.max(1, sampleCount));
  }

  return {measureRms};
}
