import {createMeanRemover} from './runningStatistics';
import {addVectors, createZeroVector, multiplyMatrix} from './vectors';

const applyRelu = values => values.map(value => Math.max(0, value));

/**
 * A small causal neural network: a dense ReLU layer, then a residual one over
 * the last two hops. It outputs an `embedding` of the hop, and `accents`, the
 * signals whose periodicity indicates the tempo.
 */
export function createOnsetNetwork(weights) {
  const removeMeans = createMeanRemover();
  let previousHidden = createZeroVector(weights.hidden.length);

  /** Returns every layer's output, since fitting needs the inner ones too. */
  function computeActivations(features) {
    const hidden = applyRelu(multiplyMatrix(weights.hidden, features));
    const context = hidden.concat(previousHidden);
    previousHidden = hidden;
    const residual = applyRelu(multiplyMatrix(weights.residual, context));
    // With a mean of zero, a steady sound is evidence for no position.
    const embedding = removeMeans(addVectors(hidden, residual));
    return {
      features,
      hidden,
      context,
      residual,
      embedding,
      accents: multiplyMatrix(weights.accent, embedding),
    };
  }

  return {computeActivations};
}
