import {createHash} from 'node:crypto';
import {androidpublisher, auth} from '@googleapis/androidpublisher';

import {APPLICATION_ID, PRODUCT_ID, STORE_TIMEOUT_MS} from '../constants.js';
import {UnavailableError} from '../errors.js';

const OAUTH_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const STATUS_BY_PURCHASE_STATE = {0: 'purchased', 1: 'refunded', 2: 'pending'};
const UNACKNOWLEDGED_STATE = 0;
// 401 and 403 are absent: they report our credentials, not the purchase.
const INVALID_TOKEN_HTTP_STATUSES = [400, 404, 410];
const PROBE_TOKEN = 'health-check';

// This 404 means that `packageName` is unknown; the token can still be valid.
const isApplicationNotFound = error =>
  error.response?.data?.error?.errors?.some(
    ({reason}) => reason === 'applicationNotFound',
  );

const isInvalidTokenError = error =>
  INVALID_TOKEN_HTTP_STATUSES.includes(error.status) &&
  !isApplicationNotFound(error);

// error.message is never used: it can hold the URL, which holds the token.
const describeError = error =>
  error.status ? `HTTP ${error.status}` : 'no response';

const createRequestError = (requestName, error) =>
  new UnavailableError(
    `Google ${requestName} request failed: ${describeError(error)}`,
  );

function getStoreResult({productId, purchaseState}, token) {
  // productId is optional in the response; the request URL also names it.
  if (productId && productId !== PRODUCT_ID) {
    return {status: 'invalid', reason: 'WRONG_PRODUCT'};
  }
  const status = STATUS_BY_PURCHASE_STATE[purchaseState];
  if (!status) {
    throw new UnavailableError(
      `Google purchaseState must be 0, 1 or 2, got ${purchaseState}`,
    );
  }
  return {status, paymentId: createHash('sha256').update(token).digest('hex')};
}

export function createGoogleAuthClient({email, key}) {
  return new auth.JWT({
    email,
    key,
    scopes: [OAUTH_SCOPE],
    transporterOptions: {timeout: STORE_TIMEOUT_MS},
  });
}

/** @returns {import('../verification.js').Verifier} */
export function createGoogleVerifier({authClient, rootUrl, logger}) {
  const {products} = androidpublisher({
    version: 'v3',
    auth: authClient,
    rootUrl,
    fetchImplementation: fetch,
    retry: false,
  }).purchases;

  // A separate step, so that the OAuth endpoint's 400 for a revoked key is not
  // read as an invalid purchase token. The client caches the access token.
  async function authorizeClient() {
    try {
      await authClient.getAccessToken();
    } catch (error) {
      throw createRequestError('OAuth', error);
    }
  }

  // A failure does not block the unlock: the app also acknowledges, when it
  // finishes the transaction.
  async function acknowledgePurchase(parameters, signal) {
    try {
      await products.acknowledge({...parameters, requestBody: {}}, {signal});
    } catch (error) {
      logger.warn(createRequestError('acknowledge', error).message);
    }
  }

  return async function verifyGoogleToken(token, signal) {
    await authorizeClient();
    const parameters = {
      packageName: APPLICATION_ID,
      productId: PRODUCT_ID,
      token,
    };
    let purchase;
    try {
      purchase = (await products.get(parameters, {signal})).data;
    } catch (error) {
      if (isInvalidTokenError(error)) {
        return {status: 'invalid', reason: describeError(error)};
      }
      throw createRequestError('purchase', error);
    }

    const result = getStoreResult(purchase, token);
    if (
      result.status === 'purchased' &&
      purchase.acknowledgementState === UNACKNOWLEDGED_STATE
    ) {
      await acknowledgePurchase(parameters, signal);
    }
    return result;
  };
}

/**
 * Verifies a nonexistent token. Only an authorized client gets one of
 * INVALID_TOKEN_HTTP_STATUSES.
 * @returns {import('../storeHealth.js').StoreProbe}
 */
export const createGoogleProbe = verifyGoogleToken => signal =>
  verifyGoogleToken(PROBE_TOKEN, signal);
