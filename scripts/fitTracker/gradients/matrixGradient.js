import {createZeroVector} from '../../../src/engine/beat/tracker/vectors';

/**
 * Returns the backward pass of `multiplyMatrix(weights[name], input)`, which
 * adds to `weightGradients[name]` and returns the gradient of `input`.
 */
export const createMatrixBackward = (weights, weightGradients) =>
  function backpropagateMatrix(name, input, outputGradients) {
    const matrix = weights[name];
    const matrixGradients = weightGradients[name];
    const inputGradients = createZeroVector(input.length);
    for (let rowIndex = 0; rowIndex < matrix.length; rowIndex++) {
      const gradient = outputGradients[rowIndex];
      if (gradient === 0) {
        continue;
      }
      const row = matrix[rowIndex];
      const rowGradients = matrixGradients[rowIndex];
      for (let index = 0; index < row.length; index++) {
        rowGradients[index] += gradient * input[index];
        inputGradients[index] += gradient * row[index];
      }
    }
    return inputGradients;
  };
