/** Returns the median of a non-empty array of numbers. */
export function getMedian(values) {
  const sortedValues = [...values].sort((first, second) => first - second);
  const middle = (sortedValues.length - 1) / 2;
  return (
    (sortedValues[Math.floor(middle)] + sortedValues[Math.ceil(middle)]) / 2
  );
}

export const getSum = values => values.reduce((sum, value) => sum + value, 0);

/** Returns the mean of a non-empty array of numbers. */
export const getMean = values => getSum(values) / values.length;
