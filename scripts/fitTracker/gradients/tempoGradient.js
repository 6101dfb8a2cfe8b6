import {AUTOCORRELATION_DECAY} from '../../../src/engine/beat/tracker/autocorrelation';
import {TEMPO_COUNT} from '../../../src/engine/beat/tracker/stateSpace';
import {
  isTempoUpdateHop,
  LAG_COUNT,
  LAG_WINDOWS,
  TEMPO_LIKELIHOOD_SCALE,
} from '../../../src/engine/beat/tracker/tempoScorer';
import {createZeroVector} from '../../../src/engine/beat/tracker/vectors';
import {addScaled} from '../vectorSums';

/** The backward pass of `autocorrelation.js` over a whole `signal`. */
function createAutocorrelationBackward(signal) {
  const lagGradients = createZeroVector(LAG_COUNT);
  const signalGradients = new Float64Array(signal.length);

  function backpropagateHop(hopIndex) {
    const lagCount = Math.min(LAG_COUNT, hopIndex + 1);
    for (let lag = 0; lag < lagCount; lag++) {
      const productGradient = (1 - AUTOCORRELATION_DECAY) * lagGradients[lag];
      signalGradients[hopIndex] += productGradient * signal[hopIndex - lag];
      signalGradients[hopIndex - lag] += productGradient * signal[hopIndex];
      lagGradients[lag] *= AUTOCORRELATION_DECAY;
    }
  }

  return {lagGradients, signalGradients, backpropagateHop};
}

/** The backward pass of `tempoScorer.js`. */
export function createTempoBackward(hops, backpropagateMatrix) {
  const channels = hops[0].accents.map((_, accentIndex) =>
    createAutocorrelationBackward(
      Float64Array.from(hops, hop => hop.accents[accentIndex]),
    ),
  );
  // These sum over the hops that share one update of the scores.
  const likelihoodGradients = createZeroVector(TEMPO_COUNT);
  const salienceGradients = createZeroVector(TEMPO_COUNT);
  let remainingHopCount = hops.length;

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

  function backpropagateHop(hopIndex) {
    if (isTempoUpdateHop(hopIndex)) {
      hops[hopIndex].tempoScores.forEach(backpropagateScore);
      likelihoodGradients.fill(0);
      salienceGradients.fill(0);
    }
    channels.forEach(channel => channel.backpropagateHop(hopIndex));
  }

  /** Later gradients are those of the scores after `hopCount` hops. */
  function rewindTo(hopCount) {
    while (remainingHopCount > hopCount) {
      remainingHopCount -= 1;
      backpropagateHop(remainingHopCount);
    }
  }

  return {
    addLikelihoodGradients: gradients =>
      addScaled(likelihoodGradients, gradients, TEMPO_LIKELIHOOD_SCALE),
    addSalienceGradients: gradients =>
      addScaled(salienceGradients, gradients, 1),
    rewindTo,
    getAccentGradients: hopIndex =>
      channels.map(channel => channel.signalGradients[hopIndex]),
  };
}
