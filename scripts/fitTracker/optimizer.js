import {interpolateLinear} from '../../src/utils/math';
import {mapWeights} from './weights';

const DEFAULT_LEARNING_RATE = 0.008;
// Position scores add up over hundreds of hops, so their weights take small steps.
const LEARNING_RATES = {
  hopBeat: 0.0005,
  beat: 0.001,
  beatSlope: 0.001,
  bar: 0.0005,
  barSlope: 0.0005,
  tempo: 0.02,
  stepPhase: 0.016,
  stepBar: 0.016,
};
const MEAN_DECAY = 0.9;
const SQUARE_DECAY = 0.99;
const WEIGHT_DECAY_PER_STEP = 0.005;
const EPSILON = 1e-8;

/** Adam with decoupled weight decay. */
export function createOptimizer(initialWeights) {
  let means = mapWeights(() => 0, initialWeights);
  let squares = means;
  let stepCount = 0;

  /** Returns the weights after one step. `rateScale` (0-1) scales its size. */
  function updateWeights(weights, gradients, rateScale) {
    stepCount += 1;
    means = mapWeights(
      (gradient, mean) => interpolateLinear(gradient, mean, MEAN_DECAY),
      gradients,
      means,
    );
    squares = mapWeights(
      (gradient, square) =>
        interpolateLinear(gradient ** 2, square, SQUARE_DECAY),
      gradients,
      squares,
    );
    const biasCorrection =
      Math.sqrt(1 - SQUARE_DECAY ** stepCount) / (1 - MEAN_DECAY ** stepCount);
    const directions = mapWeights(
      (mean, square) => (biasCorrection * mean) / (Math.sqrt(square) + EPSILON),
      means,
      squares,
    );

    function updateWeight(weight, direction, name) {
      const rate = LEARNING_RATES[name] ?? DEFAULT_LEARNING_RATE;
      return (
        weight - rateScale * (rate * direction + WEIGHT_DECAY_PER_STEP * weight)
      );
    }

    return mapWeights(updateWeight, weights, directions);
  }

  return {updateWeights};
}
