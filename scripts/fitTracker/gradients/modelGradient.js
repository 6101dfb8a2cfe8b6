import {createBeatModel} from '../../../src/engine/beat/tracker/beatModel';
import {HOP_MS} from '../../../src/engine/beat/tracker/resampler';
import {getMean} from '../../../src/utils/statistics';
import {computeHopLoss} from '../loss';
import {mapWeights} from '../weights';
import {createFilterBackward} from './filterGradient';
import {createMatrixBackward} from './matrixGradient';
import {createNetworkBackward} from './networkGradient';
import {createTempoBackward} from './tempoGradient';

// The tracker needs a few beats to lock, so earlier hops have no loss.
const FIRST_LOSS_HOP = 3000 / HOP_MS;
const LOSS_INTERVAL_HOPS = 8;

/**
 * Runs the app's own model over an excerpt, then backpropagates through time.
 * Returns the mean `loss` and its `gradients`, in the shape of `weights`.
 */
export function computeGradients(weights, {features, labels}) {
  const modelStates = features.map(createBeatModel(weights).processFeatures);

  const gradientSums = mapWeights(() => 0, weights);
  const backpropagateMatrix = createMatrixBackward(weights, gradientSums);
  const filter = createFilterBackward();
  const tempoScorer = createTempoBackward(modelStates, backpropagateMatrix);
  const network = createNetworkBackward(
    weights.hidden.length,
    backpropagateMatrix,
  );
  const losses = [];

  for (let hopIndex = modelStates.length - 1; hopIndex >= 0; hopIndex--) {
    const state = modelStates[hopIndex];
    if (hopIndex >= FIRST_LOSS_HOP && hopIndex % LOSS_INTERVAL_HOPS === 0) {
      const hopLoss = computeHopLoss(state, labels[hopIndex]);
      losses.push(hopLoss.loss);
      filter.addMassGradients(hopLoss.massGradients);
      tempoScorer.addSalienceGradients(hopLoss.salienceGradients);
    }
    const {phaseGradients, tempoGradients} = filter.backpropagateHop(
      state,
      modelStates[hopIndex - 1]?.posterior.totalMass ?? 1,
    );
    const accentGradients = tempoScorer.backpropagateHop(
      hopIndex,
      tempoGradients,
    );
    network.backpropagateHop(state, {
      hopIndex,
      phaseGradients,
      accentGradients,
    });
  }
  return {
    loss: getMean(losses),
    gradients: mapWeights(sum => sum / losses.length, gradientSums),
  };
}
