import {applyHysteresis} from '../hysteresis';
import {STEP_MS} from '../tracker/resampler';
import {createRunningMean} from '../tracker/runningStatistics';
import {getDotProduct} from '../tracker/vectors';
import {getWeightedMean} from './intensityMeter';
import {countBars} from './phraseTracker';

// Risers and snare rolls raise the middle and the treble.
const BUILD_WEIGHTS = [0, 0, 0.4, 0.6];
const BUILD_TIME_CONSTANT_STEPS = 1000 / STEP_MS;
const BUILD_RISE_DB = {on: 4, off: 1.5};
const USUAL_BAR_COUNT = 8;
// A shorter breakdown is a fill.
const MIN_DURATION_MS = 3500;
// With a smaller rise, the breakdown ended only because the references fell.
const MIN_DROP_RISE_DB = 6;

/** Follows one breakdown from `startMs`, to find its build and its drop. */
export function createBreakdown(startMs) {
  const smoothLevels = createRunningMean(BUILD_TIME_CONSTANT_STEPS);
  let minLevelDb = Infinity;
  let minBuildDb = Infinity;
  let buildRiseDb = 0;
  let isBuild = false;

  /** Call once per step. */
  function addLevels({slowDb}) {
    const buildDb = getDotProduct(BUILD_WEIGHTS, smoothLevels(slowDb), 0);
    minBuildDb = Math.min(minBuildDb, buildDb);
    minLevelDb = Math.min(minLevelDb, getWeightedMean(slowDb));
    buildRiseDb = buildDb - minBuildDb;
    isBuild = applyHysteresis(isBuild, buildRiseDb, BUILD_RISE_DB);
  }

  /** Returns whether a return to full intensity at `timeMs` is a drop. */
  const endsInDrop = ({fastDb}, timeMs) =>
    timeMs - startMs > MIN_DURATION_MS &&
    getWeightedMean(fastDb) - minLevelDb > MIN_DROP_RISE_DB;

  /** Breakdowns often last one bar, or a multiple of eight. */
  function hasUsualLength(downbeat) {
    const barCount = countBars(startMs, downbeat);
    return barCount === 1 || (barCount > 0 && barCount % USUAL_BAR_COUNT === 0);
  }

  return {addLevels, endsInDrop, hasUsualLength, isBuild: () => isBuild};
}
