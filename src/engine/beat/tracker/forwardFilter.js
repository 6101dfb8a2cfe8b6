import {getGroupIndex} from './positionScorer';
import {BINS_PER_BAR, STATE_COUNT, TEMPO_COUNT} from './stateSpace';
import {
  countAdvancedBins,
  diffuseMasses,
  JUMP_PROBABILITY,
} from './transitions';

/**
 * The forward algorithm of the hidden Markov model in `stateSpace.js`. In a
 * posterior, a state's probability is `masses[index] / totalMass`, and
 * `tempoMasses` holds the sum of each tempo's masses.
 */
export function createForwardFilter() {
  const diffusedMasses = new Float64Array(STATE_COUNT);
  const masses = new Float64Array(STATE_COUNT).fill(1 / STATE_COUNT);
  let posterior = {masses, totalMass: 1};
  let stepIndex = 0;

  /** Call once per step. Returns the new posterior, which reuses `masses`. */
  function updatePosterior(likelihoodsByGroup, tempoScores) {
    diffuseMasses(masses, diffusedMasses, stepIndex);
    const jumpMass = JUMP_PROBABILITY * posterior.totalMass;
    const binCount = BINS_PER_BAR;
    const tempoMasses = [];
    let totalMass = 0;
    for (let tempoIndex = 0; tempoIndex < TEMPO_COUNT; tempoIndex++) {
      const startIndex = tempoIndex * binCount;
      const binLikelihoods = likelihoodsByGroup[getGroupIndex(tempoIndex)];
      const advance = countAdvancedBins(tempoIndex, stepIndex);
      // Dividing by the previous total prevents overflow and underflow.
      const scale = tempoScores[tempoIndex].likelihood / posterior.totalMass;
      let tempoMass = 0;
      for (let bin = 0; bin < binCount; bin++) {
        const fromBin =
          bin < advance ? bin - advance + binCount : bin - advance;
        const priorMass = diffusedMasses[startIndex + fromBin] + jumpMass;
        const mass = priorMass * scale * binLikelihoods[bin];
        masses[startIndex + bin] = mass;
        tempoMass += mass;
      }
      tempoMasses.push(tempoMass);
      totalMass += tempoMass;
    }
    stepIndex += 1;
    posterior = {masses, tempoMasses, totalMass};
    return posterior;
  }

  return {updatePosterior};
}
