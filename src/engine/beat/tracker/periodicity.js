import {getMean} from '../../../utils/statistics';
import {HOPS_PER_STEP} from './resampler';
import {createRunningMean} from './runningStatistics';
import {PERIODS_HOPS} from './stateSpace';
import {getDotProduct} from './vectors';

const LAGS_BEATS = [0, 1, 2, 4];
const HISTORY_LENGTH =
  Math.ceil(Math.max(...LAGS_BEATS) * PERIODS_HOPS[0]) + HOPS_PER_STEP;
const MIN_POWER = 1e-3;

/**
 * Measures the normalized autocorrelation of a vector signal at lags of one, two
 * and four beats. Call the result once per step, with each hop's vector.
 */
export function createPeriodicityMeter(timeConstantSteps) {
  const updateMeans = createRunningMean(timeConstantSteps);
  // The newest vector comes first.
  const history = [];

  const getMeanProduct = lagHops =>
    getMean(
      history.slice(0, HOPS_PER_STEP).map((vector, index) => {
        const earlierVector = history[index + lagHops];
        return earlierVector ? getDotProduct(vector, earlierVector, 0) : 0;
      }),
    );

  return function measurePeriodicity(vectors, periodHops) {
    vectors.forEach(vector => history.unshift(vector));
    history.splice(HISTORY_LENGTH);
    const [power, ...products] = updateMeans(
      LAGS_BEATS.map(lagBeats =>
        getMeanProduct(Math.round(lagBeats * periodHops)),
      ),
    );
    return products.map(product => product / (power + MIN_POWER));
  };
}
