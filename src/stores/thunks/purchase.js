// Each thunk resolves to a PurchaseFailure or null. Aborting `signal` prevents
// a store sheet that has not opened yet; a payment already begun still unlocks.
import {BILLING_ERROR_CODES} from '../../constants/billing';
import {waitForBilling} from '../../utils/billingTimeout';
import {showToast} from '../../utils/toast';
import {selectIsAppActive} from '../selectors/device';
import {setApprovalRequestedAt} from '../slices/entitlement';
import {getApiFailure, submitReceipt} from './purchaseVerification';

const FAILURE_MESSAGES = {
  buy: 'Purchase failed. Please try again.',
  restore: "Couldn't restore your purchase. Try again.",
};

const waitForAbort = signal =>
  new Promise(resolve => {
    if (signal.aborted) {
      resolve();
    }
    signal.addEventListener('abort', resolve);
  });

const handleBillingError = (error, methodName, signal) => dispatch => {
  if (error.code === BILLING_ERROR_CODES.alreadyOwned && methodName === 'buy') {
    return dispatch(requestReceipt('restore', signal));
  }
  switch (error.code) {
    case BILLING_ERROR_CODES.canceled:
    case BILLING_ERROR_CODES.pending:
      return null;
    case BILLING_ERROR_CODES.network:
      return 'offline';
    case BILLING_ERROR_CODES.timeout:
      return 'storeTimeout';
    default:
      showToast(FAILURE_MESSAGES[methodName]);
      return 'refused';
  }
};

/**
 * Calls `billing[methodName]`. Its receipt is submitted, or its request for
 * approval recorded, even after the timeout.
 */
const requestReceipt =
  (methodName, signal) =>
  async (dispatch, _getState, {engine, services}) => {
    const request = services.billing[methodName]({signal});
    const response = waitForBilling(request, services.appLifecycle);
    const verification = request.then(
      receiptId => receiptId && dispatch(submitReceipt(receiptId)),
      error => {
        services.logger.logError(`billing.${methodName}`, error);
        if (error.code === BILLING_ERROR_CODES.pending) {
          dispatch(setApprovalRequestedAt(Date.now()));
        }
      },
    );

    let receiptId;
    try {
      // An aborted `signal` implies that no store sheet covers the app.
      await engine.runSystemDialog(() =>
        Promise.race([response, waitForAbort(signal)]),
      );
      receiptId = await response;
    } catch (error) {
      return dispatch(handleBillingError(error, methodName, signal));
    }
    if (!receiptId) {
      // A request for approval that the store does not list may be declined.
      dispatch(setApprovalRequestedAt(null));
      showToast('No purchase found for this store account.');
      return 'refused';
    }
    return verification;
  };

/** Calls the store only if the server can verify its receipts now. */
const requestAfterHealthCheck =
  (methodName, signal) =>
  async (dispatch, getState, {services}) => {
    try {
      await Promise.race([
        services.entitlementApi.checkHealth(services.billing.getStoreName()),
        waitForAbort(signal),
      ]);
    } catch (error) {
      services.logger.logError('entitlementApi.checkHealth', error);
      return getApiFailure(error);
    }
    if (signal.aborted || !selectIsAppActive(getState())) {
      return null;
    }
    return dispatch(requestReceipt(methodName, signal));
  };

export const buyUnlock = ({signal}) => requestAfterHealthCheck('buy', signal);

export const restorePurchase = ({signal}) =>
  requestAfterHealthCheck('restore', signal);
