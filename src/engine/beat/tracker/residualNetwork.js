import {createMeanRemover} from './runningStatistics';
import {addVectors, createZeroVector, multiplyMatrix} from './vectors';

const applyRelu = values => values.map(value => Math.max(0, value));

/** Returns a function that takes the newest vector, and returns those at `lags`. */
function createDelayLine(lags, vectorLength) {
  const history = Array.from({length: Math.max(...lags) + 1}, () =>
    createZeroVector(vectorLength),
  );

  return function delayVector(vector) {
    history.pop();
    history.unshift(vector);
    return lags.map(lag => history[lag]);
  };
}

/**
 * A temporal convolutional network: a linear layer, then residual layers that each
 * read their input at several `lags`, and add their output to it at the first.
 * Each name in the layout, from `networkLayouts.js`, is a matrix of `weights`.
 */
export function createResidualNetwork(
  weights,
  {inputName, layers, meanTimeConstant},
) {
  const delayLines = layers.map(({name, lags}) =>
    createDelayLine(lags, weights[name].length),
  );
  const removeMeans = createMeanRemover(meanTimeConstant);

  /** Returns the `embedding`, and for the fit the `inputs` and each layer's values. */
  return function computeEmbedding(inputs) {
    const activations = {};
    let values = multiplyMatrix(weights[inputName], inputs);
    layers.forEach(({name}, index) => {
      const [first, ...others] = delayLines[index](values);
      const taps = first.concat(...others);
      const residuals = applyRelu(multiplyMatrix(weights[name], taps));
      activations[name] = {taps, residuals};
      values = addVectors(first, residuals);
    });
    // With a mean of zero, a steady sound is evidence for no position.
    return {embedding: removeMeans(values), inputs, activations};
  };
}
