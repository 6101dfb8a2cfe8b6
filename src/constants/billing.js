export const UNLOCK_PRODUCT_ID = 'com.emberbeat.app.unlock';

/** Values of `code` on errors from the billing service. */
export const BILLING_ERROR_CODES = {
  alreadyOwned: 'already_owned',
  canceled: 'canceled',
  failed: 'failed',
  network: 'network',
  pending: 'pending',
};
