import {readFileSync} from 'node:fs';

import {UnavailableError} from '../../server/src/errors.js';

const TEST_RECEIPTS = JSON.parse(
  readFileSync(new URL('../testReceipts.json', import.meta.url)),
);

/** Creates a verifier for `store` that knows only the test receipts. */
export function createFakeVerifier(store) {
  return async function verifyTestToken(token) {
    switch (`${store}:${token}`) {
      case TEST_RECEIPTS.purchased:
        return {status: 'purchased', paymentId: 'test-payment-1'};
      case TEST_RECEIPTS.refunded:
        return {status: 'refunded', paymentId: 'test-payment-2'};
      case TEST_RECEIPTS.storeUnavailable:
        throw new UnavailableError('The fake store is unavailable');
      default:
        return {status: 'invalid', reason: 'UNKNOWN_TEST_RECEIPT'};
    }
  };
}
