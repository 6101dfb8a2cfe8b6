import {interpolateLinear} from '../../src/utils/math';
import {mapWeights} from './weights';

// Phase scores add up over hundreds of hops, so their weights take small steps.
const LEARNING_RATES = {
  hidden: 0.01,
  residual: 0.01,
  accent: 0.01,
  phase: 0.001,
  tempo: 0.02,
};
const MEAN_DECAY = 0.9;
const SQUARE_DECAY = 0.99;
const WEIGHT_DECAY_PER_STEP = 0.0005;
const MAX_GRADIENT_NORM = 200;
const EPSILON = 1e-8;

function clipGradients(gradients) {
  const norm = Math.hypot(...Object.values(gradients).flat(2));
  const scale = Math.min(1, MAX_GRADIENT_NORM / norm);
  return mapWeights(gradient => scale * gradient, gradients);
}

/** Adam with decoupled weight decay and gradient clipping. */
export function createOptimizer(initialWeights) {
  let means = mapWeights(() => 0, initialWeights);
  let squares = means;
  let stepCount = 0;

  /** Returns the weights after one step. `rateScale` (0-1) scales its size. */
  function updateWeights(weights, rawGradients, rateScale) {
    const gradients = clipGradients(rawGradients);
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

    function updateWeight(weight, mean, square, name) {
      const direction = (biasCorrection * mean) / (Math.sqrt(square) + EPSILON);
      const step =
        LEARNING_RATES[name] * direction + WEIGHT_DECAY_PER_STEP * weight;
      return weight - rateScale * step;
    }

    return mapWeights(updateWeight, weights, means, squares);
  }

  return {updateWeights};
}
