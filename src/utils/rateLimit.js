/** Creates a limit of `maxCount` events in any sliding window of `windowMs`. */
export function createSlidingWindowLimit(maxCount, windowMs) {
  const eventTimes = new Array(maxCount).fill(-Infinity);

  return {
    /** Returns the time in ms until `count` more events fit, or 0 if they fit now. */
    getWaitMs: (now, count = 1) =>
      Math.max(0, eventTimes[count - 1] + windowMs - now),

    recordEvent(now) {
      eventTimes.shift();
      eventTimes.push(now);
    },
  };
}
