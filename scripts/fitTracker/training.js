import {getMean} from '../../src/utils/statistics';
import {sampleExcerpt} from './examples';
import {computeGradients} from './gradients/modelGradient';
import {createOptimizer} from './optimizer';
import {createInitialWeights, mapWeights} from './weights';

const BATCH_SIZE = 6;
const WARM_UP_STEP_COUNT = 10;

const addGradients = (firstSet, secondSet) =>
  mapWeights((first, second) => first + second, firstSet, secondSet);

/**
 * Fits the weights by stochastic gradient descent on excerpts of `examples`.
 * @param {(step: number, loss: number) => void} options.onStep
 */
export function fitWeights(examples, {stepCount, random, onStep}) {
  let weights = createInitialWeights(random);
  const optimizer = createOptimizer(weights);
  const evaluateExcerpt = () =>
    computeGradients(weights, sampleExcerpt(examples, random));

  for (let step = 1; step <= stepCount; step++) {
    const batch = Array.from({length: BATCH_SIZE}, evaluateExcerpt);
    const gradients = batch
      .map(result => result.gradients)
      .reduce(addGradients);
    // Linear warm-up, then linear decay.
    const rateScale = Math.min(
      step / WARM_UP_STEP_COUNT,
      1 - (step - 1) / stepCount,
    );
    weights = optimizer.updateWeights(weights, gradients, rateScale);
    onStep(step, getMean(batch.map(result => result.loss)));
  }
  return weights;
}
