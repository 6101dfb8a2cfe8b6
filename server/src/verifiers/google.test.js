import {createHash} from 'node:crypto';
import {inspect} from 'node:util';

import {setUpMockStore} from '../../../dev/testing/server/mockStore';
import {createGoogleOptions} from '../../../dev/testing/server/storeClients';
import {UNLOCK_PRODUCT_ID} from '../../../src/constants/billing';
import {UnavailableError} from '../errors';
import {createGoogleVerifier} from './google';

const TOKEN = 'secret-purchase-token';
const TOKENS_PATH = `/androidpublisher/v3/applications/com.emberbeat.app/purchases/products/${UNLOCK_PRODUCT_ID}/tokens`;
const mockStore = setUpMockStore();

const listRequests = () => mockStore.handleRequest.mock.calls.flat();

function mockPurchase(overrides, acknowledgeStatus = 200) {
  const body = {purchaseState: 0, acknowledgementState: 0, ...overrides};
  mockStore.handleRequest.mockImplementation(({method}) =>
    method === 'GET' ? {status: 200, body} : {status: acknowledgeStatus},
  );
}

function verifyToken({token = TOKEN, credentials, signal} = {}) {
  const verifyGoogleToken = createGoogleVerifier(
    createGoogleOptions(mockStore.url, credentials),
  );
  return verifyGoogleToken(token, signal);
}

test.each([
  ['a paid purchase', {}, 'purchased'],
  ['a sandbox purchase', {purchaseType: 0}, 'purchased'],
  ['a refunded purchase', {purchaseState: 1}, 'refunded'],
  ['a pending purchase', {purchaseState: 2}, 'pending'],
  ['another product', {productId: 'com.emberbeat.app.other'}, 'invalid'],
])('classifies %s', async (_, overrides, expectedStatus) => {
  mockPurchase(overrides);

  const result = await verifyToken();

  expect(result.status).toBe(expectedStatus);
});

test('identifies a payment by the SHA-256 of its token', async () => {
  mockPurchase();

  const {paymentId} = await verifyToken();

  expect(paymentId).toBe(createHash('sha256').update(TOKEN).digest('hex'));
});

test('sends the access token', async () => {
  mockPurchase();

  await verifyToken();

  expect(listRequests()[0].headers.authorization).toBe(
    'Bearer test-access-token',
  );
});

test('escapes the token in the request path', async () => {
  mockPurchase();

  await verifyToken({token: '../a?b'});

  expect(listRequests()[0].url).toBe(`${TOKENS_PATH}/..%2Fa%3Fb`);
});

test('acknowledges a new purchase', async () => {
  mockPurchase();

  await verifyToken();

  expect(listRequests()[1]).toMatchObject({
    method: 'POST',
    url: `${TOKENS_PATH}/${TOKEN}:acknowledge`,
  });
});

test.each([{acknowledgementState: 1}, {purchaseState: 1}, {purchaseState: 2}])(
  'does not acknowledge a purchase with %j',
  async overrides => {
    mockPurchase(overrides);

    await verifyToken();

    expect(listRequests()).toHaveLength(1);
  },
);

test('accepts a purchase whose acknowledgement fails', async () => {
  mockPurchase({}, 400);

  const result = await verifyToken();

  expect(result.status).toBe('purchased');
});

// A purchase token has no signature to check; Google refuses a forged one.
test.each([400, 404, 410])('refuses a token on HTTP %i', async status => {
  mockStore.handleRequest.mockReturnValue({status});

  const result = await verifyToken();

  expect(result).toEqual({status: 'invalid', reason: `HTTP ${status}`});
});

test('omits the token from its error', async () => {
  mockStore.handleRequest.mockReturnValue({
    status: 500,
    body: {error: {message: `Cannot read ${TOKEN}`}},
  });

  const [{reason}] = await Promise.allSettled([verifyToken()]);

  expect(reason.message).toBe('Google purchase request failed: HTTP 500');
  expect(inspect(reason, {depth: null})).not.toContain(TOKEN);
});

describe('reports the store as unavailable', () => {
  test.each([401, 403, 408, 429, 500, 503])('on HTTP %i', async status => {
    mockStore.handleRequest.mockReturnValue({status});

    await expect(verifyToken()).rejects.toThrow(UnavailableError);
  });

  test('when the OAuth endpoint answers 400', async () => {
    mockStore.handleRequest.mockReturnValue({
      status: 400,
      body: {error: 'invalid_grant'},
    });

    const result = verifyToken({credentials: {refresh_token: 'revoked'}});

    await expect(result).rejects.toThrow('OAuth request failed: HTTP 400');
  });

  test('when the connection is refused', async () => {
    await mockStore.stopServer();

    await expect(verifyToken()).rejects.toThrow(UnavailableError);
  });

  test('when the signal aborts a slow request', async () => {
    const signal = AbortSignal.timeout(100);

    await expect(verifyToken({signal})).rejects.toThrow(UnavailableError);
  });

  test('when the response has no purchaseState', async () => {
    mockPurchase({purchaseState: undefined});

    await expect(verifyToken()).rejects.toThrow(UnavailableError);
  });
});
