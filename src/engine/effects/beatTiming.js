/** A detector beat has no period; effects treat it as a beat at 120 BPM. */
export const DEFAULT_PERIOD_MS = 500;

/** The length of the slow swell that replaces pulses. */
export const SWELL_BEAT_COUNT = 8;

const MAX_PULSE_BPM = 180;
export const MIN_PULSE_PERIOD_MS = 60000 / MAX_PULSE_BPM;
// The tracker's tempo is an estimate, so 180 BPM may be reported as 181.
const PERIOD_TOLERANCE_MS = 3;

/** Whether one pulse every `periodMs` would exceed the flash limit. */
export const isTooFastToPulse = periodMs =>
  periodMs < MIN_PULSE_PERIOD_MS - PERIOD_TOLERANCE_MS;
