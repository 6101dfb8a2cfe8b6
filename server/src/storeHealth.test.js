import {STORE_TIMEOUT_MS} from './constants';
import {UnavailableError} from './errors';
import {createStoreHealth, FAILURE_TTL_MS, SUCCESS_TTL_MS} from './storeHealth';

jest.useFakeTimers();

let probeStore;
let storeHealth;

const isStoreHealthy = () =>
  storeHealth.checkStore('apple').then(
    () => true,
    () => false,
  );

beforeEach(() => {
  probeStore = jest.fn();
  storeHealth = createStoreHealth({apple: probeStore});
});

test('shares one probe between concurrent checks', async () => {
  await Promise.all([isStoreHealthy(), isStoreHealthy()]);

  expect(probeStore).toHaveBeenCalledTimes(1);
});

test('caches a success for SUCCESS_TTL_MS', async () => {
  await isStoreHealthy();
  probeStore.mockRejectedValue(new UnavailableError('HTTP 401'));

  jest.advanceTimersByTime(SUCCESS_TTL_MS - 1);
  expect(await isStoreHealthy()).toBe(true);
  jest.advanceTimersByTime(1);
  expect(await isStoreHealthy()).toBe(false);
});

test('caches a failure for FAILURE_TTL_MS', async () => {
  probeStore.mockRejectedValueOnce(new UnavailableError('HTTP 401'));
  await isStoreHealthy();

  jest.advanceTimersByTime(FAILURE_TTL_MS - 1);
  expect(await isStoreHealthy()).toBe(false);
  jest.advanceTimersByTime(1);
  expect(await isStoreHealthy()).toBe(true);
});

test('fails a probe that exceeds STORE_TIMEOUT_MS', async () => {
  probeStore.mockReturnValue(new Promise(() => {}));
  const result = isStoreHealthy();

  await jest.advanceTimersByTimeAsync(STORE_TIMEOUT_MS);

  expect(await result).toBe(false);
});
