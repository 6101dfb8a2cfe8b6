/** Continuous effects render at the highest rate that a light accepts. */
export const FRAME_INTERVAL_MS = 100;

/** Effects stop following beats when none has arrived for this long. */
export const BEAT_TIMEOUT_MS = 2000;
