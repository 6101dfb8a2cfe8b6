// Auxiliary losses: each reads a position straight from an embedding, through a
// matrix that the app does not use. The posterior's loss vanishes on the songs
// that are already tracked, so without these the networks would learn only from
// the ambiguous ones.
import {BEATS_PER_BAR} from '../../../src/constants/meter';
import {SIXTEENTHS_PER_BAR} from '../../../src/engine/beat/tracker/positionScorer';
import {BINS_PER_BEAT} from '../../../src/engine/beat/tracker/stateSpace';
import {multiplyMatrix} from '../../../src/engine/beat/tracker/vectors';
import {getSum} from '../../../src/utils/statistics';

/** Each divides a cycle of `beatCount` beats into `binCount` classes. */
export const AUXILIARY_OUTPUTS = {
  hopPhase: {beatCount: 1, binCount: BINS_PER_BEAT, lossWeight: 0.75},
  stepPhase: {beatCount: 1, binCount: BINS_PER_BEAT, lossWeight: 6},
  stepBar: {
    beatCount: BEATS_PER_BAR,
    binCount: SIXTEENTHS_PER_BAR,
    lossWeight: 8,
  },
};

/** Returns the weighted cross-entropy of the output `name`, and its gradients. */
export function computePositionLoss(weights, name, embedding, label) {
  const {beatCount, binCount, lossWeight} = AUXILIARY_OUTPUTS[name];
  const weight = label.cycleLength >= beatCount ? lossWeight : 0;
  const cycles = label.position / beatCount;
  const labelBin =
    Math.round(binCount * (cycles - Math.floor(cycles))) % binCount;
  const likelihoods = multiplyMatrix(weights[name], embedding).map(Math.exp);
  const total = getSum(likelihoods);
  return {
    loss: -weight * Math.log(likelihoods[labelBin] / total),
    scoreGradients: likelihoods.map(
      (likelihood, bin) =>
        weight * (likelihood / total - (bin === labelBin ? 1 : 0)),
    ),
  };
}
