// Each thunk shows its own toast and resolves to `{isUnreachable}`, which is
// true when the server or the store gave no answer.
import {BILLING_ERROR_CODES} from '../../constants/billing';
import {showToast} from '../../utils/toast';
import {selectIsOnline} from '../selectors/device';
import {selectIsUnlocked} from '../selectors/freeTier';
import {selectInstallId, selectPendingReceiptId} from '../selectors/purchase';
import {updateDevice} from '../slices/device';
import {
  deletePendingReceipt,
  grantUnlock,
  savePendingReceipt,
} from '../slices/entitlement';

const COMPLETED = {isUnreachable: false};
const UNREACHABLE = {isUnreachable: true};

/**
 * Unlocks, and finishes the store's transaction only once the unlock is stored.
 * Until then the receipt stays pending, so that `purchaseSync` retries it.
 */
const applyUnlock =
  ({receiptId, verifiedAt}) =>
  async (dispatch, getState, {persistence, services}) => {
    if (!selectIsUnlocked(getState())) {
      showToast('Everything is unlocked. Thank you!');
    }
    dispatch(grantUnlock({receiptId, verifiedAt}));
    const isStored = await persistence.persistSlice('entitlement');
    if (!isStored) {
      return;
    }
    dispatch(deletePendingReceipt(receiptId));
    try {
      await services.billing.finishPurchase(receiptId);
    } catch (error) {
      // The store reports the purchase again at the next launch.
      services.logger.logError('billing.finishPurchase', error);
    }
  };

/** Sends the pending receipt, if any, to the server. Concurrent calls are safe. */
export const verifyPendingReceipt =
  ({isRefusalSilent = false} = {}) =>
  async (dispatch, getState, {services}) => {
    const receiptId = selectPendingReceiptId(getState());
    if (!receiptId) {
      return COMPLETED;
    }
    if (!selectIsOnline(getState())) {
      return UNREACHABLE;
    }

    let result;
    try {
      const installId = selectInstallId(getState());
      result = await services.entitlementApi.verifyReceipt({
        installId,
        receiptId,
      });
    } catch (error) {
      services.logger.logError('entitlementApi.verifyReceipt', error);
      return UNREACHABLE;
    }

    if (result.unlocked) {
      await dispatch(applyUnlock({receiptId, verifiedAt: result.verifiedAt}));
      return COMPLETED;
    }
    dispatch(deletePendingReceipt(receiptId));
    if (!isRefusalSilent) {
      showToast("Couldn't confirm that purchase.");
    }
    return COMPLETED;
  };

/** Persists `receiptId` before verifying it, so that a crash cannot lose it. */
export const submitReceipt =
  (receiptId, verificationOptions) =>
  async (dispatch, _getState, {persistence}) => {
    dispatch(savePendingReceipt(receiptId));
    dispatch(updateDevice({isPurchaseAwaitingApproval: false}));
    // If this fails, the store still has the unfinished transaction.
    await persistence.persistSlice('entitlement');
    return dispatch(verifyPendingReceipt(verificationOptions));
  };

const handleBillingError = (error, failureMessage) => dispatch => {
  if (error.code === BILLING_ERROR_CODES.network) {
    return UNREACHABLE;
  }
  if (error.code === BILLING_ERROR_CODES.pending) {
    dispatch(updateDevice({isPurchaseAwaitingApproval: true}));
  } else if (error.code !== BILLING_ERROR_CODES.canceled) {
    showToast(failureMessage);
  }
  return COMPLETED;
};

const restoreFromStore =
  () =>
  async (dispatch, _getState, {engine, services}) => {
    let receiptId;
    try {
      receiptId = await engine.runSystemDialog(services.billing.restore);
    } catch (error) {
      services.logger.logError('billing.restore', error);
      return dispatch(
        handleBillingError(error, "Couldn't restore your purchase. Try again."),
      );
    }
    if (!receiptId) {
      showToast('No purchase found for this store account.');
      return COMPLETED;
    }
    return dispatch(submitReceipt(receiptId));
  };

const buyFromStore =
  () =>
  async (dispatch, _getState, {engine, services}) => {
    let receiptId;
    try {
      receiptId = await engine.runSystemDialog(services.billing.buy);
    } catch (error) {
      services.logger.logError('billing.buy', error);
      if (error.code === BILLING_ERROR_CODES.alreadyOwned) {
        return dispatch(restoreFromStore());
      }
      return dispatch(
        handleBillingError(error, 'Purchase failed. Please try again.'),
      );
    }
    return dispatch(submitReceipt(receiptId));
  };

/** Dispatches `thunk` only if the server answers, so nobody pays during an outage. */
const runAfterHealthCheck =
  thunk =>
  async (dispatch, _getState, {services}) => {
    try {
      await services.entitlementApi.checkHealth();
    } catch (error) {
      services.logger.logError('entitlementApi.checkHealth', error);
      return UNREACHABLE;
    }
    return dispatch(thunk);
  };

export const buyUnlock = () => runAfterHealthCheck(buyFromStore());

export const restorePurchase = () => runAfterHealthCheck(restoreFromStore());
