/** Settles like `promise`, or rejects with `code: 'timeout'` after `timeoutMs`. */
export function rejectAfterTimeout(promise, timeoutMs) {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(() => {
      const error = new Error(`No result within ${timeoutMs} ms`);
      reject(Object.assign(error, {code: 'timeout'}));
    }, timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timeoutId));
  });
}
