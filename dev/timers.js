/** A delay of 0 uses no timer, so the default fake works with timers suspended. */
export function runAfterDelay(delayMs, callback) {
  if (delayMs > 0) {
    setTimeout(callback, delayMs);
  } else {
    callback();
  }
}

export const waitForDuration = delayMs =>
  new Promise(resolve => runAfterDelay(delayMs, resolve));
