import {once} from 'node:events';

import {STORE_TIMEOUT_MS} from './constants.js';
import {UnavailableError} from './errors.js';

/**
 * Runs `sendRequest(signal)`, or rejects with UnavailableError after
 * STORE_TIMEOUT_MS. The race also bounds steps that take no signal, such as
 * Google's OAuth token request.
 */
export async function runWithStoreTimeout(store, sendRequest) {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), STORE_TIMEOUT_MS);
  const timeout = once(controller.signal, 'abort').then(() => {
    throw new UnavailableError(
      `Store "${store}" did not respond within ${STORE_TIMEOUT_MS} ms`,
    );
  });
  try {
    return await Promise.race([timeout, sendRequest(controller.signal)]);
  } finally {
    clearTimeout(timer);
  }
}
