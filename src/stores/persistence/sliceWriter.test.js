import {createSavedScene} from '../../../dev/seeds/scenes';
import {loadRuntime, loadStoredState} from '../../../dev/testing/loadRuntime';
import {addToastListener} from '../../utils/toast';
import {startRuntime} from '..';
import {updateCalibration} from '../slices/calibration';
import {addScene} from '../slices/scenes';
import {updateSettings} from '../slices/settings';
import {COALESCE_DELAY_MS, RETRY_INTERVAL_MS} from './sliceWriter';

const OUTAGE_DURATION_MS = 60000;
const FRAME_INTERVAL_MS = 16;

let runtime;
let storage;

beforeEach(async () => {
  runtime = await loadRuntime();
  storage = runtime.services.storage;
});

afterEach(() => jest.clearAllTimers());

async function dispatchDuringOutage(action) {
  storage.setFaults({isWriteFailing: true});
  runtime.store.dispatch(action);
  await jest.advanceTimersByTimeAsync(OUTAGE_DURATION_MS);
}

async function endOutage() {
  storage.setFaults({});
  await jest.advanceTimersByTimeAsync(RETRY_INTERVAL_MS);
}

async function dragLatencyTo(finalLatencyMs) {
  for (let latencyMs = 1; latencyMs <= finalLatencyMs; latencyMs += 1) {
    runtime.store.dispatch(updateCalibration({latencyMs}));
    await jest.advanceTimersByTimeAsync(FRAME_INTERVAL_MS);
  }
}

const loadStoredLatency = async () =>
  (await loadStoredState(storage)).calibration.latencyMs;

test('keeps installId across launches', async () => {
  const {entitlement} = await loadStoredState(storage);

  expect(entitlement.installId).toBe(
    runtime.store.getState().entitlement.installId,
  );
});

test('writes nothing at a launch with no change', async () => {
  const {services} = await loadRuntime(
    {},
    {storage: {items: storage.getItems()}},
  );
  await jest.advanceTimersByTimeAsync(RETRY_INTERVAL_MS);

  expect(services.storage.getWriteCount()).toBe(0);
});

test('writes nothing when a runtime stops during its load', async () => {
  const MAX_LOAD_MICROTASK_COUNT = 40;
  await dragLatencyTo(1);
  runtime.stopRuntime();
  const initialWriteCount = storage.getWriteCount();

  for (let count = 0; count < MAX_LOAD_MICROTASK_COUNT; count += 1) {
    const {stopRuntime} = startRuntime(runtime.services);
    for (let index = 0; index < count; index += 1) {
      await Promise.resolve();
    }
    stopRuntime();
    await jest.advanceTimersByTimeAsync(0);
  }

  expect(storage.getWriteCount()).toBe(initialWriteCount);
});

describe('a failed write', () => {
  test.each([
    ['scenes', addScene(createSavedScene({id: 'new'})), {ids: ['new']}],
    [
      'settings',
      updateSettings({restoreOnExit: false}),
      {restoreOnExit: false},
    ],
  ])(
    'of %s is retried until it is stored',
    async (name, action, expectedState) => {
      await dispatchDuringOutage(action);

      await endOutage();

      expect((await loadStoredState(storage))[name]).toMatchObject(
        expectedState,
      );
    },
  );

  test('shows one toast for each change', async () => {
    const onToast = jest.fn();
    addToastListener(onToast);

    await dispatchDuringOutage(updateCalibration({latencyMs: 10}));
    await dispatchDuringOutage(updateCalibration({latencyMs: 20}));

    expect(onToast).toHaveBeenCalledTimes(2);
  });

  test('is logged once', async () => {
    await dispatchDuringOutage(updateCalibration({latencyMs: 10}));

    expect(runtime.services.logger.entries).toMatchObject([
      {operation: 'storage.write.calibration'},
    ]);
  });

  test('is not retried after the runtime stops', async () => {
    await dispatchDuringOutage(updateCalibration({latencyMs: 10}));
    runtime.stopRuntime();
    await jest.advanceTimersByTimeAsync(0);

    await endOutage();

    expect(await loadStoredLatency()).toBe(150);
  });
});

describe('a slider drag', () => {
  test('causes two writes', async () => {
    const initialWriteCount = storage.getWriteCount();

    await dragLatencyTo(120);
    await jest.advanceTimersByTimeAsync(COALESCE_DELAY_MS);

    expect(storage.getWriteCount() - initialWriteCount).toBe(2);
  });

  test.each([
    ['it ends', () => jest.advanceTimersByTime(COALESCE_DELAY_MS)],
    [
      'the app leaves the foreground',
      () => runtime.services.appLifecycle.setState('background'),
    ],
    ['the runtime stops', () => runtime.stopRuntime()],
  ])('stores its last value when %s', async (_description, triggerEvent) => {
    await dragLatencyTo(120);

    triggerEvent();
    await jest.advanceTimersByTimeAsync(0);

    expect(await loadStoredLatency()).toBe(120);
  });
});

test('stores the newer state when an earlier write is slower', async () => {
  storage.setFaults({writeDelayMs: 3000});
  await dragLatencyTo(1);
  storage.setFaults({});

  await dragLatencyTo(2);
  await jest.advanceTimersByTimeAsync(3000);

  expect(await loadStoredLatency()).toBe(2);
});

describe('persistSlice', () => {
  test('writes while timers are suspended', async () => {
    await dragLatencyTo(2);
    runtime.store.dispatch(updateCalibration({latencyMs: 321}));

    await runtime.persistence.persistSlice('calibration');

    expect(storage.getItems()['persist:calibration']).toContain('321');
  });

  test('reports a failure only for its own slice', async () => {
    storage.setFaults({isWriteFailing: true, keyPrefix: 'persist:scenes'});
    runtime.store.dispatch(addScene(createSavedScene()));
    runtime.store.dispatch(updateCalibration({latencyMs: 10}));

    const results = await Promise.all(
      ['scenes', 'calibration'].map(runtime.persistence.persistSlice),
    );

    expect(results).toEqual([false, true]);
  });
});
