import {AUTOCORRELATION_DECAY} from '../../../src/engine/beat/tracker/autocorrelation';
import {TEMPOS} from '../../../src/engine/beat/tracker/stateSpace';
import {
  LAG_COUNT,
  LAG_WINDOWS,
  TEMPO_LIKELIHOOD_SCALE,
  TEMPO_UPDATE_INTERVAL_HOPS,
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
  const channels = modelStates[0].activations.accents.map((_, accentIndex) =>
    createAutocorrelationBackward(
      Float64Array.from(
        modelStates,
        state => state.activations.accents[accentIndex],
      ),
    ),
  );
  // These sum over the hops that share one update of the scores.
  const likelihoodGradients = createZeroVector(TEMPOS.length);
  const salienceGradients = createZeroVector(TEMPOS.length);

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

  /** Takes the tempos' log-likelihood gradients, and returns the accents' ones. */
  function backpropagateHop(hopIndex, tempoGradients) {
    addScaled(likelihoodGradients, tempoGradients, TEMPO_LIKELIHOOD_SCALE);
    if (hopIndex % TEMPO_UPDATE_INTERVAL_HOPS === 0) {
      modelStates[hopIndex].tempoScores.forEach(backpropagateScore);
      likelihoodGradients.fill(0);
      salienceGradients.fill(0);
    }
    return channels.map(channel => channel.backpropagateHop(hopIndex));
  }

  return {
    addSalienceGradients: gradients =>
      addScaled(salienceGradients, gradients, 1),
    backpropagateHop,
  };
}
