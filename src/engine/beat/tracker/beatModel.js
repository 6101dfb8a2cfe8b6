import {createForwardFilter} from './forwardFilter';
import {CONTEXT_NETWORK, ONSET_NETWORK} from './networkLayouts';
import {scorePositions} from './positionScorer';
import {HOPS_PER_STEP} from './resampler';
import {createResidualNetwork} from './residualNetwork';
import {findTempoPeak} from './tempoPeak';
import {createTempoScorer} from './tempoScorer';
import {multiplyMatrix} from './vectors';

/** Filtering runs this many hops after scoring, to spread the CPU cost. */
export const FILTER_DELAY_HOPS = 2;
// The weights of a constant input are a network's biases.
const BIAS_INPUT = [1];

/**
 * The tracker's fitted part: from onset features to a posterior over states.
 * @param {(modelState: object) => void} onStep Called once a step is filtered.
 */
export function createBeatModel(weights, onStep) {
  const embedHop = createResidualNetwork(weights, ONSET_NETWORK);
  const embedStep = createResidualNetwork(weights, CONTEXT_NETWORK);
  const tempoScorer = createTempoScorer(weights);
  const filter = createForwardFilter();
  let hops = [];
  let scoredStep = null;

  function scoreStep() {
    const embeddings = hops.map(hop => hop.embedding);
    const context = embedStep([].concat(...embeddings, BIAS_INPUT));
    const likelihoodsByGroup = scorePositions(weights, {hops, context});
    scoredStep = {hops, context, likelihoodsByGroup};
    hops = [];
  }

  function filterStep(tempoScores) {
    const {likelihoodsByGroup} = scoredStep;
    const posterior = filter.updatePosterior(likelihoodsByGroup, tempoScores);
    const tempoPeak = findTempoPeak(posterior, tempoScores);
    onStep({...scoredStep, tempoScores, posterior, tempoPeak});
  }

  /** Call once per hop. */
  function addFeatures(features) {
    const {embedding, inputs, activations} = embedHop(
      features.inputs.concat(BIAS_INPUT),
    );
    const accents = multiplyMatrix(weights.accent, embedding);
    const tempoScores = tempoScorer.scoreTempos(accents);
    hops.push({features, embedding, inputs, activations, accents, tempoScores});
    if (hops.length === HOPS_PER_STEP) {
      scoreStep();
    } else if (hops.length === FILTER_DELAY_HOPS && scoredStep) {
      filterStep(tempoScores);
    }
  }

  return {addFeatures, autocorrelations: tempoScorer.autocorrelations};
}
