import {createForwardFilter} from './forwardFilter';
import {createOnsetNetwork} from './onsetNetwork';
import {createTempoScorer} from './tempoScorer';

/** The tracker's fitted part: from onset features to a posterior over states. */
export function createBeatModel(weights) {
  const network = createOnsetNetwork(weights);
  const tempoScorer = createTempoScorer(weights);
  const filter = createForwardFilter();

  /** Call once per hop. Returns the model's state after that hop. */
  function processFeatures(features) {
    const activations = network.computeActivations(features);
    const tempoScores = tempoScorer.scoreTempos(activations.accents);
    const posterior = filter.updatePosterior(
      activations.phaseScores,
      tempoScores,
    );
    return {features, activations, tempoScores, posterior};
  }

  return {processFeatures, autocorrelations: tempoScorer.autocorrelations};
}
