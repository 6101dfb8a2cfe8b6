const MAX_PULSE_BPM = 180;
const MIN_PERIOD_MS = 60000 / MAX_PULSE_BPM;

// The tracker's tempo is an estimate, so 180 BPM may be reported as 181.
const PERIOD_TOLERANCE_MS = 3;

/** Keeps every second beat above 180 BPM, which the flash limit would blur. */
export function createBeatDivider() {
  let lastBeatTimeMs = -Infinity;

  /** Returns null for a skipped beat, or the beat with the period of its pulses. */
  function filterBeat(beat) {
    const {timeMs, periodMs} = beat;
    const isTooFast =
      periodMs !== null && periodMs < MIN_PERIOD_MS - PERIOD_TOLERANCE_MS;
    const elapsedMs = timeMs - lastBeatTimeMs;
    const isSkipped =
      periodMs === null
        ? elapsedMs < MIN_PERIOD_MS
        : isTooFast && elapsedMs < 1.5 * periodMs;
    if (isSkipped) {
      return null;
    }
    lastBeatTimeMs = timeMs;
    return {...beat, periodMs: isTooFast ? 2 * periodMs : periodMs};
  }

  return {filterBeat};
}
