import {
  BIN_SIXTEENTHS,
  rotateBins,
  SIXTEENTHS_PER_BAR,
  TEMPO_GROUPS,
} from '../../../src/engine/beat/tracker/positionScorer';
import {
  BINS_PER_BAR,
  BINS_PER_BEAT,
} from '../../../src/engine/beat/tracker/stateSpace';
import {
  addVectors,
  createZeroVector,
  splitVector,
} from '../../../src/engine/beat/tracker/vectors';
import {addScaled} from '../vectorSums';

const foldToBeat = barValues =>
  splitVector(barValues, BINS_PER_BEAT).reduce(addVectors);

function sumSixteenths(barValues) {
  const sums = createZeroVector(SIXTEENTHS_PER_BAR);
  BIN_SIXTEENTHS.forEach((sixteenth, bin) => {
    sums[sixteenth] += barValues[bin];
  });
  return sums;
}

/**
 * The backward pass of `positionScorer.js`. Returns the gradients of the step's
 * embeddings: one for each of its `hops`, and one for its `context`.
 */
export function backpropagatePositions(
  {hops, context},
  gradientsByGroup,
  backpropagateMatrix,
) {
  const beatGradientsByGroup = gradientsByGroup.map(foldToBeat);
  const sumHopGradients = hop =>
    TEMPO_GROUPS.map(({hopOffsets}, group) =>
      rotateBins(beatGradientsByGroup[group], -hopOffsets[hop]),
    ).reduce(addVectors);
  const scoreGradients = gradientsByGroup.reduce(addVectors);
  const slopeGradients = createZeroVector(BINS_PER_BAR);
  TEMPO_GROUPS.forEach(({tempo}, group) =>
    addScaled(slopeGradients, gradientsByGroup[group], tempo),
  );
  const backpropagateContext = (name, gradients) =>
    backpropagateMatrix(name, context.embedding, gradients);

  return {
    hops: hops.map(({embedding}, hop) =>
      backpropagateMatrix('hopBeat', embedding, sumHopGradients(hop)),
    ),
    context: [
      backpropagateContext('beat', foldToBeat(scoreGradients)),
      backpropagateContext('beatSlope', foldToBeat(slopeGradients)),
      backpropagateContext('bar', sumSixteenths(scoreGradients)),
      backpropagateContext('barSlope', sumSixteenths(slopeGradients)),
    ].reduce(addVectors),
  };
}
