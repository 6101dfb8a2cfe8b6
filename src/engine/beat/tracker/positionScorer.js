import {HOPS_PER_STEP} from './resampler';
import {
  BINS_PER_BAR,
  BINS_PER_BEAT,
  getPeriodHops,
  standardizeTempo,
  TEMPO_COUNT,
} from './stateSpace';
import {addVectors, multiplyMatrix} from './vectors';

// Adjacent tempos share their likelihoods, to limit the cost.
const TEMPOS_PER_GROUP = 8;
export const SIXTEENTHS_PER_BAR = 16;
/** The sixteenth note of the bar that is nearest to each bin. */
export const BIN_SIXTEENTHS = Array.from(
  {length: BINS_PER_BAR},
  (_, bin) =>
    Math.round((SIXTEENTHS_PER_BAR * bin) / BINS_PER_BAR) % SIXTEENTHS_PER_BAR,
);

export const getGroupIndex = tempoIndex =>
  Math.floor(tempoIndex / TEMPOS_PER_GROUP);

/** `hopOffsets` holds the bins from each hop of a step to the step's middle. */
function createTempoGroup(groupIndex) {
  const middleIndex = (groupIndex + 0.5) * TEMPOS_PER_GROUP - 0.5;
  const binsPerHop = BINS_PER_BEAT / getPeriodHops(middleIndex);
  return {
    tempo: standardizeTempo(middleIndex),
    hopOffsets: Array.from({length: HOPS_PER_STEP}, (_, hop) =>
      Math.round(binsPerHop * ((HOPS_PER_STEP - 1) / 2 - hop)),
    ),
  };
}

export const TEMPO_GROUPS = Array.from(
  {length: TEMPO_COUNT / TEMPOS_PER_GROUP},
  (_, groupIndex) => createTempoGroup(groupIndex),
);

/** Moves each value `binCount` bins later in the beat, or earlier if negative. */
export const rotateBins = (values, binCount) =>
  values.slice(-binCount).concat(values.slice(0, -binCount));

/**
 * Returns the likelihood of each bin of the bar, for each tempo group. Its
 * logarithm sums linear templates: one of the beat for each hop, and for the step
 * one of the beat and one of the bar's sixteenths. The last two have a slope in
 * the tempo, since slow music divides its beats more finely than fast music.
 */
export function scorePositions(weights, {hops, context}) {
  const hopScores = hops.map(hop =>
    multiplyMatrix(weights.hopBeat, hop.embedding),
  );
  const scoreContext = matrix => multiplyMatrix(matrix, context.embedding);
  const beatScores = scoreContext(weights.beat);
  const beatSlopes = scoreContext(weights.beatSlope);
  const barScores = scoreContext(weights.bar);
  const barSlopes = scoreContext(weights.barSlope);

  return TEMPO_GROUPS.map(({tempo, hopOffsets}) => {
    const phaseScores = hopScores
      .map((scores, hop) => rotateBins(scores, hopOffsets[hop]))
      .reduce(addVectors)
      .map((score, bin) => score + beatScores[bin] + tempo * beatSlopes[bin]);
    const sixteenthScores = barScores.map(
      (score, sixteenth) => score + tempo * barSlopes[sixteenth],
    );
    return BIN_SIXTEENTHS.map((sixteenth, bin) =>
      Math.exp(sixteenthScores[sixteenth] + phaseScores[bin % BINS_PER_BEAT]),
    );
  });
}
