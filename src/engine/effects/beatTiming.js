/** A detector beat has no period; effects treat it as a beat at 120 BPM. */
export const DEFAULT_PERIOD_MS = 500;

/** The length of the slow swell that replaces pulses. */
export const SWELL_BEAT_COUNT = 8;
