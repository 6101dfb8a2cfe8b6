import {BEATS_PER_BAR} from '../../../src/constants/meter';
import {filterSpectrogram, measurePower} from '../spectrograms';
import {addScaled} from '../vectorSums';
import {drawGainCurve} from './mixing';
import {EXCERPT_HOP_COUNT, playRecording} from './playback';

const MAX_LOG_TEMPO_RATIO = 0.15;
const CROSSOVER = {maxGainDb: 8, segmentCount: 3};

/** Returns the range of whole bars by which `beatGrid` can shift and still cover both positions. */
function findBarShifts(beatGrid, startPosition, endPosition) {
  const countBars = (seconds, position) =>
    (beatGrid.getPosition(seconds) - position) / BEATS_PER_BAR;
  return {
    min: Math.ceil(countBars(beatGrid.startSeconds, startPosition)),
    max: Math.floor(countBars(beatGrid.endSeconds, endPosition)),
  };
}

/**
 * Mixes one of `recordings` into an excerpt, with their bars aligned and
 * reciprocal gain curves. If none is suitable, the result is `spectrogram`.
 * @param {(hops: number) => number} excerpt.getPosition In beats of `beatGrid`.
 */
export function mixSecondSong(
  {spectrogram, beatGrid, getPosition},
  recordings,
  sampler,
) {
  const positions = [0, EXCERPT_HOP_COUNT].map(getPosition);
  function isSuitable({beatGrid: other}) {
    const logRatio = Math.log(other.periodSeconds / beatGrid.periodSeconds);
    if (Math.abs(logRatio) > MAX_LOG_TEMPO_RATIO) {
      return false;
    }
    const {min, max} = findBarShifts(other, ...positions);
    return min <= max && other.cycleLength === BEATS_PER_BAR;
  }
  const candidates = recordings.filter(isSuitable);
  if (beatGrid.cycleLength !== BEATS_PER_BAR || candidates.length === 0) {
    return spectrogram;
  }

  const recording = sampler.drawWeightedItem(candidates);
  const {min, max} = findBarShifts(recording.beatGrid, ...positions);
  const shiftBeats = BEATS_PER_BAR * (min + sampler.drawIndex(max - min + 1));
  const second = playRecording(
    recording,
    hops => recording.beatGrid.getSeconds(getPosition(hops) + shiftBeats),
    sampler,
  );
  const {maxGainDb, segmentCount} = CROSSOVER;
  const getGain = drawGainCurve(maxGainDb, segmentCount, sampler);
  const mix = filterSpectrogram(spectrogram, getGain);
  addScaled(
    mix,
    filterSpectrogram(second, frequencyHz => 1 / getGain(frequencyHz)),
    measurePower(spectrogram) / measurePower(second),
  );
  return mix;
}
