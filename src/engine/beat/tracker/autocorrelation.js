import {HOP_MS} from './resampler';

const TIME_CONSTANT_MS = 8000;
export const AUTOCORRELATION_DECAY = Math.exp(-HOP_MS / TIME_CONSTANT_MS);

/**
 * Exponentially weighted autocorrelation of a signal with one value per hop.
 * `correlations` is indexed by lag in hops, and is updated in place.
 */
export function createAutocorrelation(lagCount) {
  const history = new Float64Array(lagCount);
  const correlations = new Float64Array(lagCount);

  function addValue(value) {
    history.copyWithin(1, 0);
    history[0] = value;
    const weightedValue = (1 - AUTOCORRELATION_DECAY) * value;
    for (let lag = 0; lag < lagCount; lag++) {
      correlations[lag] =
        AUTOCORRELATION_DECAY * correlations[lag] +
        weightedValue * history[lag];
    }
  }

  return {addValue, correlations};
}
