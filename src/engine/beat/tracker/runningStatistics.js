import {clamp} from '../../../utils/math';
import {HOP_MS} from './resampler';

export const LONG_TIME_CONSTANT_HOPS = 3000 / HOP_MS;
const MIN_VARIANCE = 1e-4;
const MAX_Z_SCORE = 4;

/** Returns the weight of the newest of `valueCount` values in a running mean. */
export const getSmoothingRate = (valueCount, timeConstant) =>
  1 / Math.min(valueCount, timeConstant);

/** Exponential moving average of a vector. `timeConstant` is in calls. */
export function createRunningMean(timeConstant) {
  let valueCount = 0;
  let means = null;

  return function updateMeans(values) {
    valueCount += 1;
    const rate = getSmoothingRate(valueCount, timeConstant);
    means = (means ?? values).map(
      (mean, index) => mean + rate * (values[index] - mean),
    );
    return means;
  };
}

/** Subtracts each element's running mean. `timeConstant` is in calls. */
export function createMeanRemover(timeConstant) {
  const updateMeans = createRunningMean(timeConstant);

  return function removeMeans(values) {
    const means = updateMeans(values);
    return values.map((value, index) => value - means[index]);
  };
}

/** Converts each element to a running z-score. Call the result once per hop. */
export function createStandardizer() {
  const removeMeans = createMeanRemover(LONG_TIME_CONSTANT_HOPS);
  const updateVariances = createRunningMean(LONG_TIME_CONSTANT_HOPS);

  return function standardizeValues(values) {
    const deviations = removeMeans(values);
    const variances = updateVariances(deviations.map(value => value * value));
    return deviations.map((deviation, index) =>
      clamp(
        deviation / Math.sqrt(variances[index] + MIN_VARIANCE),
        -MAX_Z_SCORE,
        MAX_Z_SCORE,
      ),
    );
  };
}
