import {selectIsAppActive, selectIsOnline} from '../selectors/device';
import {selectPendingReceiptId} from '../selectors/purchase';
import {submitReceipt, verifyPendingReceipt} from '../thunks/purchase';
import {observeStore} from './observeStore';

export const VERIFICATION_RETRY_INTERVAL_MS = 30000;

const selectCanVerify = state =>
  selectIsOnline(state) && selectIsAppActive(state);

/**
 * Verifies the purchases that the store reports by itself, and retries a pending
 * receipt at launch, on reconnect, on return to the app and on an interval.
 * Returns unsubscribe functions.
 */
export function startPurchaseSync({store, services}) {
  let retryIntervalId;

  const retryVerification = () => {
    if (selectCanVerify(store.getState())) {
      store.dispatch(verifyPendingReceipt());
    }
  };

  const updateRetryInterval = pendingReceiptId => {
    clearInterval(retryIntervalId);
    if (pendingReceiptId) {
      retryIntervalId = setInterval(
        retryVerification,
        VERIFICATION_RETRY_INTERVAL_MS,
      );
    }
  };

  // A refused transaction stays unfinished, so the store reports it at every launch.
  const handlePurchase = receiptId =>
    store.dispatch(submitReceipt(receiptId, {isRefusalSilent: true}));

  return [
    observeStore(store, selectCanVerify, retryVerification),
    observeStore(store, selectPendingReceiptId, updateRetryInterval),
    services.billing.addPurchaseListener(handlePurchase),
    () => clearInterval(retryIntervalId),
  ];
}
