export const ANALYSIS_SAMPLE_RATE = 22050;
/** The tracker advances in hops: blocks of samples at the analysis rate. */
export const HOP_SAMPLE_COUNT = 512;
export const HOP_MS = (1000 * HOP_SAMPLE_COUNT) / ANALYSIS_SAMPLE_RATE;

/**
 * Converts a stream at `sampleRate` to hops by linear interpolation. Aliasing
 * is tolerated, because it moves an onset in frequency but not in time.
 * @param {(hop: Float32Array) => void} onHop The array is reused between calls.
 */
export function createResampler(sampleRate, onHop) {
  const step = sampleRate / ANALYSIS_SAMPLE_RATE;
  const hop = new Float32Array(HOP_SAMPLE_COUNT);
  let state = {position: 0, hopIndex: 0, previousSample: 0};

  function addSamples(samples) {
    const {previousSample} = state;
    let {position, hopIndex} = state;
    const sampleCount = samples.length;
    for (; position < sampleCount; position += step) {
      const fraction = position % 1;
      const index = position - fraction;
      const from = index === 0 ? previousSample : samples[index - 1];
      hop[hopIndex] = from + (samples[index] - from) * fraction;
      hopIndex += 1;
      if (hopIndex === HOP_SAMPLE_COUNT) {
        onHop(hop);
        hopIndex = 0;
      }
    }
    state = {
      position: position - sampleCount,
      hopIndex,
      previousSample: samples[sampleCount - 1],
    };
  }

  /** Returns the duration of the input that no hop has covered yet. */
  const getPendingMs = () => (HOP_MS * state.hopIndex) / HOP_SAMPLE_COUNT;

  return {addSamples, getPendingMs};
}
