const TOLERANCE_SECONDS = 0.07;
/** The first seconds are not scored, since a tracker needs them to lock. */
export const SCORE_START_SECONDS = 5;

/** Counts one-to-one matches. Greedy matching is optimal for ascending lists. */
function countMatches(pulseTimes, beatTimes) {
  let matchCount = 0;
  let beatIndex = 0;
  for (const pulseTime of pulseTimes) {
    while (beatTimes[beatIndex] < pulseTime - TOLERANCE_SECONDS) {
      beatIndex += 1;
    }
    if (beatTimes[beatIndex] <= pulseTime + TOLERANCE_SECONDS) {
      matchCount += 1;
      beatIndex += 1;
    }
  }
  return matchCount;
}

/**
 * Returns the F-measure (0-100) of `pulseTimes` against `beatTimes`, both in
 * ascending seconds and trimmed to the given range. No match scores 0.
 */
export function getOnBeatScore(
  pulseTimes,
  beatTimes,
  {startSeconds = SCORE_START_SECONDS, endSeconds},
) {
  const isInRange = time => time >= startSeconds && time <= endSeconds;
  const pulses = pulseTimes.filter(isInRange);
  const beats = beatTimes.filter(isInRange);
  const matchCount = countMatches(pulses, beats);
  if (matchCount === 0) {
    return 0;
  }
  // F = 2 * matches / (pulses + beats), as a percentage.
  return (200 * matchCount) / (pulses.length + beats.length);
}
