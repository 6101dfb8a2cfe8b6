// The hidden Markov model's states. A state is a tempo and a countdown of hops
// to the next beat; its index is `tempo.startIndex + countdown`.
import {HOP_MS} from './resampler';

const MIN_TEMPO_BPM = 55;
const MAX_TEMPO_BPM = 200;
const TEMPO_COUNT = 48;
// The probability, at each beat, of a move to each adjacent tempo.
const TEMPO_STEP_PROBABILITY = 0.09;

export const PHASE_BIN_COUNT = 24;
/** The ratio between adjacent tempos. */
export const TEMPO_RATIO =
  (MAX_TEMPO_BPM / MIN_TEMPO_BPM) ** (1 / (TEMPO_COUNT - 1));
/** A countdown reaches 0 this long after the beat, when its onset is in the features. */
export const ONSET_DELAY_HOPS = 1;

function listTempos() {
  const tempos = [];
  let startIndex = 0;
  for (let tempoIndex = 0; tempoIndex < TEMPO_COUNT; tempoIndex++) {
    const tempoBpm = MIN_TEMPO_BPM * TEMPO_RATIO ** tempoIndex;
    const periodHops = 60000 / tempoBpm / HOP_MS;
    const endIndex = startIndex + Math.ceil(periodHops);
    tempos.push({periodHops, startIndex, endIndex});
    startIndex = endIndex;
  }
  return tempos;
}

/** `{periodHops, startIndex, endIndex}`, slowest first. `endIndex` is exclusive. */
export const TEMPOS = listTempos();

/** For each state, the fraction of its period that has passed since the beat. */
export const STATE_PHASES = TEMPOS.flatMap(
  ({periodHops, startIndex, endIndex}) =>
    Array.from(
      {length: endIndex - startIndex},
      (_, countdown) => 1 - countdown / periodHops,
    ),
);
export const STATE_COUNT = STATE_PHASES.length;
export const STATE_PHASE_BINS = Uint8Array.from(
  STATE_PHASES,
  phase => Math.round(phase * PHASE_BIN_COUNT) % PHASE_BIN_COUNT,
);

// A period is not a whole number of hops, so a countdown restarts at one of the
// two nearest lengths, in the proportion that keeps the mean period exact.
function listRestarts(fromIndex, {periodHops, endIndex}, probability) {
  const longProbability = probability * (periodHops % 1);
  return [
    {fromIndex, toIndex: endIndex - 1, probability: longProbability},
    {
      fromIndex,
      toIndex: endIndex - 2,
      probability: probability - longProbability,
    },
  ];
}

/** `{fromIndex, toIndex, probability}` for the states whose countdown is 0. */
export const BEAT_TRANSITIONS = TEMPOS.flatMap((tempo, tempoIndex) => {
  const slowerTempo = TEMPOS[tempoIndex - 1] ?? tempo;
  const fasterTempo = TEMPOS[tempoIndex + 1] ?? tempo;
  return [
    ...listRestarts(tempo.startIndex, slowerTempo, TEMPO_STEP_PROBABILITY),
    ...listRestarts(tempo.startIndex, tempo, 1 - 2 * TEMPO_STEP_PROBABILITY),
    ...listRestarts(tempo.startIndex, fasterTempo, TEMPO_STEP_PROBABILITY),
  ];
});
