import {BINS_PER_BEAT} from './stateSpace';
import {addVectors, multiplyMatrix} from './vectors';

/** Moves each value `binCount` bins later in the beat, or earlier if negative. */
export const rotateBins = (values, binCount) =>
  values.slice(-binCount).concat(values.slice(0, -binCount));

/**
 * Returns the likelihood of each bin of the bar, given the embeddings of one
 * step's hops. Its logarithm sums two linear templates: a sharp one that every
 * beat shares, applied to each hop, and one of the whole bar, applied to the step.
 */
export function scorePositions(weights, embeddings) {
  const beatScores = embeddings
    .map((embedding, hop) =>
      rotateBins(
        multiplyMatrix(weights.beat, embedding),
        embeddings.length - 1 - hop,
      ),
    )
    .reduce(addVectors);
  return multiplyMatrix(weights.bar, embeddings.reduce(addVectors)).map(
    (barScore, bin) => Math.exp(barScore + beatScores[bin % BINS_PER_BEAT]),
  );
}
