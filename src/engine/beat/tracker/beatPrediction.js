import {getSum} from '../../../utils/statistics';
import {ONSET_DELAY_HOPS, TEMPOS} from './stateSpace';
import {createZeroVector, getDotProduct} from './vectors';

// The chance that a beat in each nearby hop is within 70 ms of the middle one.
const TOLERANCE_WINDOW = [0.4, 0.8, 0.95, 1, 0.95, 0.8, 0.4];
const PADDING_BIN_COUNT = (TOLERANCE_WINDOW.length - 1) / 2;
const BIN_COUNT = Math.ceil(TEMPOS[0].periodHops) + TOLERANCE_WINDOW.length;
const MIN_STATE_PROBABILITY = 1e-5;

/**
 * Bins the states by the delay from `earliestHops` to their next beat. A bin
 * holds their mass, and their mass-weighted sums of delay and period.
 */
function buildHistogram({posterior, tempoScores}, earliestHops) {
  const binMasses = createZeroVector(BIN_COUNT);
  const delaySums = createZeroVector(BIN_COUNT);
  const periodSums = createZeroVector(BIN_COUNT);
  const {masses, totalMass} = posterior;
  const minMass = MIN_STATE_PROBABILITY * totalMass;

  function addState(index, tempoIndex) {
    const {periodHops, startIndex} = TEMPOS[tempoIndex];
    const offset = index - startIndex - ONSET_DELAY_HOPS - earliestHops;
    const delay = offset - periodHops * Math.floor(offset / periodHops);
    const bin = PADDING_BIN_COUNT + Math.round(delay);
    const mass = masses[index] * tempoScores[tempoIndex].salience;
    binMasses[bin] += mass;
    delaySums[bin] += mass * delay;
    periodSums[bin] += mass * periodHops;
  }

  TEMPOS.forEach(({startIndex, endIndex}, tempoIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      if (masses[index] > minMass) {
        addState(index, tempoIndex);
      }
    }
  });
  return {binMasses, delaySums, periodSums};
}

/**
 * Returns the mode of the distribution of the first beat after `earliestHops`.
 * Times are in hops from the end of the hop that produced `modelState`.
 * @returns {{timeHops: number, periodHops: number, probability: number}}
 */
export function predictNextBeat(modelState, earliestHops) {
  const {binMasses, delaySums, periodSums} = buildHistogram(
    modelState,
    earliestHops,
  );
  const windowMasses = binMasses
    .slice(0, 1 - TOLERANCE_WINDOW.length)
    .map((_, startBin) => getDotProduct(TOLERANCE_WINDOW, binMasses, startBin));
  const peakMass = Math.max(...windowMasses);
  const peakBin = windowMasses.indexOf(peakMass);
  const getPeakMean = sums =>
    getDotProduct(TOLERANCE_WINDOW, sums, peakBin) / peakMass;
  return {
    timeHops: earliestHops + getPeakMean(delaySums),
    periodHops: getPeakMean(periodSums),
    probability: peakMass / getSum(binMasses),
  };
}
