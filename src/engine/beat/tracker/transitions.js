// Between steps, every state advances through the bar at its tempo, and some of
// its probability diffuses to its neighbors.
import {clamp} from '../../../utils/math';
import {HOPS_PER_STEP} from './resampler';
import {
  BINS_PER_BAR,
  BINS_PER_BEAT,
  PERIODS_HOPS,
  STATE_COUNT,
  TEMPO_COUNT,
} from './stateSpace';

/** The probability per step of a jump to any one state, as at a change of song. */
export const JUMP_PROBABILITY = 4e-6 / STATE_COUNT;

const listNeighbors = (tempoOffset, binOffset) =>
  Uint16Array.from({length: STATE_COUNT}, (_, index) => {
    const tempoIndex = Math.floor(index / BINS_PER_BAR) + tempoOffset;
    const bin = (index + BINS_PER_BAR + binOffset) % BINS_PER_BAR;
    return clamp(tempoIndex, 0, TEMPO_COUNT - 1) * BINS_PER_BAR + bin;
  });

const createAxis = ({tempoOffset = 0, binOffset = 0, probability}) => ({
  lowerIndices: listNeighbors(-tempoOffset, -binOffset),
  upperIndices: listNeighbors(tempoOffset, binOffset),
  probability,
});

const TEMPO_AXIS = createAxis({tempoOffset: 1, probability: 0.12});
// The drift of music whose tempo lies between two of the model's.
const DRIFT_AXIS = createAxis({binOffset: 1, probability: 0.22});
// A bar of three or five beats. Two of these make a bar of two.
const BAR_LENGTH_AXIS = createAxis({
  binOffset: BINS_PER_BEAT,
  probability: 0.01,
});
// Diffusion is costly, so steps take these in turn, and half of them have none.
const AXIS_CYCLE = [
  TEMPO_AXIS,
  DRIFT_AXIS,
  BAR_LENGTH_AXIS,
  DRIFT_AXIS,
].flatMap(axis => [axis, null]);

/** Writes the diffused `masses` to `outputs`. The operation is symmetric. */
export function diffuseMasses(masses, outputs, stepIndex) {
  const axis = AXIS_CYCLE[stepIndex % AXIS_CYCLE.length];
  if (axis === null) {
    outputs.set(masses);
    return;
  }
  const {lowerIndices, upperIndices, probability} = axis;
  const stayProbability = 1 - 2 * probability;
  const stateCount = masses.length;
  for (let index = 0; index < stateCount; index++) {
    outputs[index] =
      stayProbability * masses[index] +
      probability * (masses[lowerIndices[index]] + masses[upperIndices[index]]);
  }
}

/** Returns the whole bins by which a tempo advances. Their mean is exact. */
export function countAdvancedBins(tempoIndex, stepIndex) {
  const binsPerStep =
    (HOPS_PER_STEP * BINS_PER_BEAT) / PERIODS_HOPS[tempoIndex];
  return (
    Math.round(binsPerStep * (stepIndex + 1)) -
    Math.round(binsPerStep * stepIndex)
  );
}
