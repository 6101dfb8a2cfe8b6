import {createForwardFilter} from './forwardFilter';
import {createOnsetNetwork} from './onsetNetwork';
import {scorePositions} from './positionScorer';
import {HOPS_PER_STEP} from './resampler';
import {findTempoPeak} from './tempoPeak';
import {createTempoScorer} from './tempoScorer';

/**
 * The tracker's fitted part: from onset features to a posterior over states.
 * @param {(modelState: object) => void} onStep Called after a step's last hop.
 */
export function createBeatModel(weights, onStep) {
  const network = createOnsetNetwork(weights);
  const tempoScorer = createTempoScorer(weights);
  const filter = createForwardFilter();
  let hops = [];

  /** Call once per hop. */
  function addFeatures(features) {
    const activations = network.computeActivations(features);
    const tempoScores = tempoScorer.scoreTempos(activations.accents);
    hops.push(activations);
    if (hops.length < HOPS_PER_STEP) {
      return;
    }
    const embeddings = hops.map(hop => hop.embedding);
    const binLikelihoods = scorePositions(weights, embeddings);
    const posterior = filter.updatePosterior(binLikelihoods, tempoScores);
    const tempoPeak = findTempoPeak(posterior, tempoScores);
    onStep({hops, binLikelihoods, tempoScores, posterior, tempoPeak});
    hops = [];
  }

  return {addFeatures, autocorrelations: tempoScorer.autocorrelations};
}
