import {startRuntime} from '../../src/stores';
import {createFakeServices} from '../createFakeServices';
import {createStoredItems} from '../seeds/storedItems';

/**
 * Returns a running Runtime with no screens.
 * @param {object} [stored] `createStoredItems` options.
 * @param {object} [fakes] `createFakeServices` options.
 */
export async function loadRuntime(stored, fakes = {}) {
  const storage = {items: createStoredItems(stored), ...fakes.storage};
  const runtime = startRuntime(createFakeServices({...fakes, storage}));
  await jest.advanceTimersByTimeAsync(0);
  return runtime;
}

/** Returns the root state that the next launch would load if the app were killed now. */
export async function loadStoredState(storage) {
  const {store, stopRuntime} = await loadRuntime(undefined, {
    storage: {items: storage.getItems()},
    network: {state: 'offline'},
  });
  stopRuntime();
  return store.getState();
}
