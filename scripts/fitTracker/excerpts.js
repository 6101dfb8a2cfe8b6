// Every excerpt is augmented anew. That is fast enough because it is done on
// spectrograms, whose powers add as those of unrelated sounds do.
import {PERIODS_HOPS} from '../../src/engine/beat/tracker/stateSpace';
import {applyRandomEnvironment} from './augmentation/environment';
import {mixSecondSong} from './augmentation/mashup';
import {
  drawTimeMap,
  EXCERPT_HOP_COUNT,
  playRandomPart,
  playRecording,
} from './augmentation/playback';
import {listHopSpectra} from './spectrograms';

const MASHUP_PROBABILITY = 0.25;
// A label's period is the mean of this many beats.
const PERIOD_WINDOW_BEATS = 3;

/**
 * @typedef {object} Label
 * @property {number} position In beats.
 * @property {number} periodHops
 * @property {number} cycleLength `position % cycleLength` is 0 on a downbeat.
 */

/** Music that is too fast for the tracker is labelled at half its tempo. */
export function createLabeler(beatGrid, getSeconds) {
  const getPosition = hops => beatGrid.getPosition(getSeconds(hops));
  const secondsPerHop = getSeconds(1) - getSeconds(0);
  const meanPeriodHops =
    EXCERPT_HOP_COUNT / (getPosition(EXCERPT_HOP_COUNT) - getPosition(0));
  const divisor = meanPeriodHops < PERIODS_HOPS.at(-1) ? 2 : 1;

  return function getLabel(hops) {
    const position = getPosition(hops);
    const windowSeconds =
      beatGrid.getSeconds(position + PERIOD_WINDOW_BEATS / 2) -
      beatGrid.getSeconds(position - PERIOD_WINDOW_BEATS / 2);
    return {
      position: position / divisor,
      periodHops:
        (divisor * windowSeconds) / PERIOD_WINDOW_BEATS / secondsPerHop,
      cycleLength: Math.ceil(beatGrid.cycleLength / divisor),
    };
  };
}

/** @returns {{spectra: object[], getLabel: (hops: number) => Label}} */
export function drawMusicExcerpt(dataSet, sampler) {
  const recording = sampler.drawWeightedItem(dataSet.music);
  const {beatGrid} = recording;
  const getSeconds = drawTimeMap(recording, sampler);
  const getPosition = hops => beatGrid.getPosition(getSeconds(hops));
  const spectrogram = playRecording(recording, getSeconds, sampler);
  const music = sampler.drawBoolean(MASHUP_PROBABILITY)
    ? mixSecondSong(
        {spectrogram, beatGrid, getPosition},
        dataSet.music,
        sampler,
      )
    : spectrogram;
  return {
    spectra: listHopSpectra(applyRandomEnvironment(music, dataSet, sampler)),
    getLabel: createLabeler(beatGrid, getSeconds),
  };
}

/** Returns the spectra of an excerpt of one of `recordings`, with no labels. */
export function drawSpectra(recordings, dataSet, sampler) {
  const sound = playRandomPart(sampler.drawWeightedItem(recordings), sampler);
  return listHopSpectra(applyRandomEnvironment(sound, dataSet, sampler));
}
