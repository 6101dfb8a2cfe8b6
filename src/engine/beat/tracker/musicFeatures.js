import {clamp} from '../../../utils/math';
import {getMean} from '../../../utils/statistics';
import {CHANNEL_COUNT, FIRST_LEVEL_INDEX} from './onsetFeatures';
import {HOPS_PER_STEP, STEP_MS} from './resampler';
import {createRunningMean} from './runningStatistics';
import {BINS_PER_BAR, PERIODS_HOPS} from './stateSpace';
import {getCosineSimilarity} from './vectors';

const LAGS_BEATS = [1, 2, 4];
const HISTORY_LENGTH =
  Math.ceil(Math.max(...LAGS_BEATS) * PERIODS_HOPS[0]) + HOPS_PER_STEP;
const FAST_TIME_CONSTANT_STEPS = 1000 / STEP_MS;
const SLOW_TIME_CONSTANT_STEPS = 3000 / STEP_MS;
// Evidence of a rhythm saturates, so a clear song is forgotten as fast as a faint one.
const RHYTHM_SATURATION = 0.3;
const MAX_LOG_LIKELIHOOD = 2;
const MAX_LEVEL_DEVIATION = 3;

/** Music repeats after whole beats. Returns the similarities at each lag. */
function measurePeriodicity(history, periodHops) {
  const measureLag = (lagBeats, key) => {
    const lagHops = Math.round(lagBeats * periodHops);
    return getMean(
      history.slice(0, HOPS_PER_STEP).map((hop, index) => {
        const earlierHop = history[index + lagHops];
        return earlierHop ? getCosineSimilarity(hop[key], earlierHop[key]) : 0;
      }),
    );
  };
  return ['flux', 'embedding'].flatMap(key =>
    LAGS_BEATS.map(lagBeats => measureLag(lagBeats, key)),
  );
}

/** Returns how well the previous posterior predicted this step. */
const getLogLikelihood = ({posterior}) =>
  clamp(Math.log(posterior.totalMass), -MAX_LOG_LIKELIHOOD, MAX_LOG_LIKELIHOOD);

/** Returns the probabilities of the best tempo, and of its best bin. */
function measureConfidence({posterior, tempoPeak}) {
  const {tempoIndex, probability} = tempoPeak;
  const startIndex = tempoIndex * BINS_PER_BAR;
  const masses = posterior.masses.subarray(
    startIndex,
    startIndex + BINS_PER_BAR,
  );
  return [
    probability,
    Math.max.apply(null, masses) / posterior.tempoMasses[tempoIndex],
  ];
}

/** Speech has pauses, so its levels vary more, and are mostly below their mean. */
function measureDynamics({features}) {
  const levels = features.slice(
    FIRST_LEVEL_INDEX,
    FIRST_LEVEL_INDEX + CHANNEL_COUNT,
  );
  const deviations = levels.map(level =>
    clamp(level, -MAX_LEVEL_DEVIATION, MAX_LEVEL_DEVIATION),
  );
  const meanDeviation = getMean(deviations);
  return [
    meanDeviation,
    Math.abs(meanDeviation),
    getMean(deviations.map(Math.abs)),
  ];
}

/**
 * Measures what tells music from other sound, averaged over two time scales.
 * Call the result once per step. Its last feature is 1, for the bias.
 */
export function createMusicFeatures() {
  const updateRhythmMeans = createRunningMean(FAST_TIME_CONSTANT_STEPS);
  const updateOtherMeans = createRunningMean(FAST_TIME_CONSTANT_STEPS);
  const updateSlowMeans = createRunningMean(SLOW_TIME_CONSTANT_STEPS);
  // The newest hop comes first.
  const history = [];

  return function extractMusicFeatures(modelState) {
    modelState.hops.forEach(({features, embedding}) =>
      history.unshift({
        flux: features.slice(0, CHANNEL_COUNT),
        embedding,
      }),
    );
    history.splice(HISTORY_LENGTH);
    const rhythmMeans = updateRhythmMeans([
      ...measurePeriodicity(history, modelState.tempoPeak.periodHops),
      getLogLikelihood(modelState),
    ]);
    const otherMeans = updateOtherMeans([
      ...measureConfidence(modelState),
      ...measureDynamics(modelState.hops[HOPS_PER_STEP - 1]),
    ]);
    const fastMeans = rhythmMeans
      .map(mean => Math.tanh(mean / RHYTHM_SATURATION))
      .concat(otherMeans);
    return [...fastMeans, ...updateSlowMeans(fastMeans), 1];
  };
}
