/** Returns the median of a non-empty array of numbers. */
export function getMedian(values) {
  const sortedValues = [...values].sort((first, second) => first - second);
  const middle = (sortedValues.length - 1) / 2;
  return (
    (sortedValues[Math.floor(middle)] + sortedValues[Math.ceil(middle)]) / 2
  );
}
