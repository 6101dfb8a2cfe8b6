import {JUMP_PROBABILITY} from '../../../src/engine/beat/tracker/forwardFilter';
import {
  BEAT_TRANSITIONS,
  PHASE_BIN_COUNT,
  STATE_COUNT,
  STATE_PHASE_BINS,
  TEMPOS,
} from '../../../src/engine/beat/tracker/stateSpace';
import {createZeroVector} from '../../../src/engine/beat/tracker/vectors';

/**
 * The backward pass of `forwardFilter.js`. The loss does not depend on the
 * posterior's scale, so the normalizing divisor counts as a constant.
 */
export function createFilterBackward() {
  const massGradients = new Float64Array(STATE_COUNT);
  const advancedGradients = new Float64Array(STATE_COUNT);

  function addMassGradients(gradients) {
    gradients.forEach((gradient, index) => {
      massGradients[index] += gradient;
    });
  }

  function backpropagateTransitions(jumpGradient) {
    for (const {startIndex, endIndex} of TEMPOS) {
      massGradients[startIndex] = jumpGradient;
      for (let index = startIndex + 1; index < endIndex; index++) {
        massGradients[index] = jumpGradient + advancedGradients[index - 1];
      }
    }
    for (const {fromIndex, toIndex, probability} of BEAT_TRANSITIONS) {
      massGradients[fromIndex] += probability * advancedGradients[toIndex];
    }
  }

  /** Returns the gradients of the log-likelihoods of the phases and the tempos. */
  function backpropagateHop(
    {activations, tempoScores, posterior},
    previousTotalMass,
  ) {
    const phaseLikelihoods = activations.phaseScores.map(Math.exp);
    const phaseGradients = createZeroVector(PHASE_BIN_COUNT);
    const tempoGradients = createZeroVector(TEMPOS.length);
    let gradientSum = 0;
    for (let tempoIndex = 0; tempoIndex < TEMPOS.length; tempoIndex++) {
      const tempo = TEMPOS[tempoIndex];
      const scale = tempoScores[tempoIndex].likelihood / previousTotalMass;
      for (let index = tempo.startIndex; index < tempo.endIndex; index++) {
        const phaseBin = STATE_PHASE_BINS[index];
        const logGradient = massGradients[index] * posterior.masses[index];
        phaseGradients[phaseBin] += logGradient;
        tempoGradients[tempoIndex] += logGradient;
        advancedGradients[index] =
          massGradients[index] * scale * phaseLikelihoods[phaseBin];
        gradientSum += advancedGradients[index];
      }
    }
    backpropagateTransitions(JUMP_PROBABILITY * gradientSum);
    return {phaseGradients, tempoGradients};
  }

  return {addMassGradients, backpropagateHop};
}
