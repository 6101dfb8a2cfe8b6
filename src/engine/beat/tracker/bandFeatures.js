import {getMean} from '../../../utils/statistics';
import {createRunningMean, LONG_TIME_CONSTANT_HOPS} from './runningStatistics';
import {BAND_COUNT} from './spectra';

const TREBLE_BAND = BAND_COUNT - 1;

/** A channel covers the bands from its start to the next. The treble is the last. */
const listChannels = startBands =>
  [...startBands, TREBLE_BAND].map((startBand, index, starts) => ({
    startBand,
    endBand: starts[index + 1] ?? BAND_COUNT,
  }));

const WIDE_CHANNELS = listChannels([0, 5, 14, 30, 46]);
const CHANNELS = listChannels([0, 3, 6, 12, 20, 28, 37, 46, 55]);
// Narrow enough in the bass to show the falling pitch of a kick drum.
const NARROW_CHANNELS = listChannels([
  0, 1, 2, 3, 4, 5, 6, 8, 10, 12, 15, 18, 22, 26, 30, 34, 38, 42, 46, 50, 54,
  58,
]);
// Between these, a band is a semitone wide, so vibrato reaches its neighbors.
const VIBRATO_BANDS = {first: 14, last: TREBLE_BAND - 2};

const NOVELTY_TIME_CONSTANT_HOPS = 16;
const PEAK_DECAY_PER_HOP = 0.993;
// A floor that follows the signal makes every feature independent of its gain.
const FLOOR_TO_MEAN_RATIO = 0.3;
// Keeps the noise of an empty band out of the features that use a band's own floor.
const MIN_BAND_FLOOR_RATIO = 0.03;

const averageChannels = (channels, values) =>
  channels.map(({startBand, endBand}) => {
    let sum = 0;
    for (let band = startBand; band < endBand; band++) {
      sum += values[band];
    }
    return sum / (endBand - startBand);
  });

/** Returns each channel's mean rise in log magnitude above `references`. */
const measureRises = (channels, magnitudes, references, floors) =>
  channels.map(({startBand, endBand}) => {
    let ratio = 1;
    for (let band = startBand; band < endBand; band++) {
      if (magnitudes[band] > references[band]) {
        const floor = floors[band];
        ratio *= (magnitudes[band] + floor) / (references[band] + floor);
      }
    }
    return Math.log(ratio) / (endBand - startBand);
  });

const measureLevels = (magnitudes, references, floors) =>
  magnitudes.map((magnitude, band) =>
    Math.log((magnitude + floors[band]) / (references[band] + floors[band])),
  );

const widenPeaks = magnitudes =>
  magnitudes.map((magnitude, band) =>
    band >= VIBRATO_BANDS.first && band <= VIBRATO_BANDS.last
      ? Math.max(magnitudes[band - 1], magnitude, magnitudes[band + 1])
      : magnitude,
  );

const listNeighborDistances = levels =>
  levels.map((level, band) =>
    band > 0 ? Math.abs(level - levels[band - 1]) : 0,
  );

/**
 * Compares band magnitudes with their past, in logarithms, by channel. Call the
 * result once per hop. It returns:
 * - `flux` and `falls`: the rise and the fall since the previous hop.
 * - `attacks`: the rise over two hops, in quiet bands too, without vibrato.
 * - `novelty`: the rise above the last 0.4 s, as at a change of note.
 * - `entries`: the rise above the peaks of the last 3 s, as at a new instrument.
 * - `levels` and `narrowLevels`: the level against the last 3 s.
 * - `contrasts`: how much adjacent bands differ, which tells a note from a drum.
 */
export function createBandFeatures() {
  const updateLongMeans = createRunningMean(LONG_TIME_CONSTANT_HOPS);
  const updateShortMeans = createRunningMean(NOVELTY_TIME_CONSTANT_HOPS);
  let past = null;

  return function measureBandChanges(bands) {
    past ??= {previous: bands, earlier: bands, peaks: bands};
    const {previous, earlier, peaks} = past;
    past = {
      previous: bands,
      earlier: widenPeaks(previous),
      peaks: peaks.map((peak, band) =>
        Math.max(PEAK_DECAY_PER_HOP * peak, bands[band]),
      ),
    };
    const shortMeans = updateShortMeans(previous);
    const longMeans = updateLongMeans(bands);
    const floor = FLOOR_TO_MEAN_RATIO * getMean(longMeans);
    const floors = new Array(BAND_COUNT).fill(floor);
    const bandFloors = longMeans.map(
      mean => FLOOR_TO_MEAN_RATIO * mean + MIN_BAND_FLOOR_RATIO * floor,
    );
    const bandLevels = measureLevels(bands, longMeans, bandFloors);

    return {
      flux: measureRises(CHANNELS, bands, previous, floors),
      falls: measureRises(CHANNELS, previous, bands, floors),
      attacks: measureRises(CHANNELS, bands, earlier, bandFloors),
      novelty: measureRises(WIDE_CHANNELS, bands, shortMeans, floors),
      entries: measureRises(WIDE_CHANNELS, bands, peaks, floors),
      levels: measureLevels(
        averageChannels(CHANNELS, bands),
        averageChannels(CHANNELS, longMeans),
        floors,
      ),
      narrowLevels: averageChannels(NARROW_CHANNELS, bandLevels),
      contrasts: averageChannels(
        WIDE_CHANNELS,
        listNeighborDistances(bandLevels),
      ),
    };
  };
}
