/** Creates a limit of `maxCount` events in any sliding window of `windowMs`. */
export function createSlidingWindowLimit(maxCount, windowMs) {
  const eventTimes = new Array(maxCount).fill(-Infinity);

  return {
    /** Returns the time in ms until one more event fits, or 0 if it fits now. */
    getWaitMs: now => Math.max(0, eventTimes[0] + windowMs - now),

    recordEvent(now) {
      eventTimes.shift();
      eventTimes.push(now);
    },
  };
}
