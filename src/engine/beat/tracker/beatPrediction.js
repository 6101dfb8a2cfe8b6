import {getSum} from '../../../utils/statistics';
import {ONSET_DELAY_HOPS, TEMPOS} from './stateSpace';
import {createZeroVector, getDotProduct} from './vectors';

// The probability that a beat in each nearby hop is within 70 ms of the middle one.
const TOLERANCE_WINDOW = [0.4, 0.8, 0.95, 1, 0.95, 0.8, 0.4];
const PADDING_BIN_COUNT = (TOLERANCE_WINDOW.length - 1) / 2;
const BIN_COUNT = Math.ceil(TEMPOS[0].periodHops) + TOLERANCE_WINDOW.length;
const WINDOW_POSITION_COUNT = BIN_COUNT - TOLERANCE_WINDOW.length + 1;
const MIN_STATE_PROBABILITY = 1e-5;
const TEMPO_PEAK_RADIUS = 3;
const PERIODS_HOPS = TEMPOS.map(tempo => tempo.periodHops);

/**
 * Sums the states' masses by tempo, and by the delay from `earliestHops` to
 * their next beat. `delaySums` holds each bin's mass-weighted exact delays.
 */
function buildHistograms({posterior, tempoScores}, earliestHops) {
  const binMasses = createZeroVector(BIN_COUNT);
  const delaySums = createZeroVector(BIN_COUNT);
  const tempoMasses = createZeroVector(TEMPOS.length);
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
    tempoMasses[tempoIndex] += mass;
  }

  TEMPOS.forEach(({startIndex, endIndex}, tempoIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      if (masses[index] > minMass) {
        addState(index, tempoIndex);
      }
    }
  });
  return {binMasses, delaySums, tempoMasses};
}

/** Interpolates the period between the most probable tempo and its neighbors. */
function getDominantPeriod(tempoMasses) {
  const peakIndex = tempoMasses.indexOf(Math.max(...tempoMasses));
  const startIndex = Math.max(0, peakIndex - TEMPO_PEAK_RADIUS);
  const peakMasses = tempoMasses.slice(
    startIndex,
    peakIndex + TEMPO_PEAK_RADIUS + 1,
  );
  return (
    getDotProduct(peakMasses, PERIODS_HOPS, startIndex) / getSum(peakMasses)
  );
}

/**
 * Returns the mode of the distribution of the first beat after `earliestHops`.
 * Times are in hops from the end of the hop that produced `modelState`.
 * @returns {{timeHops: number, periodHops: number, probability: number}}
 */
export function predictNextBeat(modelState, earliestHops) {
  const {binMasses, delaySums, tempoMasses} = buildHistograms(
    modelState,
    earliestHops,
  );
  const windowMasses = binMasses
    .slice(0, WINDOW_POSITION_COUNT)
    .map((_, startBin) => getDotProduct(TOLERANCE_WINDOW, binMasses, startBin));
  const peakMass = Math.max(...windowMasses);
  const peakBin = windowMasses.indexOf(peakMass);
  const peakDelaySum = getDotProduct(TOLERANCE_WINDOW, delaySums, peakBin);
  return {
    timeHops: earliestHops + peakDelaySum / peakMass,
    periodHops: getDominantPeriod(tempoMasses),
    probability: peakMass / getSum(binMasses),
  };
}
