// The hidden Markov model's states. A state is a tempo and a position in the
// bar; its index is `tempoIndex * BINS_PER_BAR + bin`, and bin 0 is the downbeat.
import {BEATS_PER_BAR} from '../../../constants/meter';
import {ONSET_DELAY_HOPS} from './networkLayouts';
import {HOP_MS, HOPS_PER_STEP} from './resampler';

// Up to 184.5 BPM. Faster music is tracked at half its tempo, as it is pulsed.
const MIN_TEMPO_BPM = 60;
const TEMPOS_PER_OCTAVE = 29;
export const TEMPO_COUNT = 48;
/** The ratio between adjacent tempos. */
export const TEMPO_RATIO = 2 ** (1 / TEMPOS_PER_OCTAVE);

export const getPeriodHops = tempoIndex =>
  60000 / (MIN_TEMPO_BPM * TEMPO_RATIO ** tempoIndex) / HOP_MS;
/** The period of each tempo, slowest first. */
export const PERIODS_HOPS = Array.from({length: TEMPO_COUNT}, (_, index) =>
  getPeriodHops(index),
);
/** Returns the log tempo, scaled to a mean of 0 and a variance of about 1. */
export const standardizeTempo = tempoIndex =>
  Math.sqrt(12) * (tempoIndex / (TEMPO_COUNT - 1) - 0.5);

/** At a typical tempo, 129 BPM, the position advances by one bin per hop. */
export const BINS_PER_BEAT = 20;
export const BINS_PER_BAR = BEATS_PER_BAR * BINS_PER_BEAT;
export const STATE_COUNT = TEMPO_COUNT * BINS_PER_BAR;

/** A state describes the music this long before the end of its step. */
export const STATE_DELAY_HOPS = (HOPS_PER_STEP - 1) / 2 + ONSET_DELAY_HOPS;
