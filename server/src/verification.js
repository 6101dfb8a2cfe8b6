import {once} from 'node:events';

import {STORE_TIMEOUT_MS} from './constants.js';
import {UnavailableError} from './errors.js';

/**
 * A store's answer about one receipt.
 * @typedef {{status: 'purchased'|'refunded'|'pending', paymentId: string}
 *   | {status: 'invalid', reason: string}} StoreResult
 *
 * Rejects with UnavailableError when the store gives no usable answer.
 * @typedef {(token: string, signal: AbortSignal) => Promise<StoreResult>} Verifier
 */

/** @param {{verifiers: {apple: Verifier, google: Verifier}}} options */
export function createVerificationService({verifiers, database, logger}) {
  // The race also bounds steps that take no signal, such as Google's OAuth
  // token request.
  async function queryStore(store, token) {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), STORE_TIMEOUT_MS);
    const timeout = once(controller.signal, 'abort').then(() => {
      throw new UnavailableError(
        `Store "${store}" did not respond within ${STORE_TIMEOUT_MS} ms`,
      );
    });
    try {
      const verifyToken = verifiers[store];
      return await Promise.race([
        timeout,
        verifyToken(token, controller.signal),
      ]);
    } finally {
      clearTimeout(timer);
    }
  }

  /** @param {{installId: string, receiptId: string}} request Validated. */
  async function verifyReceipt({installId, receiptId}) {
    const [store] = receiptId.split(':');
    const token = receiptId.slice(`${store}:`.length);
    const {status, paymentId, reason} = await queryStore(store, token);

    if (status === 'purchased') {
      const verifiedAt = await database.grantEntitlement({
        store,
        paymentId,
        installId,
      });
      return {unlocked: true, verifiedAt};
    }
    if (status === 'refunded') {
      await database.revokeEntitlements({store, paymentId});
    }
    logger.info({store, status, reason, installId}, 'Receipt refused');
    return {unlocked: false, verifiedAt: null};
  }

  return {verifyReceipt};
}
