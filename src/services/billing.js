import {createNanoEvents} from 'nanoevents';
import {Platform} from 'react-native';
import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from 'react-native-iap';

import {BILLING_ERROR_CODES, UNLOCK_PRODUCT_ID} from '../constants/billing';

const PURCHASE_REQUEST = {
  type: 'in-app',
  request: {
    apple: {sku: UNLOCK_PRODUCT_ID},
    google: {skus: [UNLOCK_PRODUCT_ID]},
  },
};

const ERROR_CODES_BY_STORE_CODE = {
  [ErrorCode.UserCancelled]: BILLING_ERROR_CODES.canceled,
  [ErrorCode.AlreadyOwned]: BILLING_ERROR_CODES.alreadyOwned,
  [ErrorCode.DuplicatePurchase]: BILLING_ERROR_CODES.alreadyOwned,
  [ErrorCode.DeferredPayment]: BILLING_ERROR_CODES.pending,
  [ErrorCode.Pending]: BILLING_ERROR_CODES.pending,
  [ErrorCode.NetworkError]: BILLING_ERROR_CODES.network,
  [ErrorCode.ServiceTimeout]: BILLING_ERROR_CODES.network,
};

const isUnlockPurchase = purchase => purchase.productId === UNLOCK_PRODUCT_ID;

const isPaidPurchase = purchase =>
  purchase?.purchaseState === 'purchased' && Boolean(purchase.purchaseToken);

const getStoreName = () => (Platform.OS === 'ios' ? 'apple' : 'google');

async function findUnlockPurchase() {
  const purchases = await getAvailablePurchases();
  return purchases.find(isUnlockPurchase);
}

// Google Play can drop the connection without an event, so every call connects
// first. initConnection() is idempotent.
async function callStore(operation, {signal} = {}) {
  try {
    await initConnection();
    if (signal?.aborted) {
      throw Object.assign(new Error('signal was aborted'), {
        code: ErrorCode.UserCancelled,
      });
    }
    return await operation();
  } catch (error) {
    throw Object.assign(new Error(`Store request failed: ${error.message}`), {
      code: ERROR_CODES_BY_STORE_CODE[error.code] ?? BILLING_ERROR_CODES.failed,
    });
  }
}

/** Every call rejects with a `code` from BILLING_ERROR_CODES. */
export function createBillingService(logger) {
  const emitter = createNanoEvents();
  const purchasesByReceiptId = new Map();
  // Unsettled buy() calls, including timed-out ones that a late payment
  // resolves.
  const activeRequests = new Set();

  /** Keeps `purchase` for finishPurchase() and returns its receiptId. */
  function registerPurchase(purchase) {
    if (purchase.purchaseState === 'pending') {
      throw Object.assign(new Error('purchaseState is pending'), {
        code: ErrorCode.Pending,
      });
    }
    if (!purchase.purchaseToken) {
      throw new Error('purchaseToken is missing');
    }
    const receiptId = `${getStoreName()}:${purchase.purchaseToken}`;
    purchasesByReceiptId.set(receiptId, purchase);
    return receiptId;
  }

  function emitPurchase(purchase) {
    if (isPaidPurchase(purchase)) {
      emitter.emit('purchase', registerPurchase(purchase));
    }
  }

  function handlePurchaseUpdate(purchase) {
    if (!isUnlockPurchase(purchase)) {
      return;
    }
    if (activeRequests.size > 0) {
      activeRequests.forEach(request => request.resolve(purchase));
    } else {
      emitPurchase(purchase);
    }
  }

  // Buying an owned product on iOS returns the earlier transaction. With
  // deduplication that event could be dropped, and buy() would never settle.
  purchaseUpdatedListener(handlePurchaseUpdate, {dedupeTransactionIOS: false});
  purchaseErrorListener(error =>
    activeRequests.forEach(request => request.reject(error)),
  );

  async function fetchPrice() {
    const skus = [UNLOCK_PRODUCT_ID];
    const products = await fetchProducts({skus, type: 'in-app'});
    if (!products?.length) {
      throw new Error(`Product ${UNLOCK_PRODUCT_ID} was not found`);
    }
    return products[0].displayPrice;
  }

  async function buyUnlock() {
    let request;
    try {
      // The outcome arrives through the listeners, not from requestPurchase().
      const purchase = await new Promise((resolve, reject) => {
        request = {resolve, reject};
        activeRequests.add(request);
        requestPurchase(PURCHASE_REQUEST).catch(reject);
      });
      return registerPurchase(purchase);
    } finally {
      activeRequests.delete(request);
    }
  }

  async function restoreUnlock() {
    await restorePurchases();
    const purchase = await findUnlockPurchase();
    return purchase ? registerPurchase(purchase) : null;
  }

  /** Returns the receiptId of a paid unlock, or null. Never shows a sheet. */
  async function findReceipt() {
    const purchase = await findUnlockPurchase();
    return isPaidPurchase(purchase) ? registerPurchase(purchase) : null;
  }

  async function finishUnlock(receiptId) {
    // A receipt from an earlier launch is not in the map.
    const purchase =
      purchasesByReceiptId.get(receiptId) ?? (await findUnlockPurchase());
    if (purchase) {
      await finishTransaction({purchase, isConsumable: false});
    }
  }

  // StoreKit replays unfinished transactions on connection; Google Play must
  // be queried.
  async function emitUnacknowledgedPurchase() {
    const purchase = await findUnlockPurchase();
    if (purchase?.isAcknowledgedAndroid === false) {
      emitPurchase(purchase);
    }
  }

  /**
   * Calls `listener(receiptId)` for a payment that completes outside buy(): an
   * approved pending purchase, or one left unfinished by an earlier launch.
   */
  function addPurchaseListener(listener) {
    // After a failure the store keeps the purchase for the next launch.
    callStore(emitUnacknowledgedPurchase).catch(error =>
      logger.logError('billing.queryPurchases', error),
    );
    return emitter.on('purchase', listener);
  }

  return {
    getStoreName,
    getPrice: () => callStore(fetchPrice),
    buy: options => callStore(buyUnlock, options),
    restore: options => callStore(restoreUnlock, options),
    findReceipt: () => callStore(findReceipt),
    finishPurchase: receiptId => callStore(() => finishUnlock(receiptId)),
    addPurchaseListener,
  };
}
