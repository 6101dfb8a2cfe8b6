import {createBeatModel} from '../../../src/engine/beat/tracker/beatModel';
import {
  HOPS_PER_STEP,
  STEP_MS,
} from '../../../src/engine/beat/tracker/resampler';
import {addVectors} from '../../../src/engine/beat/tracker/vectors';
import {getMean} from '../../../src/utils/statistics';
import {computePhaseLoss} from '../losses/phaseLoss';
import {computePosteriorLoss} from '../losses/posteriorLoss';
import {mapWeights} from '../weights';
import {createFilterBackward} from './filterGradient';
import {createMatrixBackward} from './matrixGradient';
import {createNetworkBackward} from './networkGradient';
import {backpropagatePositions} from './positionGradient';
import {createTempoBackward} from './tempoGradient';

// The tracker needs a few beats to lock, so earlier posteriors have no loss.
const FIRST_LOSS_STEP = 3000 / STEP_MS;
const LOSS_INTERVAL_STEPS = 4;

function listModelStates(weights, features) {
  const modelStates = [];
  const model = createBeatModel(weights, state => {
    const masses = state.posterior.masses.slice();
    modelStates.push({...state, posterior: {...state.posterior, masses}});
  });
  features.forEach(model.addFeatures);
  return modelStates;
}

/**
 * Runs the app's own model over an excerpt, then backpropagates through time.
 * Returns the `loss`, its `gradients` in the shape of `weights`, and
 * `posteriorLoss`, the part of the loss that measures the tracker's output.
 */
export function computeGradients(weights, {features, labels}) {
  const modelStates = listModelStates(weights, features);

  const gradientSums = mapWeights(() => 0, weights);
  const backpropagateMatrix = createMatrixBackward(weights, gradientSums);
  const filter = createFilterBackward();
  const tempoScorer = createTempoBackward(modelStates, backpropagateMatrix);
  const network = createNetworkBackward(
    weights.hidden.length,
    backpropagateMatrix,
  );
  const posteriorLosses = [];
  let phaseLossSum = 0;

  function backpropagateHop(activations, hopIndex, positionGradients) {
    const {embedding} = activations;
    const phaseLoss = computePhaseLoss(weights, embedding, labels[hopIndex]);
    phaseLossSum += phaseLoss.loss;
    const accentGradients = tempoScorer.backpropagateHop(hopIndex);
    const embeddingGradients = [
      positionGradients,
      backpropagateMatrix('accent', embedding, accentGradients),
      backpropagateMatrix('phase', embedding, phaseLoss.scoreGradients),
    ].reduce(addVectors);
    network.backpropagateHop(activations, hopIndex, embeddingGradients);
  }

  function backpropagateStep(state, stepIndex) {
    const firstHop = stepIndex * HOPS_PER_STEP;
    if (stepIndex >= FIRST_LOSS_STEP && stepIndex % LOSS_INTERVAL_STEPS === 0) {
      const label = labels[firstHop + HOPS_PER_STEP - 1];
      const stepLoss = computePosteriorLoss(state, label, filter.massGradients);
      posteriorLosses.push(stepLoss.loss);
      tempoScorer.addSalienceGradients(stepLoss.salienceGradients);
    }
    const {binGradients, tempoGradients} = filter.backpropagateStep(
      state,
      stepIndex,
      modelStates[stepIndex - 1]?.posterior.totalMass ?? 1,
    );
    tempoScorer.addLikelihoodGradients(tempoGradients);
    const positionGradients = backpropagatePositions(
      state.hops.map(hop => hop.embedding),
      binGradients,
      backpropagateMatrix,
    );
    for (let hop = HOPS_PER_STEP - 1; hop >= 0; hop--) {
      backpropagateHop(state.hops[hop], firstHop + hop, positionGradients[hop]);
    }
  }

  for (let index = modelStates.length - 1; index >= 0; index--) {
    backpropagateStep(modelStates[index], index);
  }
  const posteriorLoss = getMean(posteriorLosses);
  return {
    posteriorLoss,
    loss: posteriorLoss + phaseLossSum / posteriorLosses.length,
    gradients: mapWeights(sum => sum / posteriorLosses.length, gradientSums),
  };
}
