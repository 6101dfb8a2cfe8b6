import axios from 'axios';

import {createEntitlementApiService} from './entitlementApi';

jest.mock('react-native-config', () => ({
  ENTITLEMENT_API_URL: 'https://api.example.test',
}));

const VERIFY_REQUEST = {installId: 'install-1', receiptId: 'apple:receipt'};

/** Replaces axios's transport, so that no test opens a socket. */
function mockResponseBody(data) {
  axios.defaults.adapter = jest.fn(async () => ({status: 200, data}));
  return axios.defaults.adapter;
}

test('posts the receipt to the configured address with a 10 s timeout', async () => {
  const adapter = mockResponseBody({unlocked: false, verifiedAt: null});

  await createEntitlementApiService().verifyReceipt(VERIFY_REQUEST);

  expect(adapter.mock.calls[0][0]).toMatchObject({
    method: 'post',
    baseURL: 'https://api.example.test',
    url: '/entitlement/verify',
    data: JSON.stringify(VERIFY_REQUEST),
    timeout: 10000,
  });
});

test('returns the verification result', async () => {
  const expected = {unlocked: true, verifiedAt: '2027-01-08T18:00:00.000Z'};
  mockResponseBody(expected);

  const result = createEntitlementApiService().verifyReceipt(VERIFY_REQUEST);

  await expect(result).resolves.toEqual(expected);
});

test.each(['checkHealth', 'verifyReceipt'])(
  '%s rejects a captive portal page',
  async methodName => {
    mockResponseBody('<html>Sign in to Wi-Fi</html>');

    const result = createEntitlementApiService()[methodName](VERIFY_REQUEST);

    await expect(result).rejects.toThrow('response must have');
  },
);

test.each(['http://api.example.test', 'api.example.test', '', null])(
  'sends no request to %p in a release build',
  async baseUrl => {
    const adapter = mockResponseBody({unlocked: true});
    const api = createEntitlementApiService({baseUrl, isDebugBuild: false});

    await expect(api.verifyReceipt(VERIFY_REQUEST)).rejects.toThrow(
      'ENTITLEMENT_API_URL',
    );
    expect(adapter).not.toHaveBeenCalled();
  },
);

test('allows an http address in a debug build', async () => {
  const adapter = mockResponseBody({status: 'ok'});
  const baseUrl = 'http://localhost:8787';

  await createEntitlementApiService({
    baseUrl,
    isDebugBuild: true,
  }).checkHealth();

  expect(adapter).toHaveBeenCalledTimes(1);
});
