export const ANALYSIS_SAMPLE_RATE = 22050;
/** The tracker advances in hops: blocks of samples at the analysis rate. */
export const HOP_SAMPLE_COUNT = 512;
export const HOP_MS = (1000 * HOP_SAMPLE_COUNT) / ANALYSIS_SAMPLE_RATE;
/** Its costly stages advance in steps of several hops. */
export const HOPS_PER_STEP = 4;
export const STEP_MS = HOPS_PER_STEP * HOP_MS;

/**
 * Converts a stream at `sampleRate` to hops with a box filter: an output sample
 * is the mean of the input that it covers.
 * @param {(hop: Float32Array) => void} onHop The array is reused between calls.
 */
export function createResampler(sampleRate, onHop) {
  const boxWidth = sampleRate / ANALYSIS_SAMPLE_RATE;
  const hop = new Float32Array(HOP_SAMPLE_COUNT);
  let state = {outputIndex: 0, sum: 0, filledWidth: 0};

  function addSamples(samples) {
    let {outputIndex, sum, filledWidth} = state;
    const sampleCount = samples.length;
    for (let index = 0; index < sampleCount; index++) {
      sum += samples[index];
      filledWidth += 1;
      while (filledWidth >= boxWidth) {
        // The part of this sample that lies beyond the box starts the next one.
        filledWidth -= boxWidth;
        const excess = filledWidth * samples[index];
        hop[outputIndex] = (sum - excess) / boxWidth;
        sum = excess;
        outputIndex = (outputIndex + 1) % HOP_SAMPLE_COUNT;
        if (outputIndex === 0) {
          onHop(hop);
        }
      }
    }
    state = {outputIndex, sum, filledWidth};
  }

  /** Returns the duration of the input that no hop has covered yet. */
  const getPendingMs = () => (HOP_MS * state.outputIndex) / HOP_SAMPLE_COUNT;

  return {addSamples, getPendingMs};
}
