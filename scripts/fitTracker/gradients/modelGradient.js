import {createBeatModel} from '../../../src/engine/beat/tracker/beatModel';
import {
  CONTEXT_NETWORK,
  ONSET_DELAY_HOPS,
  ONSET_NETWORK,
} from '../../../src/engine/beat/tracker/networkLayouts';
import {splitVector} from '../../../src/engine/beat/tracker/vectors';
import {getMean, getSum} from '../../../src/utils/statistics';
import {computePositionLoss} from '../losses/positionLoss';
import {mapWeights} from '../weights';
import {addScaled} from '../vectorSums';
import {createMatrixBackward} from './matrixGradient';
import {backpropagateNetwork} from './networkGradient';
import {backpropagatePosteriors, getStepLabel} from './posteriorGradient';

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
 * `posteriorLoss`, the mean of the terms that measure the tracker's output.
 */
export function computeGradients(weights, {features, getLabel}) {
  const modelStates = listModelStates(weights, features);
  const hops = modelStates.flatMap(state => state.hops);
  const contexts = modelStates.map(state => state.context);
  const gradients = mapWeights(() => 0, weights);
  const backpropagateMatrix = createMatrixBackward(weights, gradients);
  const {losses, hopGradients, contextGradients} = backpropagatePosteriors(
    modelStates,
    getLabel,
    backpropagateMatrix,
  );
  let loss = getSum(losses);

  function addPositionLoss(name, {embedding}, label, embeddingGradients) {
    const result = computePositionLoss(weights, name, embedding, label);
    loss += result.loss;
    const added = backpropagateMatrix(name, embedding, result.scoreGradients);
    addScaled(embeddingGradients, added, 1);
  }

  contexts.forEach((context, step) => {
    const label = getStepLabel(getLabel, step);
    addPositionLoss('stepPhase', context, label, contextGradients[step]);
    addPositionLoss('stepBar', context, label, contextGradients[step]);
  });
  const contextInputGradients = backpropagateNetwork(CONTEXT_NETWORK, {
    results: contexts,
    embeddingGradients: contextGradients,
    backpropagateMatrix,
  }).flatMap(inputs => splitVector(inputs, hops[0].embedding.length));

  hops.forEach((hop, index) => {
    const label = getLabel(index + 1 - ONSET_DELAY_HOPS);
    addPositionLoss('hopPhase', hop, label, hopGradients[index]);
    addScaled(hopGradients[index], contextInputGradients[index], 1);
  });
  backpropagateNetwork(ONSET_NETWORK, {
    results: hops,
    embeddingGradients: hopGradients,
    backpropagateMatrix,
  });
  return {loss, gradients, posteriorLoss: getMean(losses)};
}
