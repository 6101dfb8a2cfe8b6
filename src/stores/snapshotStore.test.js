import {loadRuntime} from '../../dev/testing/loadRuntime';
import {startSession} from './thunks/session';

afterEach(() => jest.clearAllTimers());

test("persists a light's snapshot before its first write", async () => {
  const {store, services} = await loadRuntime();
  const storedValuesAtWrite = new Map();
  services.lights.addWriteListener(lightId => {
    if (!storedValuesAtWrite.has(lightId)) {
      storedValuesAtWrite.set(
        lightId,
        services.storage.getItems()['persist:snapshots'],
      );
    }
  });

  store.dispatch(startSession('campfire'));
  await jest.advanceTimersByTimeAsync(500);

  expect(storedValuesAtWrite.get('sofa')).toContain('sofa');
});

describe('when storage writes fail', () => {
  async function startWithFailingStorage() {
    const {store, services} = await loadRuntime();
    const onLightWrite = jest.fn();
    services.lights.addWriteListener(onLightWrite);
    services.storage.setFaults({isWriteFailing: true});
    store.dispatch(startSession('campfire'));
    await jest.advanceTimersByTimeAsync(15000);
    return {storage: services.storage, onLightWrite};
  }

  // redux-persist logs a failed write.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation());

  test('writes to no light', async () => {
    const {onLightWrite} = await startWithFailingStorage();

    expect(onLightWrite).not.toHaveBeenCalled();
  });

  test('starts the lights once storage recovers', async () => {
    const {storage, onLightWrite} = await startWithFailingStorage();

    storage.setFaults({});
    await jest.advanceTimersByTimeAsync(15000);

    expect(onLightWrite).toHaveBeenCalled();
  });
});
