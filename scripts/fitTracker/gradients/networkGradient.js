import {getSmoothingRate} from '../../../src/engine/beat/tracker/runningStatistics';
import {
  createZeroVector,
  splitVector,
} from '../../../src/engine/beat/tracker/vectors';
import {addScaled} from '../vectorSums';

function backpropagateMeanRemoval(gradientsByTime, timeConstant) {
  const meanGradients = createZeroVector(gradientsByTime[0].length);
  const results = gradientsByTime.map(gradients => gradients.slice());
  for (let time = results.length - 1; time >= 0; time--) {
    const rate = getSmoothingRate(time + 1, timeConstant);
    addScaled(meanGradients, gradientsByTime[time], -1);
    addScaled(results[time], meanGradients, rate);
    addScaled(meanGradients, meanGradients, -rate);
  }
  return results;
}

/**
 * The backward pass of `residualNetwork.js`, given all its `results` and the
 * gradient of each one's embedding. Returns the gradient of each one's inputs.
 */
export function backpropagateNetwork(
  {inputName, layers, meanTimeConstant},
  {results, embeddingGradients, backpropagateMatrix},
) {
  function backpropagateLayer(name, gradients, time) {
    const {taps, residuals} = results[time].activations[name];
    return backpropagateMatrix(
      name,
      taps,
      gradients.map((gradient, unit) => (residuals[unit] > 0 ? gradient : 0)),
    );
  }

  function backpropagateResidualLayer(gradientsByTime, {name, lags}) {
    const unitCount = gradientsByTime[0].length;
    const sums = gradientsByTime.map(() => createZeroVector(unitCount));
    gradientsByTime.forEach((gradients, time) => {
      const inputGradients = backpropagateLayer(name, gradients, time);
      // The input at the first lag also reaches the output directly.
      addScaled(inputGradients, gradients, 1);
      splitVector(inputGradients, unitCount).forEach((lagGradients, index) => {
        if (time >= lags[index]) {
          addScaled(sums[time - lags[index]], lagGradients, 1);
        }
      });
    });
    return sums;
  }

  return layers
    .reduceRight(
      backpropagateResidualLayer,
      backpropagateMeanRemoval(embeddingGradients, meanTimeConstant),
    )
    .map((gradients, time) =>
      backpropagateMatrix(inputName, results[time].inputs, gradients),
    );
}
