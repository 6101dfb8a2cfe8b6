import {BEATS_PER_BAR} from '../../../constants/meter';
import {STEP_MS} from '../tracker/resampler';
import {createZeroVector} from '../tracker/vectors';
import {SLOW_WINDOW_MS} from './registerLevels';

const PHRASE_BAR_COUNT = 4;
const HISTORY_STEP_COUNT = Math.round(60000 / STEP_MS);
const CHANGE_STEP_COUNT = 6;
// Instruments enter on a phrase's first beat, but often leave a bar before it.
const FALL_WEIGHT = 0.8;

/** Returns the nearest whole number of bars from `startMs` to a beat. */
export const countBars = (startMs, {timeMs, periodMs}) =>
  Math.round((timeMs - startMs) / periodMs / BEATS_PER_BAR);

/**
 * Finds the starts of four-bar phrases. An arrangement changes there, so they are
 * a whole number of phrases after the largest recent changes of intensity.
 * @param {(levelsDb: number[]) => number} getIntensityDb
 */
export function createPhraseTracker(getIntensityDb) {
  // In both, the newest step comes first.
  const recentLevelsDb = [];
  const changes = [];

  /** Call once per step, with the slow window's register levels at `timeMs`. */
  function addLevels(levelsDb, timeMs) {
    recentLevelsDb.unshift(levelsDb);
    if (recentLevelsDb.length <= CHANGE_STEP_COUNT) {
      return;
    }
    const riseDb =
      getIntensityDb(levelsDb) - getIntensityDb(recentLevelsDb.pop());
    const middleMs = timeMs - (CHANGE_STEP_COUNT * STEP_MS) / 2;
    // A rise shows as it enters the slow window, and a fall once it has filled it.
    changes.unshift(
      riseDb > 0
        ? {timeMs: middleMs, sizeDb: riseDb}
        : {timeMs: middleMs - SLOW_WINDOW_MS, sizeDb: -FALL_WEIGHT * riseDb},
    );
    changes.splice(HISTORY_STEP_COUNT);
  }

  function isPhraseStart(downbeat) {
    const scores = createZeroVector(PHRASE_BAR_COUNT);
    for (const {timeMs, sizeDb} of changes) {
      scores[countBars(timeMs, downbeat) % PHRASE_BAR_COUNT] += sizeDb ** 2;
    }
    const [ownScore, ...otherScores] = scores;
    return ownScore > Math.max(...otherScores);
  }

  return {addLevels, isPhraseStart};
}
