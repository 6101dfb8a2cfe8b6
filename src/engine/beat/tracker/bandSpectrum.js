import FFT from 'fft.js';
import {HOP_SAMPLE_COUNT} from './resampler';

const FFT_SIZE = 2 * HOP_SAMPLE_COUNT;
// Seven octaves up from bin 2: 43 Hz to 5.5 kHz.
const FIRST_BIN = 2;
const SEMITONE_COUNT = 84;
// Keeps logarithms finite in digital silence.
const MIN_MAGNITUDE = 1e-6;

// Low semitones share an FFT bin, so they merge into one band.
const BAND_EDGE_BINS = Array.from(
  new Set(
    Array.from({length: SEMITONE_COUNT + 1}, (_, semitone) =>
      Math.round(FIRST_BIN * 2 ** (semitone / 12)),
    ),
  ),
);
export const BAND_COUNT = BAND_EDGE_BINS.length - 1;

const HANN_WINDOW = Float64Array.from(
  {length: FFT_SIZE},
  (_, index) => Math.sin((Math.PI * index) / FFT_SIZE) ** 2,
);

function getMeanMagnitude(spectrum, startBin, endBin) {
  let sum = 0;
  for (let bin = startBin; bin < endBin; bin++) {
    const real = spectrum[2 * bin];
    const imaginary = spectrum[2 * bin + 1];
    sum += Math.sqrt(real * real + imaginary * imaginary);
  }
  return sum / (endBin - startBin) + MIN_MAGNITUDE;
}

/** Short-time Fourier transform of the last two hops, in semitone bands. */
export function createBandSpectrum() {
  const fft = new FFT(FFT_SIZE);
  const samples = new Float64Array(FFT_SIZE);
  const windowedSamples = new Float64Array(FFT_SIZE);
  const spectrum = new Float64Array(2 * FFT_SIZE);

  function measureBands(hop) {
    samples.copyWithin(0, HOP_SAMPLE_COUNT);
    samples.set(hop, HOP_SAMPLE_COUNT);
    for (let index = 0; index < FFT_SIZE; index++) {
      windowedSamples[index] = samples[index] * HANN_WINDOW[index];
    }
    fft.realTransform(spectrum, windowedSamples);
    return BAND_EDGE_BINS.slice(1).map((endBin, band) =>
      getMeanMagnitude(spectrum, BAND_EDGE_BINS[band], endBin),
    );
  }

  return {measureBands};
}
