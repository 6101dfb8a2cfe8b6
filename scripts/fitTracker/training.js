import {getDotProduct} from '../../src/engine/beat/tracker/vectors';
import {getMean, getSum} from '../../src/utils/statistics';
import {drawExcerpt} from './excerpts';
import {computeGradients} from './gradients/modelGradient';
import {createOptimizer} from './optimizer';
import {createInitialWeights, mapWeights} from './weights';

const BATCH_SIZE = 6;
const FINE_TUNING_RATE = 0.5;
const WARM_UP_STEP_COUNT = 10;
// Per excerpt, so that a wrong annotation cannot outweigh the rest of its batch.
const MAX_GRADIENT_NORM = 10;

function addClippedGradients(sums, {gradients}) {
  const rows = Object.values(gradients).flat();
  const norm = Math.sqrt(getSum(rows.map(row => getDotProduct(row, row, 0))));
  const scale = Math.min(1, MAX_GRADIENT_NORM / norm);
  return mapWeights((sum, gradient) => sum + scale * gradient, sums, gradients);
}

/**
 * Fits the weights by stochastic gradient descent on excerpts of `examples`.
 * @param {object} [options.initialWeights] Matrices to fine-tune.
 * @param {(step: number, loss: number) => void} options.onStep
 */
export function fitWeights(
  examples,
  {stepCount, initialWeights, sampler, onStep},
) {
  let weights = {...createInitialWeights(sampler), ...initialWeights};
  const peakRate = initialWeights ? FINE_TUNING_RATE : 1;
  const zeros = mapWeights(() => 0, weights);
  const optimizer = createOptimizer(weights);
  const evaluateExcerpt = () =>
    computeGradients(weights, drawExcerpt(sampler.drawItem(examples), sampler));

  for (let step = 1; step <= stepCount; step++) {
    const batch = Array.from({length: BATCH_SIZE}, evaluateExcerpt);
    const gradients = batch.reduce(addClippedGradients, zeros);
    // Linear warm-up, then linear decay.
    const rateScale = Math.min(
      step / WARM_UP_STEP_COUNT,
      1 - (step - 1) / stepCount,
    );
    weights = optimizer.updateWeights(weights, gradients, peakRate * rateScale);
    onStep(step, getMean(batch.map(result => result.posteriorLoss)));
  }
  return weights;
}
