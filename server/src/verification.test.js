import {randomUUID} from 'node:crypto';

import {
  postVerification,
  setUpTestServer,
} from '../../dev/testing/server/testServer';
import {REQUEST_TIMEOUT_MS} from '../../src/api/entitlement';
import {
  DATABASE_CONNECT_TIMEOUT_MS,
  DATABASE_QUERY_TIMEOUT_MS,
  STORE_TIMEOUT_MS,
} from './constants';
import {UnavailableError} from './errors';

const startTestServer = setUpTestServer();
let server;

beforeEach(async () => {
  server = await startTestServer();
});

test('responds with the stored verification time', async () => {
  const response = await postVerification(server.baseUrl);

  const [row] = await server.listRows();
  expect(response.body).toEqual({
    unlocked: true,
    verifiedAt: row.verified_at.toISOString(),
  });
});

test.each(['apple', 'google'])(
  'routes a token to the %s verifier',
  async store => {
    await postVerification(server.baseUrl, {receiptId: `${store}:a:b`});

    expect(server.verifiers[store]).toHaveBeenCalledWith(
      'a:b',
      expect.any(AbortSignal),
    );
  },
);

test('stores the paymentId instead of the receipt', async () => {
  const installId = randomUUID();

  await postVerification(server.baseUrl, {installId});

  expect(await server.listRows()).toEqual([
    {
      store: 'apple',
      payment_id: 'payment-1',
      install_id: installId,
      unlocked: true,
      verified_at: expect.any(Date),
    },
  ]);
});

test('leaves one row after 100 concurrent verifications', async () => {
  const installId = randomUUID();

  const responses = await Promise.all(
    Array.from({length: 100}, () =>
      postVerification(server.baseUrl, {installId}),
    ),
  );

  expect(responses.filter(({body}) => body.unlocked)).toHaveLength(100);
  expect(await server.listRows()).toHaveLength(1);
});

describe('with one receipt verified for two installs', () => {
  const listUnlockedValues = async () =>
    (await server.listRows()).map(row => row.unlocked);

  beforeEach(async () => {
    await postVerification(server.baseUrl, {installId: randomUUID()});
    await postVerification(server.baseUrl, {installId: randomUUID()});
  });

  test('both are unlocked', async () => {
    expect(await listUnlockedValues()).toEqual([true, true]);
  });

  test('a refund revokes both', async () => {
    server.verifiers.apple.mockResolvedValue({
      status: 'refunded',
      paymentId: 'payment-1',
    });

    await postVerification(server.baseUrl);

    expect(await listUnlockedValues()).toEqual([false, false]);
  });
});

test.each(['refunded', 'invalid'])(
  'does not unlock a receipt with status %s',
  async status => {
    server.verifiers.apple.mockResolvedValue({status, paymentId: 'payment-1'});

    const response = await postVerification(server.baseUrl);

    expect(response.status).toBe(200);
    expect(response.body).toEqual({unlocked: false, verifiedAt: null});
    expect(await server.listRows()).toEqual([]);
  },
);

test('responds 503 when the store is down', async () => {
  server.verifiers.apple.mockRejectedValue(new UnavailableError('HTTP 500'));

  const response = await postVerification(server.baseUrl);

  expect(response.status).toBe(503);
});

test('abandons a store request that exceeds the timeout', async () => {
  server.verifiers.apple.mockReturnValue(new Promise(() => {}));

  const response = await postVerification(server.baseUrl);

  const [, signal] = server.verifiers.apple.mock.lastCall;
  expect(response.status).toBe(503);
  expect(signal.aborted).toBe(true);
});

test("keeps the sum of its timeouts below the app's", () => {
  expect(
    STORE_TIMEOUT_MS + DATABASE_CONNECT_TIMEOUT_MS + DATABASE_QUERY_TIMEOUT_MS,
  ).toBeLessThan(REQUEST_TIMEOUT_MS);
});
