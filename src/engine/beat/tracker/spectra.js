import {createHighPassFilter} from '../highPassFilter';
import {createBandSpectrum, MIN_MAGNITUDE} from './bandSpectrum';
import {ANALYSIS_SAMPLE_RATE, HOPS_PER_STEP} from './resampler';

export const SEMITONES_PER_OCTAVE = 12;
const transpose = (frequency, semitones) =>
  frequency * 2 ** (semitones / SEMITONES_PER_OCTAVE);

// Seven octaves up from bin 2: 43 Hz to 5.5 kHz. Low semitones share an FFT bin,
// so they merge into one band.
const ONSET_EDGE_BINS = Array.from(
  new Set(
    Array.from({length: 7 * SEMITONES_PER_OCTAVE + 1}, (_, semitone) =>
      Math.round(transpose(2, semitone)),
    ),
  ),
);
// A window of 46 ms resolves attacks.
const ONSET_SPECTRUM = {
  fftSize: 512,
  decimation: 2,
  bands: ONSET_EDGE_BINS.slice(1).map((endBin, band) => ({
    startBin: ONSET_EDGE_BINS[band],
    endBin,
  })),
};

// One more band holds the cymbals, which a crowd masks least. A filter costs far
// less than an FFT of twice the size.
const TREBLE_CUTOFF_HZ = 7000;
const TREBLE_RANGE = {centerHz: 8500, widthHz: 3000};
// The magnitude in the onset spectrum of white noise with an RMS of 1.
const TREBLE_GAIN = 14;
export const BAND_COUNT = ONSET_SPECTRUM.bands.length + 1;

// A window of 186 ms resolves the notes of the bass and the chords.
const PITCH_FFT_SIZE = 1024;
const PITCH_DECIMATION = 4;
const PITCH_BIN_HZ = ANALYSIS_SAMPLE_RATE / PITCH_DECIMATION / PITCH_FFT_SIZE;
const LOWEST_PITCH_HZ = 55;
export const PITCH_COUNT = 5 * SEMITONES_PER_OCTAVE;

function getPitchBand(semitone) {
  const centerBin = transpose(LOWEST_PITCH_HZ, semitone) / PITCH_BIN_HZ;
  const nearestBin = Math.round(centerBin);
  return {
    startBin: Math.min(nearestBin, Math.ceil(transpose(centerBin, -0.5))),
    endBin: Math.max(nearestBin + 1, Math.ceil(transpose(centerBin, 0.5))),
  };
}

const PITCH_SPECTRUM = {
  fftSize: PITCH_FFT_SIZE,
  decimation: PITCH_DECIMATION,
  bands: Array.from({length: PITCH_COUNT}, (_, index) => getPitchBand(index)),
};

/** Returns the `centerHz` and `widthHz` of each band of a spectrum. */
function listBandRanges({fftSize, decimation, bands}) {
  const binHz = ANALYSIS_SAMPLE_RATE / decimation / fftSize;
  return bands.map(({startBin, endBin}) => ({
    centerHz: (binHz * (startBin + endBin - 1)) / 2,
    widthHz: binHz * (endBin - startBin),
  }));
}

export const BAND_RANGES = [...listBandRanges(ONSET_SPECTRUM), TREBLE_RANGE];
export const PITCH_RANGES = listBandRanges(PITCH_SPECTRUM);

export function createSpectra(pitchIntervalHops = HOPS_PER_STEP) {
  const onsetSpectrum = createBandSpectrum(ONSET_SPECTRUM);
  const pitchSpectrum = createBandSpectrum(PITCH_SPECTRUM);
  const trebleFilter = createHighPassFilter(
    ANALYSIS_SAMPLE_RATE,
    TREBLE_CUTOFF_HZ,
  );
  let hopIndex = 0;

  /**
   * Call once per hop. Returns the magnitudes of the onset `bands` and, every
   * `pitchIntervalHops`, of the semitone `pitches` (otherwise null).
   */
  function measureSpectra(hop) {
    onsetSpectrum.addHop(hop);
    pitchSpectrum.addHop(hop);
    const treble = TREBLE_GAIN * trebleFilter.measureRms(hop) + MIN_MAGNITUDE;
    const hasPitches = hopIndex % pitchIntervalHops === 0;
    hopIndex += 1;
    return {
      bands: onsetSpectrum.measureBands().concat(treble),
      pitches: hasPitches ? pitchSpectrum.measureBands() : null,
    };
  }

  return {measureSpectra};
}
