/**
 * Creates a ring buffer that reports statistics of its last `capacity` values.
 * The statistics are undefined until the first `addValue`.
 */
export function createRollingWindow(capacity) {
  const values = [];
  let nextIndex = 0;

  function addValue(value) {
    values[nextIndex] = value;
    nextIndex = (nextIndex + 1) % capacity;
  }

  function getMean() {
    let sum = 0;
    for (let index = 0; index < values.length; index++) {
      sum += values[index];
    }
    return sum / values.length;
  }

  /** Returns standard deviation / mean, or 0 when the mean is 0. */
  function getCoefficientOfVariation() {
    const mean = getMean();
    if (mean === 0) {
      return 0;
    }
    let squareSum = 0;
    for (let index = 0; index < values.length; index++) {
      const deviation = values[index] - mean;
      squareSum += deviation * deviation;
    }
    return Math.sqrt(squareSum / values.length) / mean;
  }

  return {
    addValue,
    getMean,
    getCoefficientOfVariation,
    getMin: () => Math.min.apply(null, values),
    getMax: () => Math.max.apply(null, values),
  };
}
