export const UNLOCK_PRODUCT_ID = 'com.emberbeat.app.unlock';

export const TRIAL_DURATION_MS = 30000;

export const BILLING_TIMEOUT_MS = 20000;

// The stores report neither a declined nor an expired request for approval.
export const APPROVAL_TIMEOUT_MS = 3 * 24 * 60 * 60 * 1000;

/** Values of `code` on errors from the billing service. */
export const BILLING_ERROR_CODES = {
  alreadyOwned: 'already_owned',
  canceled: 'canceled',
  failed: 'failed',
  network: 'network',
  pending: 'pending',
  timeout: 'timeout',
};
