import axios from 'axios';

export const REQUEST_TIMEOUT_MS = 10000;

/** True if `error` has an HTTP response, so the phone is online. */
export const isServiceError = error => Boolean(error.response);

/**
 * Creates the entitlement server's client. Both calls reject on a network
 * error, a timeout, an error status or a body of the wrong shape, such as a
 * captive portal's page. A rejection does not mean that the receipt is invalid.
 * @param {{baseUrl: string}} options
 */
export function createEntitlementApi({baseUrl}) {
  const client = axios.create({baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS});

  /** @param {'apple'|'google'} store The store whose receipts it must be able to verify. */
  async function checkHealth(store) {
    const {data} = await client.get('/health', {params: {store}});
    if (data?.status !== 'ok') {
      throw new Error('GET /health response must have status "ok"');
    }
  }

  /** @returns {Promise<{unlocked: boolean, verifiedAt: ?string}>} */
  async function verifyReceipt({installId, receiptId}) {
    const {data} = await client.post('/entitlement/verify', {
      installId,
      receiptId,
    });
    if (typeof data?.unlocked !== 'boolean') {
      throw new Error(
        'POST /entitlement/verify response must have a boolean "unlocked"',
      );
    }
    return {unlocked: data.unlocked, verifiedAt: data.verifiedAt};
  }

  return {checkHealth, verifyReceipt};
}
