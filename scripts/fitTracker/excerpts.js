import {convertToAmplitude} from '../../src/engine/beat/decibels';
import {
  createOnsetFeatures,
  FEATURE_COUNT,
} from '../../src/engine/beat/tracker/onsetFeatures';
import {HOPS_PER_STEP} from '../../src/engine/beat/tracker/resampler';
import {BAND_COUNT} from '../../src/engine/beat/tracker/spectra';
import {interpolateLinear} from '../../src/utils/math';
import {countSteps, getHopSpectra} from './examples';
import {createLabels} from './labels';

// About 19 s.
const EXCERPT_STEP_COUNT = 200;
const EQUALIZER_SEGMENT_COUNT = 6;
const MAX_EQUALIZER_GAIN_DB = 14;
const MAX_SHIFT_BANDS = 3;
// The bass and the last band, which is not from the FFT, are not shifted.
const SHIFTED_BANDS = {first: 9, last: BAND_COUNT - 2};
const FEATURE_DROPOUT_PROBABILITY = 0.15;

/** Returns a gain for each band, from a random piecewise linear curve. */
function drawEqualizer(sampler) {
  const gainsDb = Array.from(
    {length: EQUALIZER_SEGMENT_COUNT + 1},
    () => MAX_EQUALIZER_GAIN_DB * sampler.drawNoise(),
  );
  return Array.from({length: BAND_COUNT}, (_, band) => {
    const position = (EQUALIZER_SEGMENT_COUNT * band) / BAND_COUNT;
    const index = Math.floor(position);
    return convertToAmplitude(
      interpolateLinear(gainsDb[index], gainsDb[index + 1], position - index),
    );
  });
}

/** Returns the band that each band reads, for a random shift in frequency. */
function drawSourceBands(sampler) {
  const {first, last} = SHIFTED_BANDS;
  const shift = sampler.drawIndex(2 * MAX_SHIFT_BANDS + 1) - MAX_SHIFT_BANDS;
  return Array.from({length: BAND_COUNT}, (_, band) =>
    band >= first && band <= last ? Math.min(last, band + shift) : band,
  );
}

/** Returns the `features` and `labels` of each hop in a random excerpt. */
export function drawExcerpt(example, sampler) {
  const stepCount = Math.min(EXCERPT_STEP_COUNT, countSteps(example));
  const startHop =
    HOPS_PER_STEP * sampler.drawIndex(countSteps(example) - stepCount + 1);
  const endHop = startHop + HOPS_PER_STEP * stepCount;
  const gains = drawEqualizer(sampler);
  const sourceBands = drawSourceBands(sampler);
  const isDropped = Array.from({length: FEATURE_COUNT}, () =>
    sampler.drawBoolean(FEATURE_DROPOUT_PROBABILITY),
  );
  const {extractFeatures} = createOnsetFeatures();

  function getHopFeatures(hopIndex) {
    const {bands, pitches} = getHopSpectra(example.spectra, hopIndex);
    return extractFeatures({
      bands: gains.map((gain, band) => gain * bands[sourceBands[band]]),
      pitches: pitches && Array.from(pitches),
    }).map((value, index) => (isDropped[index] ? 0 : value));
  }

  const labels = createLabels(example, endHop).slice(startHop);
  return {
    features: labels.map((_, hop) => getHopFeatures(startHop + hop)),
    labels,
  };
}
