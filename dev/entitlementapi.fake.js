import {REQUEST_TIMEOUT_MS} from '../src/api/entitlement';
import TEST_RECEIPTS from './testReceipts.json';
import {waitForDuration} from './timers';

const createStatusError = status =>
  Object.assign(new Error(`Request failed with status code ${status}`), {
    response: {status},
  });

/**
 * Creates an in-memory entitlement API that accepts the purchased test receipt.
 * @param {{serverState?: 'available'|'unreachable'|'timeout'|'down'}} [options]
 */
export function createFakeEntitlementApi({serverState = 'available'} = {}) {
  const unlockedInstallIds = new Set();

  async function simulateRequest() {
    if (serverState === 'unreachable') {
      throw new Error('Network Error');
    }
    if (serverState === 'down') {
      throw createStatusError(503);
    }
    if (serverState === 'timeout') {
      await waitForDuration(REQUEST_TIMEOUT_MS);
      throw new Error(`timeout of ${REQUEST_TIMEOUT_MS}ms exceeded`);
    }
  }

  async function verifyReceipt({installId, receiptId}) {
    await simulateRequest();
    if (receiptId === TEST_RECEIPTS.storeUnavailable) {
      throw createStatusError(503);
    }
    if (receiptId !== TEST_RECEIPTS.purchased) {
      return {unlocked: false, verifiedAt: null};
    }
    unlockedInstallIds.add(installId);
    return {unlocked: true, verifiedAt: new Date().toISOString()};
  }

  return {
    checkHealth: simulateRequest,
    verifyReceipt,

    getUnlockedInstallIds: () => [...unlockedInstallIds],
    setServerState(nextServerState) {
      serverState = nextServerState;
    },
  };
}
