import {BEATS_PER_BAR} from '../../../constants/meter';
import {
  BINS_PER_BAR,
  BINS_PER_BEAT,
  PERIODS_HOPS,
  STATE_COUNT,
  STATE_DELAY_HOPS,
} from './stateSpace';
import {createZeroVector, findMaxIndex, getDotProduct} from './vectors';

// The probability that a beat in each nearby hop is within 70 ms of the middle one.
const TOLERANCE_WINDOW = [0.4, 0.8, 0.95, 1, 0.95, 0.8, 0.4];
const PADDING_HOPS = (TOLERANCE_WINDOW.length - 1) / 2;
const WINDOW_POSITION_COUNT = Math.ceil(PERIODS_HOPS[0]) + 1;
const HISTOGRAM_LENGTH = WINDOW_POSITION_COUNT + 2 * PADDING_HOPS;
// Improbable states are skipped. At least one state always exceeds this.
const MIN_STATE_PROBABILITY = 0.5 / STATE_COUNT;

const createHistogram = () => createZeroVector(HISTOGRAM_LENGTH);

/**
 * Sums the states' salience-weighted masses by the delay from `earliestHops` to
 * their next beat. `delaySums` holds the mass-weighted exact delays, and
 * `positionMasses` one histogram for each bar position of that beat.
 */
function buildHistograms({posterior, tempoScores}, earliestHops, minMass) {
  const beatMasses = createHistogram();
  const delaySums = createHistogram();
  const positionMasses = Array.from({length: BEATS_PER_BAR}, createHistogram);

  function addState(mass, bin, periodHops) {
    const beats =
      bin / BINS_PER_BEAT + (STATE_DELAY_HOPS + earliestHops) / periodHops;
    const nextBeat = Math.ceil(beats);
    const delayHops = (nextBeat - beats) * periodHops;
    const barPosition = nextBeat % BEATS_PER_BAR;
    const index = PADDING_HOPS + Math.round(delayHops);
    beatMasses[index] += mass;
    delaySums[index] += mass * delayHops;
    positionMasses[barPosition][index] += mass;
  }

  tempoScores.forEach(({salience}, tempoIndex) => {
    if (salience * posterior.tempoMasses[tempoIndex] < minMass) {
      return;
    }
    const startIndex = tempoIndex * BINS_PER_BAR;
    for (let bin = 0; bin < BINS_PER_BAR; bin++) {
      const mass = salience * posterior.masses[startIndex + bin];
      if (mass >= minMass) {
        addState(mass, bin, PERIODS_HOPS[tempoIndex]);
      }
    }
  });
  return {beatMasses, delaySums, positionMasses};
}

/**
 * Returns the mode of the distribution of the first beat after `earliestHops`.
 * Times are in hops from the end of the step that produced `modelState`.
 * `barProbability` is that of `barPosition`, given the beat.
 * @returns {{timeHops: number, periodHops: number, probability: number,
 *   barPosition: number, barProbability: number}}
 */
export function predictNextBeat(modelState, earliestHops) {
  const {totalMass} = modelState.tempoPeak;
  const {beatMasses, delaySums, positionMasses} = buildHistograms(
    modelState,
    earliestHops,
    MIN_STATE_PROBABILITY * totalMass,
  );
  const peakIndex = findMaxIndex(
    Array.from({length: WINDOW_POSITION_COUNT}, (_, startIndex) =>
      getDotProduct(TOLERANCE_WINDOW, beatMasses, startIndex),
    ),
  );
  const sumPeak = values => getDotProduct(TOLERANCE_WINDOW, values, peakIndex);
  const peakMass = sumPeak(beatMasses);
  const barPosition = findMaxIndex(positionMasses.map(sumPeak));
  return {
    timeHops: earliestHops + sumPeak(delaySums) / peakMass,
    periodHops: modelState.tempoPeak.periodHops,
    probability: peakMass / totalMass,
    barPosition,
    barProbability: sumPeak(positionMasses[barPosition]) / peakMass,
  };
}
