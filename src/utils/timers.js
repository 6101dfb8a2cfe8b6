/** Creates a timer with at most one pending call of `callback`. */
export function createRestartableTimer(callback) {
  let timeoutId = null;

  function cancelTimeout() {
    clearTimeout(timeoutId);
    timeoutId = null;
  }

  function startTimeout(delayMs) {
    cancelTimeout();
    timeoutId = setTimeout(
      () => {
        timeoutId = null;
        callback();
      },
      Math.max(0, delayMs),
    );
  }

  return {startTimeout, cancelTimeout, isPending: () => timeoutId !== null};
}

/** Creates a set of timeouts that are canceled together. */
export function createTimerGroup() {
  const timeoutIds = new Set();

  /** Runs `callback` after `delayMs`, or synchronously if that is not positive. */
  function scheduleTimeout(delayMs, callback) {
    if (delayMs <= 0) {
      callback();
      return;
    }
    const timeoutId = setTimeout(() => {
      timeoutIds.delete(timeoutId);
      callback();
    }, delayMs);
    timeoutIds.add(timeoutId);
  }

  /** Runs `callback` now, then again every `intervalMs` or slightly later. */
  function scheduleInterval(intervalMs, callback) {
    scheduleTimeout(intervalMs, () => scheduleInterval(intervalMs, callback));
    callback();
  }

  function cancelAll() {
    timeoutIds.forEach(timeoutId => clearTimeout(timeoutId));
    timeoutIds.clear();
  }

  return {scheduleTimeout, scheduleInterval, cancelAll};
}
