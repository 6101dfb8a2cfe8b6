import {persistReducer} from 'redux-persist';
import {rejectAfterTimeout} from '../../utils/promises';
import {showToast} from '../../utils/toast';
import {FORMAT_VERSION, mergeItemStates} from './format';
import {readSlice} from './sliceReader';
import {PERSISTED_SLICES} from './slices';
import {startSliceWriter} from './sliceWriter';

export const SLOW_READ_MS = 8000;
const WRITE_ERROR_MESSAGE =
  "Couldn't save your changes. Check that your phone has free space.";

const addReadTimeout = storage => ({
  getAllKeys: () => rejectAfterTimeout(storage.getAllKeys(), SLOW_READ_MS),
  getItem: key => rejectAfterTimeout(storage.getItem(key), SLOW_READ_MS),
});

/**
 * Creates the storage engine behind redux-persist; see docs/storage.md.
 * @param {Function} options.getState Returns the root state.
 * @param {Function} options.onReadError Called when a slice cannot be loaded.
 */
export function createPersistence({services, getState, onReadError}) {
  const {storage, logger} = services;
  // Both by slice name. A slice has a writer once it has loaded.
  const rehydrateFunctions = new Map();
  const writers = new Map();
  let isStopped = false;

  // redux-persist overwrites a slice whose read rejects or times out. This
  // `getItem` stays pending instead, until the slice loads.
  const createPersistConfig = name => ({
    key: name,
    version: FORMAT_VERSION,
    timeout: 0,
    serialize: false,
    deserialize: false,
    storage: {
      getItem: () =>
        new Promise(resolve => rehydrateFunctions.set(name, resolve)),
      setItem: async (_key, state) => writers.get(name).updateState(state),
    },
  });

  /** Returns `reducers` with those of PERSISTED_SLICES wrapped by redux-persist. */
  function persistReducers(reducers) {
    const wrappedReducers = PERSISTED_SLICES.map(({name}) => [
      name,
      persistReducer(createPersistConfig(name), reducers[name]),
    ]);
    return {...reducers, ...Object.fromEntries(wrappedReducers)};
  }

  function rehydrateSlice(slice, readResults) {
    const states = readResults.map(result => result.state).filter(Boolean);
    const loadedState = mergeItemStates(slice, states);
    const writer = startSliceWriter({
      services,
      slice,
      loadedState,
      readResults,
      onChangeError() {
        if (!slice.hasOwnErrorMessage) {
          showToast(WRITE_ERROR_MESSAGE);
        }
      },
    });
    writers.set(slice.name, writer);
    rehydrateFunctions.get(slice.name)(loadedState);
  }

  const isUnloaded = slice => !writers.has(slice.name);

  async function loadSlice(slice, {isReset}) {
    const source = isReset ? addReadTimeout(storage) : storage;
    const readResults = await readSlice(source, slice);
    if (isStopped || !isUnloaded(slice)) {
      return;
    }
    for (const {error, validationError} of readResults) {
      if (error || validationError) {
        logger.logError(`storage.read.${slice.name}`, error ?? validationError);
      }
    }
    if (isReset || readResults.every(result => result.state)) {
      rehydrateSlice(slice, readResults);
    } else {
      onReadError();
    }
  }

  const loadUnloadedSlices = options =>
    Promise.all(
      PERSISTED_SLICES.filter(isUnloaded).map(slice =>
        loadSlice(slice, options),
      ),
    );

  /**
   * Writes the slice `name` now, with no timer. A failed write is retried.
   * @returns {Promise<boolean>} Whether its current state is stored.
   */
  async function persistSlice(name) {
    const writer = writers.get(name);
    writer.updateState(getState()[name]);
    return writer.flushState();
  }

  const persistAllSlices = () =>
    Promise.all([...writers.keys()].map(persistSlice));

  function stopPersistence() {
    isStopped = true;
    persistAllSlices();
    writers.forEach(writer => writer.stopWriter());
  }

  return {
    persistReducers,
    /** Reads the slices that have not loaded, and loads those that are readable. */
    loadSlices: () => loadUnloadedSlices({isReset: false}),
    /** Like `loadSlices`, but discards each item that is still unreadable. */
    resetUnreadableItems: () => loadUnloadedSlices({isReset: true}),
    persistSlice,
    persistAllSlices,
    stopPersistence,
  };
}
