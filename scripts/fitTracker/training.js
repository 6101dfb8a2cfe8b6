import {createOnsetFeatures} from '../../src/engine/beat/tracker/onsetFeatures';
import {getDotProduct} from '../../src/engine/beat/tracker/vectors';
import {getMean, getSum} from '../../src/utils/statistics';
import {drawMusicExcerpt} from './excerpts';
import {computeGradients} from './gradients/modelGradient';
import {createOptimizer} from './optimizer';
import {createInitialWeights, mapWeights} from './weights';

const BATCH_SIZE = 8;
const WARM_UP_STEP_COUNT = 10;
const DROPOUT_PROBABILITY = 0.25;
// Per example, so that a wrong annotation cannot outweigh the rest of its batch.
const MAX_GRADIENT_NORM = 8000;

/** Returns the `features` of each hop of a random excerpt, and its `getLabel`. */
export function drawExample(dataSet, sampler) {
  const {spectra, getLabel} = drawMusicExcerpt(dataSet, sampler);
  const features = spectra.map(createOnsetFeatures());
  // An input is dropped for the whole excerpt.
  const gains = features[0].inputs.map(() =>
    sampler.drawBoolean(DROPOUT_PROBABILITY)
      ? 0
      : 1 / (1 - DROPOUT_PROBABILITY),
  );
  return {
    features: features.map(({inputs}) => ({
      inputs: inputs.map((input, index) => gains[index] * input),
    })),
    getLabel,
  };
}

function addClippedGradients(sums, {gradients}) {
  const rows = Object.values(gradients).flat();
  const norm = Math.sqrt(getSum(rows.map(row => getDotProduct(row, row, 0))));
  const scale = Math.min(1, MAX_GRADIENT_NORM / norm);
  return mapWeights((sum, gradient) => sum + scale * gradient, sums, gradients);
}

/**
 * Fits the beat model by stochastic gradient descent on `dataSet`'s music.
 * @param {(step: number, loss: number) => void} options.onStep
 */
export function fitWeights(dataSet, {stepCount, sampler, onStep}) {
  const {inputs} = drawExample(dataSet, sampler).features[0];
  let weights = createInitialWeights(inputs.length, sampler);
  const zeros = mapWeights(() => 0, weights);
  const optimizer = createOptimizer(weights);
  const evaluateExample = () =>
    computeGradients(weights, drawExample(dataSet, sampler));

  for (let step = 1; step <= stepCount; step++) {
    const batch = Array.from({length: BATCH_SIZE}, evaluateExample);
    const gradients = batch.reduce(addClippedGradients, zeros);
    // Linear warm-up, then linear decay.
    const rateScale = Math.min(
      step / WARM_UP_STEP_COUNT,
      1 - (step - 1) / stepCount,
    );
    weights = optimizer.updateWeights(weights, gradients, rateScale);
    onStep(step, getMean(batch.map(result => result.posteriorLoss)));
  }
  return weights;
}
