const ANALYSIS_SAMPLE_RATE = 11025;
/** The tracker advances in hops: blocks of samples at the analysis rate. */
export const HOP_SAMPLE_COUNT = 256;
export const HOP_MS = (1000 * HOP_SAMPLE_COUNT) / ANALYSIS_SAMPLE_RATE;

/**
 * Converts a stream at `sampleRate` to hops with a box filter: an output sample
 * is the mean of the input that it covers. Cymbals above the Nyquist frequency
 * alias into the top bands, so their onsets still count.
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
