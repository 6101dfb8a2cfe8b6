import {
  createAppleSigner,
  createTransaction,
} from '../../../dev/testing/server/appleSigner';
import {setUpMockStore} from '../../../dev/testing/server/mockStore';
import {createAppleOptions} from '../../../dev/testing/server/storeClients';
import {UnavailableError} from '../errors';
import {createAppleVerifier, MAX_PROPAGATION_DELAY_MS} from './apple';

const PURCHASED_RESULT = {status: 'purchased', paymentId: '1000'};
const mockStore = setUpMockStore();
let trustedSigner;

beforeAll(async () => {
  trustedSigner = await createAppleSigner();
});

const signTransaction = (overrides, signer = trustedSigner) =>
  signer.signPayload(createTransaction(overrides));

function mockTransactionInfo(signedTransactionInfo) {
  mockStore.handleRequest.mockReturnValue({
    status: 200,
    body: {signedTransactionInfo},
  });
}

function verifyToken(token, signal) {
  const verifyAppleToken = createAppleVerifier(
    createAppleOptions(mockStore.url, trustedSigner),
  );
  return verifyAppleToken(token, signal);
}

describe.each(['Production', 'Sandbox'])('a %s purchase', environment => {
  let token;

  beforeEach(() => {
    token = signTransaction({environment});
    mockTransactionInfo(token);
  });

  test('is identified by its original transaction id', async () => {
    await expect(verifyToken(token)).resolves.toEqual(PURCHASED_RESULT);
  });

  test('is looked up only in its own environment', async () => {
    await verifyToken(token);

    expect(mockStore.handleRequest.mock.calls.flat()).toMatchObject([
      {
        url: expect.stringContaining(
          `/${environment}/inApps/v1/transactions/2000`,
        ),
        headers: {authorization: expect.stringMatching(/^Bearer ey/)},
      },
    ]);
  });
});

test('detects a refund made after the receipt was signed', async () => {
  mockTransactionInfo(signTransaction({revocationDate: Date.now()}));

  const result = await verifyToken(signTransaction());

  expect(result).toEqual({status: 'refunded', paymentId: '1000'});
});

test('refuses another product', async () => {
  const token = signTransaction({productId: 'com.emberbeat.app.other'});
  mockTransactionInfo(token);

  const result = await verifyToken(token);

  expect(result).toEqual({status: 'invalid', reason: 'WRONG_PRODUCT'});
});

function createTamperedToken() {
  const [header, , signature] = signTransaction().split('.');
  const [, payload] = signTransaction({transactionId: '2001'}).split('.');
  return [header, payload, signature].join('.');
}

test.each([
  ['text that is not a JWS', () => 'invented'],
  ['a wrong signature', createTamperedToken],
  [
    'an untrusted chain',
    async () => signTransaction({}, await createAppleSigner()),
  ],
  ['another bundle id', () => signTransaction({bundleId: 'com.other.app'})],
  ['the Xcode environment', () => signTransaction({environment: 'Xcode'})],
  [
    'the LocalTesting environment',
    () => signTransaction({environment: 'LocalTesting'}),
  ],
])('refuses %s without a store request', async (_, createToken) => {
  mockTransactionInfo(signTransaction());

  const result = await verifyToken(await createToken());

  expect(result.status).toBe('invalid');
  expect(mockStore.handleRequest).not.toHaveBeenCalled();
});

test('refuses an invalid transaction id', async () => {
  mockStore.handleRequest.mockReturnValue({
    status: 400,
    body: {errorCode: 4000006},
  });

  const result = await verifyToken(signTransaction());

  expect(result.status).toBe('invalid');
});

test('refuses a transaction that is unknown after MAX_PROPAGATION_DELAY_MS', async () => {
  mockStore.handleRequest.mockReturnValue({
    status: 404,
    body: {errorCode: 4040010},
  });
  const signedDate = Date.now() - MAX_PROPAGATION_DELAY_MS;

  const result = await verifyToken(signTransaction({signedDate}));

  expect(result).toEqual({
    status: 'invalid',
    reason: 'TRANSACTION_ID_NOT_FOUND',
  });
});

describe('reports the store as unavailable', () => {
  const expectUnavailable = signal =>
    expect(verifyToken(signTransaction(), signal)).rejects.toThrow(
      UnavailableError,
    );

  test.each([
    [401, undefined],
    [404, 4040002],
    [404, 4040004],
    [404, 4040006],
    [404, 4040010],
    [429, 4290000],
    [500, 5000001],
    [503, undefined],
  ])('on HTTP %i with errorCode %p', async (status, errorCode) => {
    mockStore.handleRequest.mockReturnValue({status, body: {errorCode}});

    await expectUnavailable();
  });

  test('when the connection is refused', async () => {
    await mockStore.stopServer();

    await expectUnavailable();
  });

  test('when the signal aborts a slow request', async () => {
    await expectUnavailable(AbortSignal.timeout(100));
  });

  test('when its response has a wrong signature', async () => {
    mockTransactionInfo(createTamperedToken());

    await expectUnavailable();
  });
});
