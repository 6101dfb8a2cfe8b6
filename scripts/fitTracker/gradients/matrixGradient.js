import {createZeroVector} from '../../../src/engine/beat/tracker/vectors';

/**
 * Returns the backward pass of `multiplyMatrix(weights[name], input)`, which
 * adds to `weightGradients[name]` and returns the gradient of `input`.
 */
export const createMatrixBackward = (weights, weightGradients) =>
  function backpropagateMatrix(name, input, outputGradients) {
    const inputGradients = createZeroVector(input.length);
    outputGradients.forEach((gradient, rowIndex) => {
      const row = weights[name][rowIndex];
      const rowGradients = weightGradients[name][rowIndex];
      for (let index = 0; index < row.length; index++) {
        rowGradients[index] += gradient * input[index];
        inputGradients[index] += gradient * row[index];
      }
    });
    return inputGradients;
  };
