// The exported thunks resolve to a PurchaseFailure or null.
import {isServiceError} from '../../api/entitlement';
import {showToast} from '../../utils/toast';
import {selectIsOnline} from '../selectors/device';
import {selectIsUnlocked} from '../selectors/freeTier';
import {selectInstallId, selectPendingReceiptId} from '../selectors/purchase';
import {
  deletePendingReceipt,
  grantUnlock,
  savePendingReceipt,
} from '../slices/entitlement';

/**
 * Why a request did not unlock. A toast has already explained 'refused'.
 * @typedef {'offline'|'serviceDown'|'storeTimeout'|'refused'} PurchaseFailure
 */

export const getApiFailure = error =>
  isServiceError(error) ? 'serviceDown' : 'offline';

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
      return null;
    }
    if (!selectIsOnline(getState())) {
      return 'offline';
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
      return getApiFailure(error);
    }

    if (result.unlocked) {
      await dispatch(applyUnlock({receiptId, verifiedAt: result.verifiedAt}));
      return null;
    }
    dispatch(deletePendingReceipt(receiptId));
    if (!isRefusalSilent) {
      showToast("Couldn't confirm that purchase.");
    }
    return 'refused';
  };

/** Persists `receiptId` before verifying it, so that a crash cannot lose it. */
export const submitReceipt =
  (receiptId, verificationOptions) =>
  async (dispatch, _getState, {persistence}) => {
    dispatch(savePendingReceipt(receiptId));
    // If this fails, the store still has the unfinished transaction.
    await persistence.persistSlice('entitlement');
    return dispatch(verifyPendingReceipt(verificationOptions));
  };
