import {isTooFastToPulse, MIN_PULSE_PERIOD_MS} from '../../effects/beatTiming';

/** Keeps every second beat above 180 BPM, which the flash limit would blur. */
export function createBeatDivider() {
  let lastBeatTimeMs = -Infinity;

  /** Returns null for a skipped beat, or the beat with the period of its pulses. */
  function filterBeat(beat) {
    const {timeMs, periodMs} = beat;
    const isTooFast = periodMs !== null && isTooFastToPulse(periodMs);
    const elapsedMs = timeMs - lastBeatTimeMs;
    const isSkipped =
      periodMs === null
        ? elapsedMs < MIN_PULSE_PERIOD_MS
        : isTooFast && elapsedMs < 1.5 * periodMs;
    if (isSkipped && beat.section !== 'drop') {
      return null;
    }
    lastBeatTimeMs = timeMs;
    return {...beat, periodMs: isTooFast ? 2 * periodMs : periodMs};
  }

  return {filterBeat};
}
