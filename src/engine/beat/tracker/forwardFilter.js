import {
  BEAT_TRANSITIONS,
  STATE_COUNT,
  STATE_PHASE_BINS,
  TEMPOS,
} from './stateSpace';

/** The probability per hop of a jump to any one state, as at a change of song. */
export const JUMP_PROBABILITY = 1e-4 / STATE_COUNT;

/** Decrements every countdown, and restarts those that were at 0. */
function advanceStates(masses) {
  const advancedMasses = new Float64Array(STATE_COUNT);
  advancedMasses.set(masses.subarray(1));
  // The shift moved each tempo's first state into the preceding tempo.
  TEMPOS.forEach(({endIndex}) => {
    advancedMasses[endIndex - 1] = 0;
  });
  BEAT_TRANSITIONS.forEach(({fromIndex, toIndex, probability}) => {
    advancedMasses[toIndex] += probability * masses[fromIndex];
  });
  return advancedMasses;
}

/**
 * The forward algorithm of the hidden Markov model in `stateSpace.js`. In a
 * posterior, a state's probability is `masses[index] / totalMass`.
 */
export function createForwardFilter() {
  let posterior = {
    masses: new Float64Array(STATE_COUNT).fill(1),
    totalMass: STATE_COUNT,
  };

  /** Call once per hop. Returns the new posterior. */
  function updatePosterior(phaseScores, tempoScores) {
    const phaseLikelihoods = phaseScores.map(Math.exp);
    const masses = advanceStates(posterior.masses);
    const jumpMass = JUMP_PROBABILITY * posterior.totalMass;
    let totalMass = 0;
    for (let tempoIndex = 0; tempoIndex < TEMPOS.length; tempoIndex++) {
      const {startIndex, endIndex} = TEMPOS[tempoIndex];
      // Dividing by the previous total prevents overflow and underflow.
      const scale = tempoScores[tempoIndex].likelihood / posterior.totalMass;
      for (let index = startIndex; index < endIndex; index++) {
        const likelihood = scale * phaseLikelihoods[STATE_PHASE_BINS[index]];
        const mass = (masses[index] + jumpMass) * likelihood;
        masses[index] = mass;
        totalMass += mass;
      }
    }
    posterior = {masses, totalMass};
    return posterior;
  }

  return {updatePosterior};
}
