import {APPROVAL_TIMEOUT_MS} from '../../constants/billing';
import {selectIsAppActive, selectIsOnline} from '../selectors/device';
import {selectIsUnlocked} from '../selectors/freeTier';
import {
  selectApprovalRequestedAt,
  selectPendingReceiptId,
} from '../selectors/purchase';
import {setApprovalRequestedAt} from '../slices/entitlement';
import {
  submitReceipt,
  verifyPendingReceipt,
} from '../thunks/purchaseVerification';
import {observeStore} from './observeStore';

export const VERIFICATION_RETRY_INTERVAL_MS = 30000;

const selectCanVerify = state =>
  selectIsOnline(state) && selectIsAppActive(state);

/**
 * Verifies the purchases that the store reports by itself or lists on return
 * to the app, and retries a pending receipt at launch, on reconnect, on return
 * and on an interval. Returns unsubscribe functions.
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

  // Google Play sends no event for a promo code or an approval outside the app.
  const queryPurchaseOnReturn = async appState => {
    if (appState !== 'active' || selectIsUnlocked(store.getState())) {
      return;
    }
    try {
      const receiptId = await services.billing.findReceipt();
      if (receiptId) {
        handlePurchase(receiptId);
      }
    } catch (error) {
      services.logger.logError('billing.findReceipt', error);
    }
  };

  const expireApprovalRequest = () => {
    const requestedAt = selectApprovalRequestedAt(store.getState());
    if (requestedAt && Date.now() - requestedAt > APPROVAL_TIMEOUT_MS) {
      store.dispatch(setApprovalRequestedAt(null));
    }
  };

  return [
    observeStore(store, selectIsAppActive, expireApprovalRequest),
    services.appLifecycle.addChangeListener(queryPurchaseOnReturn),
    observeStore(store, selectCanVerify, retryVerification),
    observeStore(store, selectPendingReceiptId, updateRetryInterval),
    services.billing.addPurchaseListener(handlePurchase),
    () => clearInterval(retryIntervalId),
  ];
}
