import {FILTER_DELAY_HOPS} from '../../../src/engine/beat/tracker/beatModel';
import {
  HOPS_PER_STEP,
  STEP_MS,
} from '../../../src/engine/beat/tracker/resampler';
import {STATE_DELAY_HOPS} from '../../../src/engine/beat/tracker/stateSpace';
import {computePosteriorLoss} from '../losses/posteriorLoss';
import {addScaled} from '../vectorSums';
import {createFilterBackward} from './filterGradient';
import {backpropagatePositions} from './positionGradient';
import {createTempoBackward} from './tempoGradient';

// The tracker needs a few beats to lock, so earlier posteriors have no loss.
const FIRST_LOSS_STEP = 2500 / STEP_MS;
const LOSS_INTERVAL_STEPS = 4;

const getStepEndHops = stepIndex => (stepIndex + 1) * HOPS_PER_STEP;

export const getStepLabel = (getLabel, stepIndex) =>
  getLabel(getStepEndHops(stepIndex) - STATE_DELAY_HOPS);

/**
 * Returns the `losses` of the posteriors, and their sum's gradients for the
 * embedding of each hop and of each step.
 * @param {object[]} modelStates The last one has no loss, since its tempo scores
 *   belong to a hop after the last recorded one.
 */
export function backpropagatePosteriors(
  modelStates,
  getLabel,
  backpropagateMatrix,
) {
  const hops = modelStates.flatMap(state => state.hops);
  const filter = createFilterBackward();
  const tempoScorer = createTempoBackward(hops, backpropagateMatrix);
  const losses = [];
  const stepGradients = [];

  for (let index = modelStates.length - 1; index >= 0; index--) {
    const state = modelStates[index];
    tempoScorer.rewindTo(getStepEndHops(index) + FILTER_DELAY_HOPS);
    const hasLoss =
      index >= FIRST_LOSS_STEP &&
      index % LOSS_INTERVAL_STEPS === 0 &&
      state !== modelStates.at(-1);
    if (hasLoss) {
      const label = getStepLabel(getLabel, index);
      const stepLoss = computePosteriorLoss(state, label, filter.massGradients);
      losses.push(stepLoss.loss);
      tempoScorer.addSalienceGradients(stepLoss.salienceGradients);
    }
    const {gradientsByGroup, tempoGradients} = filter.backpropagateStep(
      state,
      index,
      modelStates[index - 1]?.posterior.totalMass ?? 1,
    );
    tempoScorer.addLikelihoodGradients(tempoGradients);
    stepGradients.unshift(
      backpropagatePositions(state, gradientsByGroup, backpropagateMatrix),
    );
  }

  tempoScorer.rewindTo(0);
  const hopGradients = stepGradients.flatMap(gradients => gradients.hops);
  hops.forEach(({embedding}, hop) => {
    const accentGradients = tempoScorer.getAccentGradients(hop);
    const gradients = backpropagateMatrix('accent', embedding, accentGradients);
    addScaled(hopGradients[hop], gradients, 1);
  });
  const contextGradients = stepGradients.map(gradients => gradients.context);
  return {losses, hopGradients, contextGradients};
}
