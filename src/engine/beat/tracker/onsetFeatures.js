import {getMean} from '../../../utils/statistics';
import {createPitchFeatures, PITCH_FEATURE_COUNT} from './pitchFeatures';
import {createRunningMean, createStandardizer} from './runningStatistics';
import {BAND_COUNT} from './spectra';

const TREBLE_BAND = BAND_COUNT - 1;
// A channel covers the bands from one edge up to the next.
const CHANNEL_EDGES = [
  0,
  3,
  6,
  12,
  20,
  28,
  37,
  46,
  55,
  TREBLE_BAND,
  BAND_COUNT,
];
const NOVELTY_CHANNEL_EDGES = [0, 5, 14, 30, 46, TREBLE_BAND, BAND_COUNT];
const NOVELTY_TIME_CONSTANT_HOPS = 16;
// A floor that follows the signal makes every feature independent of its gain.
const FLOOR_TO_MEAN_RATIO = 0.3;
// Brings the levels to about the range of the z-scores.
const LEVEL_SCALE = 2;

export const CHANNEL_COUNT = CHANNEL_EDGES.length - 1;
/** The flux, the novelty and the pitch features come before the levels. */
export const FIRST_LEVEL_INDEX =
  CHANNEL_COUNT + NOVELTY_CHANNEL_EDGES.length - 1 + PITCH_FEATURE_COUNT;
/** The last feature is 1, whose weights are the network's biases. */
export const FEATURE_COUNT = FIRST_LEVEL_INDEX + CHANNEL_COUNT + 1;

const mapChannels = (edges, measureChannel) =>
  edges.slice(1).map((endBand, index) => measureChannel(edges[index], endBand));

/** Returns each channel's mean rise in log magnitude above `references`. */
const measureRises = (edges, magnitudes, references, floor) =>
  mapChannels(edges, (startBand, endBand) => {
    let sum = 0;
    for (let band = startBand; band < endBand; band++) {
      if (magnitudes[band] > references[band]) {
        sum += Math.log(
          (magnitudes[band] + floor) / (references[band] + floor),
        );
      }
    }
    return sum / (endBand - startBand);
  });

/** Returns each channel's log level relative to `references`. */
const measureLevels = (edges, magnitudes, references, floor) =>
  mapChannels(edges, (startBand, endBand) => {
    let sum = 0;
    let referenceSum = 0;
    for (let band = startBand; band < endBand; band++) {
      sum += magnitudes[band] + floor;
      referenceSum += references[band] + floor;
    }
    return LEVEL_SCALE * Math.log(sum / referenceSum);
  });

/**
 * Compares a hop's band magnitudes with three time scales: the previous hop
 * (spectral flux, for attacks), the last 0.4 s (novelty, for note changes) and
 * the last 3 s (level, for accents). Adds the step's pitch features.
 */
export function createOnsetFeatures() {
  const updateLongMeans = createRunningMean();
  const updateShortMeans = createRunningMean(NOVELTY_TIME_CONSTANT_HOPS);
  const standardizeValues = createStandardizer();
  const measurePitchChanges = createPitchFeatures();
  let previousMagnitudes = null;
  let pitchChanges = null;

  function extractFeatures({bands: magnitudes, pitches}) {
    if (pitches) {
      pitchChanges = measurePitchChanges(pitches);
    }
    const previous = previousMagnitudes ?? magnitudes;
    previousMagnitudes = magnitudes;
    const shortMeans = updateShortMeans(previous);
    const longMeans = updateLongMeans(magnitudes);
    const floor = FLOOR_TO_MEAN_RATIO * getMean(longMeans);

    const flux = measureRises(CHANNEL_EDGES, magnitudes, previous, floor);
    const novelty = measureRises(
      NOVELTY_CHANNEL_EDGES,
      magnitudes,
      shortMeans,
      floor,
    );
    const levels = measureLevels(CHANNEL_EDGES, magnitudes, longMeans, floor);
    return standardizeValues(flux.concat(novelty, pitchChanges)).concat(
      levels,
      [1],
    );
  }

  return {extractFeatures};
}
