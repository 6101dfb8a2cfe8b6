import {createHighPassFilter} from './highPassFilter';

const CUTOFF_HZ = 300;
// Full scale is 1, so a larger sample than this is corrupt, not loud.
const MAX_AMPLITUDE = 16;

const isValidAmplitude = value => Math.abs(value) <= MAX_AMPLITUDE;

/** Measures each frame's RMS after a high-pass filter that removes rumble. */
export function createFrameMeter(sampleRate) {
  let filter = createHighPassFilter(sampleRate, CUTOFF_HZ);

  /**
   * Returns `{rms, samples}`. If the RMS is NaN or out of range, so are some
   * samples. They become 0, since they would stay in every running average.
   */
  function measureFrame(samples) {
    const rms = filter.measureRms(samples);
    if (isValidAmplitude(rms)) {
      return {rms, samples};
    }
    filter = createHighPassFilter(sampleRate, CUTOFF_HZ);
    const validSamples = samples.map(sample =>
      isValidAmplitude(sample) ? sample : 0,
    );
    return {rms: filter.measureRms(validSamples), samples: validSamples};
  }

  return {measureFrame};
}
