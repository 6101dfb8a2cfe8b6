/** A delay of 0 uses no timer, so the default fake works with timers suspended. */
export function runAfter(delayMs, callback) {
  if (delayMs > 0) {
    setTimeout(callback, delayMs);
  } else {
    callback();
  }
}

export const waitMs = delayMs =>
  new Promise(resolve => runAfter(delayMs, resolve));
