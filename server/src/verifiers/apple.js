import {
  APIError,
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
  VerificationStatus,
} from '@apple/app-store-server-library';

import {APPLICATION_ID, PRODUCT_ID} from '../constants.js';
import {UnavailableError} from '../errors.js';

const API_URLS = {
  [Environment.PRODUCTION]: 'https://api.storekit.apple.com',
  [Environment.SANDBOX]: 'https://api.storekit-sandbox.apple.com',
};

const INVALID_TRANSACTION_ERRORS = [
  APIError.INVALID_TRANSACTION_ID,
  APIError.TRANSACTION_ID_NOT_FOUND,
];

// A recently signed transaction can return TRANSACTION_ID_NOT_FOUND.
export const MAX_PROPAGATION_DELAY_MS = 3 * 24 * 60 * 60 * 1000;
const PROBE_TRANSACTION_ID = '0';

/** Adds cancellation to Apple's client, which has no timeout. */
class AbortableApiClient extends AppStoreServerAPIClient {
  constructor({apiKey, environment, apiUrls, signal}) {
    const {privateKey, keyId, issuerId} = apiKey;
    super(privateKey, keyId, issuerId, APPLICATION_ID, environment);
    this.apiUrl = apiUrls[environment];
    this.signal = signal;
  }

  makeFetchRequest(path, query, method, body, headers) {
    const url = `${this.apiUrl}${path}?${query}`;
    return fetch(url, {method, body, headers, signal: this.signal});
  }
}

function getStoreResult({productId, revocationDate, originalTransactionId}) {
  if (productId !== PRODUCT_ID) {
    return {status: 'invalid', reason: 'WRONG_PRODUCT'};
  }
  return {
    status: revocationDate ? 'refunded' : 'purchased',
    paymentId: originalTransactionId,
  };
}

function describeError(error) {
  if (error.httpStatusCode) {
    return `HTTP ${error.httpStatusCode}, errorCode ${error.apiError}`;
  }
  return VerificationStatus[error.status] ?? error.cause?.code ?? error.name;
}

const createRequestError = error =>
  new UnavailableError(`App Store request failed: ${describeError(error)}`);

const isPropagating = (error, {signedDate}) =>
  error.apiError === APIError.TRANSACTION_ID_NOT_FOUND &&
  Date.now() - signedDate < MAX_PROPAGATION_DELAY_MS;

/**
 * Requests a nonexistent transaction. Only an authorized client gets one of
 * INVALID_TRANSACTION_ERRORS.
 * @returns {import('../storeHealth.js').StoreProbe}
 */
export function createAppleProbe({apiUrls = API_URLS, ...apiKey}) {
  /** Returns the request's error, or null if the client was authorized. */
  async function probeEnvironment(environment, signal) {
    const client = new AbortableApiClient({
      apiKey,
      environment,
      apiUrls,
      signal,
    });
    try {
      await client.getTransactionInfo(PROBE_TRANSACTION_ID);
      return null;
    } catch (error) {
      return INVALID_TRANSACTION_ERRORS.includes(error.apiError) ? null : error;
    }
  }

  return async function probeAppStore(signal) {
    let error = await probeEnvironment(Environment.PRODUCTION, signal);
    // Production refuses even a valid key until the app's first release, and
    // App Review must be able to buy before then.
    if (error?.httpStatusCode === 401) {
      error = await probeEnvironment(Environment.SANDBOX, signal);
    }
    if (error) {
      throw createRequestError(error);
    }
  };
}

/** @returns {import('../verification.js').Verifier} */
export function createAppleVerifier({
  appAppleId,
  rootCertificate,
  apiUrls = API_URLS,
  ...apiKey
}) {
  // With online checks, the certificates must be valid today instead of at
  // signing time, which would refuse an old receipt. The result comes from a
  // fresh API response in any case.
  const enableOnlineChecks = false;
  const createSignatureVerifier = environment =>
    new SignedDataVerifier(
      [rootCertificate],
      enableOnlineChecks,
      environment,
      APPLICATION_ID,
      appAppleId,
    );
  // App Review buys in the sandbox. XCODE and LOCAL_TESTING must never be
  // added: the library skips the signature check for them.
  const productionVerifier = createSignatureVerifier(Environment.PRODUCTION);
  const sandboxVerifier = createSignatureVerifier(Environment.SANDBOX);

  async function decodeTransaction(jws) {
    try {
      return await productionVerifier.verifyAndDecodeTransaction(jws);
    } catch (error) {
      if (error.status !== VerificationStatus.INVALID_ENVIRONMENT) {
        throw error;
      }
      return sandboxVerifier.verifyAndDecodeTransaction(jws);
    }
  }

  // The app's copy of a transaction does not show a later refund.
  async function fetchStoreResult(transaction, signal) {
    const {environment, transactionId} = transaction;
    const client = new AbortableApiClient({
      apiKey,
      environment,
      apiUrls,
      signal,
    });
    try {
      const response = await client.getTransactionInfo(transactionId);
      return getStoreResult(
        await decodeTransaction(response.signedTransactionInfo),
      );
    } catch (error) {
      if (
        INVALID_TRANSACTION_ERRORS.includes(error.apiError) &&
        !isPropagating(error, transaction)
      ) {
        return {status: 'invalid', reason: APIError[error.apiError]};
      }
      throw createRequestError(error);
    }
  }

  return async function verifyAppleToken(signedTransaction, signal) {
    let transaction;
    try {
      transaction = await decodeTransaction(signedTransaction);
    } catch (error) {
      return {status: 'invalid', reason: describeError(error)};
    }
    return fetchStoreResult(transaction, signal);
  };
}
