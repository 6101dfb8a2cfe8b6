import {BINS_PER_BEAT} from '../../../src/engine/beat/tracker/stateSpace';
import {multiplyMatrix} from '../../../src/engine/beat/tracker/vectors';
import {getSum} from '../../../src/utils/statistics';

const LOSS_WEIGHT = 0.5;

/**
 * An auxiliary loss: the cross-entropy of the beat phase, read from one hop's
 * embedding. The posterior's loss vanishes on the songs that are already tracked,
 * so without this the network would learn only from the ambiguous ones.
 */
export function computePhaseLoss(weights, embedding, label) {
  const labelBin = Math.floor(
    BINS_PER_BEAT * (label.phase - Math.floor(label.phase)),
  );
  const likelihoods = multiplyMatrix(weights.phase, embedding).map(Math.exp);
  const total = getSum(likelihoods);
  return {
    loss: -LOSS_WEIGHT * Math.log(likelihoods[labelBin] / total),
    scoreGradients: likelihoods.map(
      (likelihood, bin) =>
        LOSS_WEIGHT * (likelihood / total - (bin === labelBin ? 1 : 0)),
    ),
  };
}
