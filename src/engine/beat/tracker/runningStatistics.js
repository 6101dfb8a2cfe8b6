import {clamp} from '../../../utils/math';
import {HOP_MS} from './resampler';

const TIME_CONSTANT_HOPS = 3000 / HOP_MS;
const MIN_VARIANCE = 1e-4;
const MAX_Z_SCORE = 4;

/** Returns the weight of the newest value in a running mean of `hopCount` values. */
export const getSmoothingRate = hopCount =>
  1 / Math.min(hopCount, TIME_CONSTANT_HOPS);

/** Exponential moving average of a vector. Call the result once per hop. */
export function createRunningMean(timeConstantHops = TIME_CONSTANT_HOPS) {
  let hopCount = 0;
  let means = null;

  return function updateMeans(values) {
    hopCount += 1;
    const rate = getSmoothingRate(Math.min(hopCount, timeConstantHops));
    means = (means ?? values).map(
      (mean, index) => mean + rate * (values[index] - mean),
    );
    return means;
  };
}

/** Subtracts each element's running mean. Call the result once per hop. */
export function createMeanRemover() {
  const updateMeans = createRunningMean();

  return function removeMeans(values) {
    const means = updateMeans(values);
    return values.map((value, index) => value - means[index]);
  };
}

/** Converts each element to a running z-score. Call the result once per hop. */
export function createStandardizer() {
  const removeMeans = createMeanRemover();
  const updateVariances = createRunningMean();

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
