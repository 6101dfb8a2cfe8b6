import {
  createZeroVector,
  getDotProduct,
} from '../../src/engine/beat/tracker/vectors';
import {getMean} from '../../src/utils/statistics';

const STEP_COUNT = 1000000;
const LEARNING_RATE = 0.02;
const L2_PENALTY = 0.0005;

function measureColumn(rows, index) {
  const values = rows.map(row => row[index]);
  const mean = getMean(values);
  const deviation = Math.sqrt(
    getMean(values.map(value => (value - mean) ** 2)),
  );
  return deviation > 0 ? {mean, deviation} : {mean: 0, deviation: 1};
}

/**
 * Returns the weights that give the log-odds of a row being one of `positives`,
 * with both classes equally likely. The last value of every row must be 1.
 */
export function fitLogisticRegression(positives, negatives, sampler) {
  const rows = positives.concat(negatives);
  const columns = rows[0].map((_, index) => measureColumn(rows, index));
  const standardizeRow = row =>
    columns.map(({mean, deviation}, index) => (row[index] - mean) / deviation);
  const classes = [
    negatives.map(standardizeRow),
    positives.map(standardizeRow),
  ];

  const weights = createZeroVector(columns.length);
  for (let step = 0; step < STEP_COUNT; step++) {
    const label = step % classes.length;
    const row = sampler.drawItem(classes[label]);
    const error = 1 / (1 + Math.exp(-getDotProduct(weights, row, 0))) - label;
    const rate = LEARNING_RATE * (1 - step / STEP_COUNT);
    for (let index = 0; index < weights.length; index++) {
      weights[index] -=
        rate * (error * row[index] + L2_PENALTY * weights[index]);
    }
  }

  // Undoes the standardization.
  const rawWeights = weights.map(
    (weight, index) => weight / columns[index].deviation,
  );
  const means = columns.map(column => column.mean);
  rawWeights[rawWeights.length - 1] -= getDotProduct(rawWeights, means, 0);
  return rawWeights;
}
