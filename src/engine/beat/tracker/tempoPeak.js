import {getSum} from '../../../utils/statistics';
import {PERIODS_HOPS} from './stateSpace';
import {findMaxIndex, getDotProduct} from './vectors';

const PEAK_RADIUS = 3;

/**
 * Finds the most probable tempo once each mass is weighted by its salience.
 * `periodHops` and `probability` take in its neighbors, and `totalMass` is the
 * sum of all weighted masses.
 */
export function findTempoPeak({tempoMasses}, tempoScores) {
  const masses = tempoMasses.map(
    (mass, index) => mass * tempoScores[index].salience,
  );
  const tempoIndex = findMaxIndex(masses);
  const startIndex = Math.max(0, tempoIndex - PEAK_RADIUS);
  const peakMasses = masses.slice(startIndex, tempoIndex + PEAK_RADIUS + 1);
  const peakMass = getSum(peakMasses);
  const totalMass = getSum(masses);
  return {
    tempoIndex,
    periodHops: getDotProduct(peakMasses, PERIODS_HOPS, startIndex) / peakMass,
    probability: peakMass / totalMass,
    totalMass,
  };
}
