import {createRuntime} from '../../src/stores';
import {startStoreSync} from '../../src/stores/sync';
import {createFakeServices} from '../createFakeServices';
import {createStoredItems} from '../seeds/storedItems';

/** Returns a connected runtime with no screens. `stored` is `createStoredItems`' options. */
export async function loadRuntime(stored) {
  const runtime = createRuntime(
    createFakeServices({storage: {items: createStoredItems(stored)}}),
  );
  await jest.advanceTimersByTimeAsync(0);
  startStoreSync(runtime);
  await jest.advanceTimersByTimeAsync(0);
  return runtime;
}
