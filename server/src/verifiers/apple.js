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

/** Adds cancellation to Apple's client, which has no timeout. */
class AbortableApiClient extends AppStoreServerAPIClient {
  constructor({apiKey, environment, apiUrl, signal}) {
    const {privateKey, keyId, issuerId} = apiKey;
    super(privateKey, keyId, issuerId, APPLICATION_ID, environment);
    this.apiUrl = apiUrl;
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
  async function fetchStoreResult({environment, transactionId}, signal) {
    const apiUrl = apiUrls[environment];
    const client = new AbortableApiClient({
      apiKey,
      environment,
      apiUrl,
      signal,
    });
    try {
      const response = await client.getTransactionInfo(transactionId);
      return getStoreResult(
        await decodeTransaction(response.signedTransactionInfo),
      );
    } catch (error) {
      if (INVALID_TRANSACTION_ERRORS.includes(error.apiError)) {
        return {status: 'invalid', reason: APIError[error.apiError]};
      }
      throw new UnavailableError(
        `App Store request failed: ${describeError(error)}`,
      );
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
