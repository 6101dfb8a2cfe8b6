import FFT from 'fft.js';
import {HOP_SAMPLE_COUNT} from './resampler';

/** Keeps logarithms finite in digital silence. */
export const MIN_MAGNITUDE = 1e-6;

function getMeanMagnitude(spectrum, {startBin, endBin}) {
  let sum = 0;
  for (let bin = startBin; bin < endBin; bin++) {
    const real = spectrum[2 * bin];
    const imaginary = spectrum[2 * bin + 1];
    sum += Math.sqrt(real * real + imaginary * imaginary);
  }
  return sum / (endBin - startBin) + MIN_MAGNITUDE;
}

/**
 * Short-time Fourier transform of the last `fftSize` samples after decimation.
 * @param {number} options.decimation Samples of a hop that are averaged into one.
 * @param {{startBin: number, endBin: number}[]} options.bands
 */
export function createBandSpectrum({fftSize, decimation, bands}) {
  const fft = new FFT(fftSize);
  const hannWindow = Float64Array.from(
    {length: fftSize},
    (_, index) => Math.sin((Math.PI * index) / fftSize) ** 2,
  );
  const samples = new Float64Array(fftSize);
  const windowedSamples = new Float64Array(fftSize);
  const spectrum = new Float64Array(2 * fftSize);

  function addHop(hop) {
    const addedCount = HOP_SAMPLE_COUNT / decimation;
    samples.copyWithin(0, addedCount);
    let hopIndex = 0;
    for (let index = fftSize - addedCount; index < fftSize; index++) {
      let sum = 0;
      for (const end = hopIndex + decimation; hopIndex < end; hopIndex++) {
        sum += hop[hopIndex];
      }
      samples[index] = sum / decimation;
    }
  }

  /** Returns the mean magnitude of each band. */
  function measureBands() {
    for (let index = 0; index < fftSize; index++) {
      windowedSamples[index] = samples[index] * hannWindow[index];
    }
    fft.realTransform(spectrum, windowedSamples);
    return bands.map(band => getMeanMagnitude(spectrum, band));
  }

  return {addHop, measureBands};
}
