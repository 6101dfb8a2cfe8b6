import {rotateBins} from '../../../src/engine/beat/tracker/positionScorer';
import {BINS_PER_BEAT} from '../../../src/engine/beat/tracker/stateSpace';
import {
  addVectors,
  createZeroVector,
} from '../../../src/engine/beat/tracker/vectors';

/** The backward pass of `positionScorer.js`. Returns each embedding's gradient. */
export function backpropagatePositions(
  embeddings,
  binGradients,
  backpropagateMatrix,
) {
  const sumGradients = backpropagateMatrix(
    'bar',
    embeddings.reduce(addVectors),
    binGradients,
  );
  const beatGradients = createZeroVector(BINS_PER_BEAT);
  binGradients.forEach((gradient, bin) => {
    beatGradients[bin % BINS_PER_BEAT] += gradient;
  });
  return embeddings.map((embedding, hop) => {
    const scoreGradients = rotateBins(
      beatGradients,
      hop + 1 - embeddings.length,
    );
    return addVectors(
      sumGradients,
      backpropagateMatrix('beat', embedding, scoreGradients),
    );
  });
}
