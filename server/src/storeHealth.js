import {runWithStoreTimeout} from './storeTimeout.js';

export const SUCCESS_TTL_MS = 60000;
export const FAILURE_TTL_MS = 10000;

/**
 * Resolves if the store accepts our credentials, and otherwise rejects with
 * UnavailableError.
 * @typedef {(signal: AbortSignal) => Promise<unknown>} StoreProbe
 */

/**
 * Caches each store's probe, so that callers cannot exhaust the store's quota.
 * @param {{apple: StoreProbe, google: StoreProbe}} storeProbes
 */
export function createStoreHealth(storeProbes) {
  const resultsByStore = new Map();

  async function runProbe(store) {
    let ttlMs = FAILURE_TTL_MS;
    try {
      await runWithStoreTimeout(store, storeProbes[store]);
      ttlMs = SUCCESS_TTL_MS;
    } finally {
      setTimeout(() => resultsByStore.delete(store), ttlMs).unref();
    }
  }

  function checkStore(store) {
    if (!resultsByStore.has(store)) {
      resultsByStore.set(store, runProbe(store));
    }
    return resultsByStore.get(store);
  }

  return {checkStore};
}
