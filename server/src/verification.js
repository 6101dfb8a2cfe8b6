import {UnavailableError} from './errors.js';
import {runWithStoreTimeout} from './storeTimeout.js';

/**
 * A store's verification result for one receipt.
 * @typedef {{status: 'purchased'|'refunded'|'pending', paymentId: string}
 *   | {status: 'invalid', reason: string}} StoreResult
 *
 * Rejects with UnavailableError if the store request fails.
 * @typedef {(token: string, signal: AbortSignal) => Promise<StoreResult>} Verifier
 */

/** @param {{verifiers: {apple: Verifier, google: Verifier}}} options */
export function createVerificationService({verifiers, database, logger}) {
  /** @param {{installId: string, receiptId: string}} request Validated. */
  async function verifyReceipt({installId, receiptId}) {
    const [store] = receiptId.split(':');
    const token = receiptId.slice(`${store}:`.length);
    const {status, paymentId, reason} = await runWithStoreTimeout(
      store,
      signal => verifiers[store](token, signal),
    );

    // The app deletes a refused receipt, and a pending payment can still
    // complete.
    if (status === 'pending') {
      throw new UnavailableError(`Store "${store}" reports a pending payment`);
    }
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
