// The hidden Markov model's states. A state is a tempo and a position in the
// bar; its index is `tempoIndex * BINS_PER_BAR + bin`, and bin 0 is the downbeat.
import {HOP_MS, HOPS_PER_STEP} from './resampler';

const MIN_TEMPO_BPM = 55;
const MAX_TEMPO_BPM = 200;
export const TEMPO_COUNT = 48;
/** The ratio between adjacent tempos. */
export const TEMPO_RATIO =
  (MAX_TEMPO_BPM / MIN_TEMPO_BPM) ** (1 / (TEMPO_COUNT - 1));
/** The period of each tempo, slowest first. */
export const PERIODS_HOPS = Array.from(
  {length: TEMPO_COUNT},
  (_, index) => 60000 / (MIN_TEMPO_BPM * TEMPO_RATIO ** index) / HOP_MS,
);

export const BEATS_PER_BAR = 4;
/** At a typical tempo, 129 BPM, the position advances by one bin per hop. */
export const BINS_PER_BEAT = 20;
export const BINS_PER_BAR = BEATS_PER_BAR * BINS_PER_BEAT;
export const STATE_COUNT = TEMPO_COUNT * BINS_PER_BAR;

/**
 * A state describes the music this long before the end of its step: the middle
 * of the step, less the hop that an onset takes to reach the features.
 */
export const STATE_DELAY_HOPS = (HOPS_PER_STEP - 1) / 2 + 1;
