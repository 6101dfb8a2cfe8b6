// The app's API client, the server, PostgreSQL and the real store clients,
// against a loopback mock of the stores.
import {randomUUID} from 'node:crypto';

import {
  createAppleSigner,
  createTransaction,
} from '../../dev/testing/server/appleSigner';
import {setUpMockStore} from '../../dev/testing/server/mockStore';
import {
  createAppleOptions,
  createGoogleOptions,
} from '../../dev/testing/server/storeClients';
import {setUpTestServer} from '../../dev/testing/server/testServer';
import {createEntitlementApi, isServiceError} from '../../src/api/entitlement';
import {createAppleProbe, createAppleVerifier} from './verifiers/apple';
import {createGoogleProbe, createGoogleVerifier} from './verifiers/google';

const createAppleError = (status, errorCode) => ({status, body: {errorCode}});
const createGoogleError = (status, reason) => ({
  status,
  body: {error: {code: status, message: reason, errors: [{reason}]}},
});

const mockStore = setUpMockStore();
const startTestServer = setUpTestServer();
let signer;
let server;
let api;

beforeAll(async () => {
  signer = await createAppleSigner();
});

beforeEach(async () => {
  const appleOptions = createAppleOptions(mockStore.url, signer);
  const verifiers = {
    apple: createAppleVerifier(appleOptions),
    google: createGoogleVerifier(createGoogleOptions(mockStore.url)),
  };
  const storeProbes = {
    apple: createAppleProbe(appleOptions),
    google: createGoogleProbe(verifiers.google),
  };
  server = await startTestServer(
    {rateLimitPerMinute: 2},
    {verifiers, storeProbes},
  );
  api = createEntitlementApi({baseUrl: server.baseUrl});
});

const signTransaction = () => signer.signPayload(createTransaction());

const verifyReceipt = store =>
  api.verifyReceipt({
    installId: randomUUID(),
    receiptId:
      store === 'apple' ? `apple:${signTransaction()}` : 'google:token',
  });

function mockPaidPurchase(store) {
  const body =
    store === 'apple'
      ? {signedTransactionInfo: signTransaction()}
      : {purchaseState: 0, acknowledgementState: 1};
  mockStore.handleRequest.mockReturnValue({status: 200, body});
}

describe.each([
  ['apple', 'error 4040010', createAppleError(404, 4040010)],
  ['google', 'purchaseState 2', {status: 200, body: {purchaseState: 2}}],
  [
    'google',
    'applicationNotFound',
    createGoogleError(404, 'applicationNotFound'),
  ],
])('when %s answers %s', (store, _, storeResponse) => {
  beforeEach(() => mockStore.handleRequest.mockReturnValue(storeResponse));

  test('verification fails temporarily', async () => {
    await expect(verifyReceipt(store)).rejects.toMatchObject({status: 503});
  });

  test('a retry unlocks once the store confirms the payment', async () => {
    await Promise.allSettled([verifyReceipt(store)]);
    mockPaidPurchase(store);

    await expect(verifyReceipt(store)).resolves.toMatchObject({unlocked: true});
  });
});

describe('the health check', () => {
  test.each([
    ['apple', createAppleError(404, 4040010)],
    ['apple', createAppleError(400, 4000006)],
    ['google', createGoogleError(400, 'invalid')],
    ['google', createGoogleError(404, 'purchaseTokenNotFound')],
  ])('passes when %s answers %j', async (store, storeResponse) => {
    mockStore.handleRequest.mockReturnValue(storeResponse);

    await expect(api.checkHealth(store)).resolves.toBeUndefined();
  });

  test.each([
    ['apple', createAppleError(401)],
    ['apple', createAppleError(404, 4040003)],
    ['apple', createAppleError(500, 5000001)],
    ['google', createGoogleError(401, 'permissionDenied')],
    ['google', createGoogleError(403, 'accessNotConfigured')],
    ['google', createGoogleError(404, 'applicationNotFound')],
  ])('fails when %s answers %j', async (store, storeResponse) => {
    mockStore.handleRequest.mockReturnValue(storeResponse);

    await expect(api.checkHealth(store)).rejects.toMatchObject({status: 503});
  });

  test("passes before the first release, when only Apple's sandbox accepts the key", async () => {
    mockStore.handleRequest.mockImplementation(({url}) =>
      url.startsWith('/Sandbox')
        ? createAppleError(404, 4040010)
        : createAppleError(401),
    );

    await expect(api.checkHealth('apple')).resolves.toBeUndefined();
  });

  test('sends one store request for repeated checks', async () => {
    mockStore.handleRequest.mockReturnValue(createGoogleError(400, 'invalid'));

    await api.checkHealth('google');
    await api.checkHealth('google');

    expect(mockStore.handleRequest).toHaveBeenCalledTimes(1);
  });
});

describe('isServiceError', () => {
  test('is true for the rate limit', async () => {
    mockPaidPurchase('google');
    await verifyReceipt('google');
    await verifyReceipt('google');

    expect(await verifyReceipt('google').catch(isServiceError)).toBe(true);
  });

  test('is false for a refused connection', async () => {
    await server.stopServer();

    expect(await verifyReceipt('google').catch(isServiceError)).toBe(false);
  });
});
