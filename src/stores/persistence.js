import {KEY_PREFIX, persistReducer} from 'redux-persist';
import {migrateSlice, STORE_VERSION} from './migrations';

/**
 * Persists `reducer`'s state under `key`.
 *
 * After a read error, corrupt JSON or a failed migration, redux-persist writes
 * the initial state over the stored one. Writes are therefore dropped until the
 * stored state has been read and migrated.
 */
export function persistSlice(key, reducer, {storage, onWriteError}) {
  let isWritable = false;

  const migrate = async storedState => {
    const migratedState = await migrateSlice(key, storedState);
    isWritable = true;
    return migratedState;
  };

  const setItem = async (storageKey, value) => {
    if (isWritable) {
      await storage.setItem(storageKey, value);
    }
  };

  return persistReducer(
    {
      key,
      version: STORE_VERSION,
      migrate,
      storage: {...storage, setItem},
      // By default a read times out after 5 s.
      timeout: 0,
      writeFailHandler: onWriteError,
    },
    reducer,
  );
}

/**
 * Moves each stored slice in `keys` to a timestamped backup key. Rejects, with
 * the slice left in place, if its copy cannot be read or written.
 */
export async function moveSlicesToBackup(storage, keys) {
  for (const key of keys) {
    const storedValue = await storage.getItem(KEY_PREFIX + key);
    if (storedValue !== null) {
      await storage.setItem(`backup:${key}:${Date.now()}`, storedValue);
      await storage.removeItem(KEY_PREFIX + key);
    }
  }
}
