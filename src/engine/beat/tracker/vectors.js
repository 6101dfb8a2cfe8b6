export const createZeroVector = length => new Array(length).fill(0);

export const addVectors = (first, second) =>
  first.map((value, index) => value + second[index]);

/** Returns the consecutive parts of `vector` that have `partLength` elements. */
export const splitVector = (vector, partLength) =>
  Array.from({length: vector.length / partLength}, (_, index) =>
    vector.slice(index * partLength, (index + 1) * partLength),
  );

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

/**
 * Much of the tracker's time is spent here. Without a JIT compiler, taking two
 * rows at once saves a quarter of it.
 * @param {number[][]} matrix One row per element of the result: an even number.
 */
export function multiplyMatrix(matrix, vector) {
  const columnCount = vector.length;
  const products = [];
  for (let rowIndex = 0; rowIndex < matrix.length; rowIndex += 2) {
    const firstRow = matrix[rowIndex];
    const secondRow = matrix[rowIndex + 1];
    let firstSum = 0;
    let secondSum = 0;
    for (let index = 0; index < columnCount; index++) {
      const value = vector[index];
      firstSum += value * firstRow[index];
      secondSum += value * secondRow[index];
    }
    products.push(firstSum, secondSum);
  }
  return products;
}

/** Returns 0 if either vector is zero. */
export function getCosineSimilarity(first, second) {
  const normProduct = Math.sqrt(
    getDotProduct(first, first, 0) * getDotProduct(second, second, 0),
  );
  return normProduct > 0 ? getDotProduct(first, second, 0) / normProduct : 0;
}
