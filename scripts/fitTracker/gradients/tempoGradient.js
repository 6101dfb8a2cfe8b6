import {AUTOCORRELATION_DECAY} from '../../../src/engine/beat/tracker/autocorrelation';
import {HOPS_PER_STEP} from '../../../src/engine/beat/tracker/resampler';
import {TEMPO_COUNT} from '../../../src/engine/beat/tracker/stateSpace';
import {
  isTempoUpdateHop,
  LAG_COUNT,
  LAG_WINDOWS,
  TEMPO_LIKELIHOOD_SCALE,
} from '../../../src/engine/beat/tracker/tempoScorer';
import {createZeroVector} from '../../../src/engine/beat/tracker/vectors';

/** Adds `scale * values` to `target`, from `startIndex` on. */
function addScaled(target, values, scale, startIndex = 0) {
  for (let index = 0; index < values.length; index++) {
    target[startIndex + index] += scale * values[index];
  }
}

/** The backward pass of `autocorrelation.js` over a whole `signal`. */
function createAutocorrelationBackward(signal) {
  const lagGradients = createZeroVector(LAG_COUNT);
  const signalGradients = new Float64Array(signal.length);

  /** Returns the gradient of `signal[hopIndex]`. */
  function backpropagateHop(hopIndex) {
    const lagCount = Math.min(LAG_COUNT, hopIndex + 1);
    for (let lag = 0; lag < lagCount; lag++) {
      const productGradient = (1 - AUTOCORRELATION_DECAY) * lagGradients[lag];
      signalGradients[hopIndex] += productGradient * signal[hopIndex - lag];
      signalGradients[hopIndex - lag] += productGradient * signal[hopIndex];
      lagGradients[lag] *= AUTOCORRELATION_DECAY;
    }
    return signalGradients[hopIndex];
  }

  return {lagGradients, backpropagateHop};
}

/** The backward pass of `tempoScorer.js`. */
export function createTempoBackward(modelStates, backpropagateMatrix) {
  const hops = modelStates.flatMap(state => state.hops);
  const channels = hops[0].accents.map((_, accentIndex) =>
    createAutocorrelationBackward(
      Float64Array.from(hops, hop => hop.accents[accentIndex]),
    ),
  );
  // These sum over the hops that share one update of the scores.
  const likelihoodGradients = createZeroVector(TEMPO_COUNT);
  const salienceGradients = createZeroVector(TEMPO_COUNT);

  function backpropagateScore({features}, tempoIndex) {
    const featureGradients = backpropagateMatrix('tempo', features, [
      likelihoodGradients[tempoIndex],
      salienceGradients[tempoIndex],
    ]);
    let featureIndex = 0;
    for (const {lagGradients} of channels) {
      for (const {startLag, lagWeights} of LAG_WINDOWS[tempoIndex]) {
        addScaled(
          lagGradients,
          lagWeights,
          featureGradients[featureIndex],
          startLag,
        );
        featureIndex += 1;
      }
    }
  }

  /** Returns the gradients of the hop's accents. */
  function backpropagateHop(hopIndex) {
    if (isTempoUpdateHop(hopIndex)) {
      const {tempoScores} = modelStates[Math.floor(hopIndex / HOPS_PER_STEP)];
      tempoScores.forEach(backpropagateScore);
      likelihoodGradients.fill(0);
      salienceGradients.fill(0);
    }
    return channels.map(channel => channel.backpropagateHop(hopIndex));
  }

  return {
    addLikelihoodGradients: gradients =>
      addScaled(likelihoodGradients, gradients, TEMPO_LIKELIHOOD_SCALE),
    addSalienceGradients: gradients =>
      addScaled(salienceGradients, gradients, 1),
    backpropagateHop,
  };
}
