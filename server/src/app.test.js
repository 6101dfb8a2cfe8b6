import supertest from 'supertest';

import {
  postVerification,
  setUpTestServer,
} from '../../dev/testing/server/testServer';
import {UnavailableError} from './errors';

const startTestServer = setUpTestServer();

const postText = (baseUrl, text, contentType = 'application/json') =>
  supertest(baseUrl).post('/entitlement/verify').type(contentType).send(text);

describe('body validation', () => {
  test.each([
    ['installId', undefined],
    ['installId', 'not-a-uuid'],
    ['installId', 7],
    ['receiptId', undefined],
    ['receiptId', ['apple:token']],
    ['receiptId', 'apple:'],
    ['receiptId', 'amazon:token'],
    ['receiptId', 'google:a\u0000b'],
  ])('responds 400 naming %s when it is %j', async (field, value) => {
    const {baseUrl} = await startTestServer();

    const response = await postVerification(baseUrl, {[field]: value});

    expect(response.status).toBe(400);
    expect(response.body).toEqual({
      field,
      error: expect.stringContaining(field),
    });
  });

  test.each([
    ['malformed JSON', '{"installId":', 'application/json'],
    ['an array', '[]', 'application/json'],
    ['another content type', '{}', 'text/plain'],
  ])('responds 400 to %s', async (_, text, contentType) => {
    const {baseUrl} = await startTestServer();

    const response = await postText(baseUrl, text, contentType);

    expect(response).toMatchObject({status: 400, body: {field: 'body'}});
  });

  test.each([
    [200, 6],
    [200, 31],
    [413, 32],
  ])('responds %i to a %i kB receipt', async (expectedStatus, kilobytes) => {
    const {baseUrl} = await startTestServer();
    const receiptId = `apple:${'a'.repeat(kilobytes * 1024)}`;

    const response = await postVerification(baseUrl, {receiptId});

    expect(response.status).toBe(expectedStatus);
  });
});

describe('rate limit', () => {
  async function listStatuses(trustedProxyCount, forwardedForHeaders) {
    const {baseUrl} = await startTestServer({
      trustedProxyCount,
      rateLimitPerMinute: 1,
    });
    const statuses = [];
    for (const header of forwardedForHeaders) {
      const response = await postVerification(baseUrl).set(
        'X-Forwarded-For',
        header,
      );
      statuses.push(response.status);
    }
    return statuses;
  }

  test('counts each client behind a proxy separately', async () => {
    const statuses = await listStatuses(1, [
      '192.0.2.1',
      '192.0.2.2',
      '192.0.2.1',
    ]);

    expect(statuses).toEqual([200, 200, 429]);
  });

  test.each([
    [['192.0.2.1:4711', '192.0.2.2:4711', '192.0.2.1:4712']],
    [['192.0.2.1', '192.0.2.2', '192.0.2.1:4711']],
    [['[2001:db8:1::1]:4711', '[2001:db8:2::1]:4711', '[2001:db8:1::1]:4712']],
    [['2001:db8:1::1', '2001:db8:2::1', '[2001:db8:1::2]']],
  ])('counts by address in %j', async forwardedForHeaders => {
    expect(await listStatuses(1, forwardedForHeaders)).toEqual([200, 200, 429]);
  });

  test('ignores addresses that the client adds before the proxy', async () => {
    const statuses = await listStatuses(1, [
      '192.0.2.8, 192.0.2.1',
      '192.0.2.9, 192.0.2.1',
    ]);

    expect(statuses).toEqual([200, 429]);
  });

  test('ignores X-Forwarded-For with no trusted proxy', async () => {
    const statuses = await listStatuses(0, ['192.0.2.1', '192.0.2.2']);

    expect(statuses).toEqual([200, 429]);
  });

  test('does not apply to the health check', async () => {
    const {baseUrl} = await startTestServer({rateLimitPerMinute: 1});
    await postVerification(baseUrl);

    const response = await supertest(baseUrl).get('/health');

    expect(response.body).toEqual({status: 'ok'});
  });
});

test.each([
  ['/health', 200],
  ['/health?store=apple', 503],
  ['/health?store=google', 200],
  ['/health?store=amazon', 400],
])(
  'while the apple probe fails, %s responds %i',
  async (url, expectedStatus) => {
    const {baseUrl, storeProbes} = await startTestServer();
    storeProbes.apple.mockRejectedValue(new UnavailableError('HTTP 401'));

    const response = await supertest(baseUrl).get(url);

    expect(response.status).toBe(expectedStatus);
  },
);

test('logs requests without their receipts', async () => {
  const {baseUrl, verifiers, getLogText, stopServer} = await startTestServer();
  const receiptId = 'apple:SECRET';
  verifiers.apple
    .mockResolvedValueOnce({status: 'invalid'})
    .mockRejectedValueOnce(new UnavailableError('HTTP 500'));

  await postVerification(baseUrl, {receiptId});
  await postVerification(baseUrl, {receiptId});
  await postVerification(baseUrl, {receiptId}).query({receiptId});
  await postText(baseUrl, `{"receiptId": ${receiptId}}`);
  await stopServer();

  expect(getLogText().match(/\/entitlement\/verify/g)).toHaveLength(4);
  expect(getLogText()).not.toContain('SECRET');
});

test('hides the details of an unexpected error', async () => {
  const {baseUrl, verifiers} = await startTestServer();
  verifiers.apple.mockRejectedValue(new TypeError('internal detail'));

  const response = await postVerification(baseUrl);

  expect(response.status).toBe(500);
  expect(response.body).toEqual({error: 'Internal server error'});
});
