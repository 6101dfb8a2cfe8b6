import {getSmoothingRate} from '../../../src/engine/beat/tracker/runningStatistics';
import {createZeroVector} from '../../../src/engine/beat/tracker/vectors';

const backpropagateRelu = (outputs, gradients) =>
  outputs.map((output, index) => (output > 0 ? gradients[index] : 0));

/** The backward pass of `onsetNetwork.js`. */
export function createNetworkBackward(hiddenUnitCount, backpropagateMatrix) {
  let meanGradients = createZeroVector(hiddenUnitCount);
  let gradientsFromNextHop = createZeroVector(hiddenUnitCount);

  function backpropagateMeanRemoval(gradients, hopIndex) {
    const rate = getSmoothingRate(hopIndex + 1);
    const totals = meanGradients.map(
      (total, index) => total - gradients[index],
    );
    meanGradients = totals.map(total => (1 - rate) * total);
    return gradients.map((gradient, index) => gradient + rate * totals[index]);
  }

  function backpropagateHop(activations, hopIndex, embeddingGradients) {
    const {features, hidden, context, residual} = activations;
    const sumGradients = backpropagateMeanRemoval(embeddingGradients, hopIndex);
    const contextGradients = backpropagateMatrix(
      'residual',
      context,
      backpropagateRelu(residual, sumGradients),
    );
    const hiddenGradients = sumGradients.map(
      (gradient, index) =>
        gradient + contextGradients[index] + gradientsFromNextHop[index],
    );
    gradientsFromNextHop = contextGradients.slice(hiddenUnitCount);
    backpropagateMatrix(
      'hidden',
      features,
      backpropagateRelu(hidden, hiddenGradients),
    );
  }

  return {backpropagateHop};
}
