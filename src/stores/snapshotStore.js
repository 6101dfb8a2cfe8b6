import {showToast} from '../utils/toast';
import {selectSnapshots} from './selectors/restore';
import {updateLightMemory} from './slices/lightMemory';
import {deleteSnapshots, saveSnapshots} from './slices/snapshots';

const SAVE_ERROR_MESSAGE =
  "Couldn't save how your lights look now, so the show can't start. Free up some space on your phone.";

/**
 * The engine's access to the snapshots and lightMemory slices. A change of the
 * snapshots resolves once it is stored, and otherwise rejects with
 * `code: 'storage_failed'`.
 */
export function createSnapshotStore({store, persistence}) {
  // Lights whose snapshot failed to save. Only the first shows a toast.
  const unsavedLightIds = new Set();

  async function persistAction(action) {
    store.dispatch(action);
    const isStored = await persistence.persistSlice('snapshots');
    if (!isStored) {
      const error = new Error(`Storage write failed after ${action.type}`);
      throw Object.assign(error, {code: 'storage_failed'});
    }
    unsavedLightIds.clear();
  }

  return {
    getSnapshots: () => selectSnapshots(store.getState()),

    getLightMemory: () => store.getState().lightMemory.byLightId,

    updateLightMemory(lightId, changes) {
      store.dispatch(updateLightMemory({lightId, changes}));
      // A coalesced write needs a timer, and a release can be in the background.
      persistence.persistSlice('lightMemory');
    },

    async saveSnapshots(snapshots) {
      try {
        await persistAction(saveSnapshots(snapshots));
      } catch (error) {
        if (unsavedLightIds.size === 0) {
          showToast(SAVE_ERROR_MESSAGE);
        }
        snapshots.forEach(({lightId}) => unsavedLightIds.add(lightId));
        throw error;
      }
    },

    deleteSnapshots(lightIds) {
      lightIds.forEach(lightId => unsavedLightIds.delete(lightId));
      return persistAction(deleteSnapshots(lightIds));
    },
  };
}
