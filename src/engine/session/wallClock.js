// Smaller differences are rounding or drift.
const MIN_JUMP_MS = 500;

const getClockOffsetMs = () => Math.round(Date.now() - performance.now());

/**
 * Creates the clock for deadlines, which must advance while the phone sleeps
 * and the monotonic clock does not. If it has jumped relative to the monotonic
 * clock, `readTime` calls `onJump(jumpMs)` before it returns epoch milliseconds.
 */
export function createWallClock(onJump) {
  let offsetMs = getClockOffsetMs();

  function readTime() {
    const jumpMs = getClockOffsetMs() - offsetMs;
    if (Math.abs(jumpMs) >= MIN_JUMP_MS) {
      offsetMs += jumpMs;
      onJump(jumpMs);
    }
    return Date.now();
  }

  return {readTime};
}
