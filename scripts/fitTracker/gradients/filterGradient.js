import {
  getGroupIndex,
  TEMPO_GROUPS,
} from '../../../src/engine/beat/tracker/positionScorer';
import {
  BINS_PER_BAR,
  STATE_COUNT,
  TEMPO_COUNT,
} from '../../../src/engine/beat/tracker/stateSpace';
import {
  countAdvancedBins,
  diffuseMasses,
  JUMP_PROBABILITY,
} from '../../../src/engine/beat/tracker/transitions';

/**
 * The backward pass of `forwardFilter.js`. The loss does not depend on the
 * posterior's scale, so the normalizing divisor counts as a constant. Add the
 * gradients of a step's own loss to `massGradients` before backpropagating it.
 */
export function createFilterBackward() {
  const massGradients = new Float64Array(STATE_COUNT);
  const priorGradients = new Float64Array(STATE_COUNT);

  /** Returns the gradients of the log-likelihoods of the bins and the tempos. */
  function backpropagateStep(modelState, stepIndex, previousTotalMass) {
    const {likelihoodsByGroup, tempoScores, posterior} = modelState;
    const {masses} = posterior;
    const binCount = BINS_PER_BAR;
    const sumsByGroup = TEMPO_GROUPS.map(() => new Float64Array(binCount));
    const tempoGradients = [];
    let gradientSum = 0;
    for (let tempoIndex = 0; tempoIndex < TEMPO_COUNT; tempoIndex++) {
      const startIndex = tempoIndex * binCount;
      const binLikelihoods = likelihoodsByGroup[getGroupIndex(tempoIndex)];
      const binGradients = sumsByGroup[getGroupIndex(tempoIndex)];
      const advance = countAdvancedBins(tempoIndex, stepIndex);
      const scale = tempoScores[tempoIndex].likelihood / previousTotalMass;
      let tempoGradient = 0;
      for (let bin = 0; bin < binCount; bin++) {
        const fromBin =
          bin < advance ? bin - advance + binCount : bin - advance;
        const massGradient = massGradients[startIndex + bin];
        const logGradient = massGradient * masses[startIndex + bin];
        const priorGradient = massGradient * scale * binLikelihoods[bin];
        binGradients[bin] += logGradient;
        tempoGradient += logGradient;
        priorGradients[startIndex + fromBin] = priorGradient;
        gradientSum += priorGradient;
      }
      tempoGradients.push(tempoGradient);
    }
    diffuseMasses(priorGradients, massGradients, stepIndex);
    const jumpGradient = JUMP_PROBABILITY * gradientSum;
    for (let index = 0; index < massGradients.length; index++) {
      massGradients[index] += jumpGradient;
    }
    const gradientsByGroup = sumsByGroup.map(sums => Array.from(sums));
    return {gradientsByGroup, tempoGradients};
  }

  return {massGradients, backpropagateStep};
}
