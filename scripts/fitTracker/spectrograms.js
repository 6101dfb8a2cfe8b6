// A spectrogram is one flat array of frames. A frame holds the powers of the
// onset bands, then those of the pitches.
import {MIN_MAGNITUDE} from '../../src/engine/beat/tracker/bandSpectrum';
import {
  HOP_MS,
  HOP_SAMPLE_COUNT,
  HOPS_PER_STEP,
} from '../../src/engine/beat/tracker/resampler';
import {
  BAND_COUNT,
  BAND_RANGES,
  createSpectra,
  PITCH_RANGES,
} from '../../src/engine/beat/tracker/spectra';

export const FREQUENCIES_HZ = [...BAND_RANGES, ...PITCH_RANGES].map(
  range => range.centerHz,
);
export const FRAME_LENGTH = FREQUENCIES_HZ.length;
export const HOP_SECONDS = HOP_MS / 1000;
// A recording has more frames than hops, so that it can be read at any speed.
const FRAMES_PER_HOP = 2;
export const RECORDED_FRAME_SECONDS = HOP_SECONDS / FRAMES_PER_HOP;

export const countFrames = spectrogram => spectrogram.length / FRAME_LENGTH;

/** Returns the spectrogram of a recording. Its first frame ends after one hop. */
export function analyzeSamples(samples) {
  const stride = HOP_SAMPLE_COUNT / FRAMES_PER_HOP;
  const frameCount = Math.floor(samples.length / stride) - FRAMES_PER_HOP + 1;
  const analyzers = Array.from({length: FRAMES_PER_HOP}, () =>
    createSpectra(1),
  );
  const magnitudes = new Float32Array(frameCount * FRAME_LENGTH);
  for (let frame = 0; frame < frameCount; frame++) {
    const {bands, pitches} = analyzers[frame % FRAMES_PER_HOP].measureSpectra(
      samples.subarray(frame * stride, frame * stride + HOP_SAMPLE_COUNT),
    );
    magnitudes.set(bands.concat(pitches), frame * FRAME_LENGTH);
  }
  return magnitudes.map(magnitude => magnitude * magnitude);
}

/** Converts a spectrogram of one frame per hop to what `measureSpectra` returns. */
export function listHopSpectra(spectrogram) {
  function listMagnitudes(hop, startIndex, endIndex) {
    const magnitudes = [];
    for (let index = startIndex; index < endIndex; index++) {
      const power = spectrogram[hop * FRAME_LENGTH + index];
      magnitudes.push(Math.sqrt(power) + MIN_MAGNITUDE);
    }
    return magnitudes;
  }

  return Array.from({length: countFrames(spectrogram)}, (_, hop) => ({
    bands: listMagnitudes(hop, 0, BAND_COUNT),
    pitches:
      hop % HOPS_PER_STEP === 0
        ? listMagnitudes(hop, BAND_COUNT, FRAME_LENGTH)
        : null,
  }));
}

/** Returns a value proportional to the mean power of the sound, and above 0. */
export function measurePower(spectrogram) {
  let sum = MIN_MAGNITUDE ** 2;
  for (let start = 0; start < spectrogram.length; start += FRAME_LENGTH) {
    for (let band = 0; band < BAND_COUNT; band++) {
      sum += BAND_RANGES[band].widthHz * spectrogram[start + band];
    }
  }
  return sum / countFrames(spectrogram);
}

/** Returns `spectrogram` with its powers multiplied by `getGain(frequencyHz)`. */
export function filterSpectrogram(spectrogram, getGain) {
  const gains = FREQUENCIES_HZ.map(getGain);
  const outputs = new Float32Array(spectrogram.length);
  for (let start = 0; start < outputs.length; start += FRAME_LENGTH) {
    for (let index = 0; index < FRAME_LENGTH; index++) {
      outputs[start + index] = gains[index] * spectrogram[start + index];
    }
  }
  return outputs;
}
