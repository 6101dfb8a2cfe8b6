/** Second-order Butterworth high-pass: a second difference, then two poles. */
export function createHighPassFilter(sampleRate, cutoffHz) {
  const angle = (2 * Math.PI * cutoffHz) / sampleRate;
  const alpha = Math.sin(angle) / Math.SQRT2;
  const gain = (1 + Math.cos(angle)) / 2 / (1 + alpha);
  const a1 = (-2 * Math.cos(angle)) / (1 + alpha);
  const a2 = (1 - alpha) / (1 + alpha);
  // A name's digit is its delay in samples.
  let state = {input1: 0, slope1: 0, output1: 0, output2: 0};

  /** Filters the next consecutive `samples` and returns the output's RMS. */
  function measureRms(samples) {
    let {input1, slope1, output1, output2} = state;
    let squareSum = 0;
    const sampleCount = samples.length;
    for (let index = 0; index < sampleCount; index++) {
      const input = samples[index];
      const slope = input - input1;
      const output = slope - slope1 - a1 * output1 - a2 * output2;
      input1 = input;
      slope1 = slope;
      output2 = output1;
      output1 = output;
      squareSum += output * output;
    }
    state = {input1, slope1, output1, output2};
    return gain * Math.sqrt(squareSum / Math.max(1, sampleCount));
  }

  return {measureRms};
}
