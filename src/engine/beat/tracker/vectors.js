export const createZeroVector = length => new Array(length).fill(0);

export const addVectors = (first, second) =>
  first.map((value, index) => value + second[index]);

export const findMaxIndex = values => values.indexOf(Math.max(...values));

/** Returns the dot product of `weights` and `values` from `startIndex` on. */
export function getDotProduct(weights, values, startIndex) {
  const weightCount = weights.length;
  let sum = 0;
  for (let index = 0; index < weightCount; index++) {
    sum += weights[index] * values[startIndex + index];
  }
  return sum;
}

/** @param {number[][]} matrix One row per element of the result. */
export const multiplyMatrix = (matrix, vector) =>
  matrix.map(row => getDotProduct(row, vector, 0));

/** Returns 0 if either vector is zero. */
export function getCosineSimilarity(first, second) {
  const normProduct = Math.sqrt(
    getDotProduct(first, first, 0) * getDotProduct(second, second, 0),
  );
  return normProduct > 0 ? getDotProduct(first, second, 0) / normProduct : 0;
}
