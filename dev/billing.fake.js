import {createNanoEvents} from 'nanoevents';

import {BILLING_ERROR_CODES} from '../src/constants/billing';
import TEST_RECEIPTS from './testReceipts.json';
import {waitForDuration} from './timers';

const PRICE = '$4.99';

const RECEIPT_IDS_BY_OUTCOME = {
  succeed: TEST_RECEIPTS.purchased,
  refunded: TEST_RECEIPTS.refunded,
  unverifiable: TEST_RECEIPTS.storeUnavailable,
};

const ERROR_CODES_BY_OUTCOME = {
  cancel: BILLING_ERROR_CODES.canceled,
  fail: BILLING_ERROR_CODES.failed,
  pend: BILLING_ERROR_CODES.pending,
  owned: BILLING_ERROR_CODES.alreadyOwned,
};

/**
 * `owned`: the store account bought the unlock on another install.
 * `refunded`: the server refuses the receipt. `unverifiable`: it answers 503.
 * `unreachable`: every call, including `getPrice`, rejects.
 */
export const BILLING_OUTCOMES = [
  'succeed',
  'cancel',
  'fail',
  'hang',
  'pend',
  'owned',
  'refunded',
  'unverifiable',
  'unreachable',
];

const createBillingError = code =>
  Object.assign(new Error(`Fake billing error: ${code}`), {code});

/** Creates one store account. `outcome` is one of BILLING_OUTCOMES. */
export function createFakeBilling({
  outcome = 'succeed',
  priceDelayMs = 0,
} = {}) {
  const emitter = createNanoEvents();
  let ownedReceiptId = null;
  let unfinishedReceiptId = null;
  let paymentCount = 0;

  function recordPayment(receiptId) {
    ownedReceiptId = receiptId;
    unfinishedReceiptId = receiptId;
    paymentCount += 1;
    return receiptId;
  }

  function assertReachable() {
    if (outcome === 'unreachable') {
      throw createBillingError(BILLING_ERROR_CODES.network);
    }
  }

  /** Stays pending for as long as `outcome` is `hang`. */
  async function waitForStore() {
    while (outcome === 'hang') {
      let unsubscribe;
      await new Promise(resolve => {
        unsubscribe = emitter.on('outcome', resolve);
      });
      unsubscribe();
    }
    assertReachable();
  }

  async function buy() {
    await waitForStore();
    if (outcome in ERROR_CODES_BY_OUTCOME) {
      throw createBillingError(ERROR_CODES_BY_OUTCOME[outcome]);
    }
    if (ownedReceiptId === TEST_RECEIPTS.purchased) {
      throw createBillingError(BILLING_ERROR_CODES.alreadyOwned);
    }
    return recordPayment(RECEIPT_IDS_BY_OUTCOME[outcome]);
  }

  async function restore() {
    await waitForStore();
    if (outcome === 'cancel' || outcome === 'fail') {
      throw createBillingError(ERROR_CODES_BY_OUTCOME[outcome]);
    }
    return outcome === 'owned' ? TEST_RECEIPTS.purchased : ownedReceiptId;
  }

  function addPurchaseListener(listener) {
    if (unfinishedReceiptId) {
      Promise.resolve(unfinishedReceiptId).then(listener);
    }
    return emitter.on('purchase', listener);
  }

  return {
    getStoreName: () => 'apple',
    async getPrice() {
      if (priceDelayMs > 0) {
        await waitForDuration(priceDelayMs);
      }
      assertReachable();
      return PRICE;
    },
    buy,
    restore,
    async findReceipt() {
      assertReachable();
      return ownedReceiptId;
    },
    async finishPurchase(receiptId) {
      if (receiptId === unfinishedReceiptId) {
        unfinishedReceiptId = null;
      }
    },
    addPurchaseListener,

    approvePendingPurchase() {
      emitter.emit('purchase', recordPayment(TEST_RECEIPTS.purchased));
    },
    /** Records a purchase without an event. */
    redeemPromoCode() {
      recordPayment(TEST_RECEIPTS.purchased);
    },
    getPaymentCount: () => paymentCount,
    hasUnfinishedPurchase: () => unfinishedReceiptId !== null,
    setOutcome(nextOutcome) {
      outcome = nextOutcome;
      emitter.emit('outcome');
    },
  };
}
