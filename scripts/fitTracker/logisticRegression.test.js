import {fitLogisticRegression} from './logisticRegression';
import {createSampler} from './sampling';

test('returns the log-odds of a row in its own units', () => {
  const positives = [10, 10, 10, 20].map(value => [value, 1]);
  const negatives = [10, 20, 20, 20].map(value => [value, 1]);

  const [slope, bias] = fitLogisticRegression(
    positives,
    negatives,
    createSampler(1),
  );

  expect(10 * slope + bias).toBeCloseTo(Math.log(3), 1);
});
