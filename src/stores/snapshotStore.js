import {selectSnapshots} from './selectors/session';
import {deleteSnapshots, saveSnapshots} from './slices/snapshots';

/** The engine's access to the snapshots slice. A change resolves once it is persisted. */
export function createSnapshotStore({store, persistor}, getWriteErrorCount) {
  async function persistAction(action) {
    const previousErrorCount = getWriteErrorCount();
    store.dispatch(action);
    // `flush` resolves even when the write fails.
    await persistor.flush();
    if (getWriteErrorCount() > previousErrorCount) {
      throw new Error(`Storage write failed after ${action.type}`);
    }
  }

  return {
    getSnapshots: () => selectSnapshots(store.getState()),
    saveSnapshots: snapshots => persistAction(saveSnapshots(snapshots)),
    deleteSnapshots: lightIds => persistAction(deleteSnapshots(lightIds)),
  };
}
