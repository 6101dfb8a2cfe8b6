import {convertToAmplitude} from '../../src/engine/beat/decibels';
import {
  BAND_COUNT,
  createBandSpectrum,
} from '../../src/engine/beat/tracker/bandSpectrum';
import {
  createOnsetFeatures,
  FEATURE_COUNT,
} from '../../src/engine/beat/tracker/onsetFeatures';
import {createResampler} from '../../src/engine/beat/tracker/resampler';
import {interpolateLinear} from '../../src/utils/math';
import {createLabels} from './labels';

const EQUALIZER_SEGMENT_COUNT = 6;
const MAX_EQUALIZER_GAIN_DB = 10;
// About 21 s.
const EXCERPT_HOP_COUNT = 900;

/** Returns a gain for each band, from a random piecewise linear curve. */
function createEqualizer(random) {
  const gainsDb = Array.from(
    {length: EQUALIZER_SEGMENT_COUNT + 1},
    () => MAX_EQUALIZER_GAIN_DB * (2 * random() - 1),
  );
  return Array.from({length: BAND_COUNT}, (_, band) => {
    const position = (EQUALIZER_SEGMENT_COUNT * band) / BAND_COUNT;
    const index = Math.floor(position);
    return convertToAmplitude(
      interpolateLinear(gainsDb[index], gainsDb[index + 1], position - index),
    );
  });
}

/** Analyzes a track as if played at `speed`, through a random equalizer. */
export function createExample(
  {samples, sampleRate, beatTimesSeconds},
  speed,
  random,
) {
  const bandGains = createEqualizer(random);
  const {measureBands} = createBandSpectrum();
  const {extractFeatures} = createOnsetFeatures();
  const featureValues = [];
  const resampler = createResampler(sampleRate * speed, hop => {
    const magnitudes = measureBands(hop).map(
      (magnitude, band) => magnitude * bandGains[band],
    );
    featureValues.push(...extractFeatures(magnitudes));
  });
  resampler.addSamples(samples);
  return {
    // One flat array per example keeps a whole data set in a few hundred MB.
    featureValues: new Float32Array(featureValues),
    beatTimesSeconds: beatTimesSeconds.map(seconds => seconds / speed),
  };
}

/** Returns the `features` and `labels` of each hop in a random excerpt. */
export function sampleExcerpt(examples, random) {
  const {featureValues, beatTimesSeconds} =
    examples[Math.floor(random() * examples.length)];
  const hopCount = featureValues.length / FEATURE_COUNT;
  const startHop = Math.floor(
    random() * Math.max(0, hopCount - EXCERPT_HOP_COUNT),
  );
  const endHop = Math.min(hopCount, startHop + EXCERPT_HOP_COUNT);
  const features = [];
  for (let hop = startHop; hop < endHop; hop++) {
    const startIndex = hop * FEATURE_COUNT;
    features.push(
      Array.from(
        featureValues.subarray(startIndex, startIndex + FEATURE_COUNT),
      ),
    );
  }
  return {
    features,
    labels: createLabels(beatTimesSeconds, endHop).slice(startHop),
  };
}
