import {configureStore} from '@reduxjs/toolkit';
import {persistStore} from 'redux-persist';
import {createSessionEngine} from '../engine';
import {showToast} from '../utils/toast';
import {createRootReducer} from './reducers';
import {selectSnapshots} from './selectors/session';
import {deleteSnapshots, saveSnapshots} from './slices/snapshots';

const showWriteError = () =>
  showToast(
    "Couldn't save your changes. Check that your phone has free space.",
  );

function createSnapshotStore({store, persistor}) {
  const dispatchAndFlush = action => {
    store.dispatch(action);
    return persistor.flush();
  };
  return {
    getSnapshots: () => selectSnapshots(store.getState()),
    saveSnapshots: snapshots => dispatchAndFlush(saveSnapshots(snapshots)),
    deleteSnapshots: lightIds => dispatchAndFlush(deleteSnapshots(lightIds)),
  };
}

/**
 * Creates the runtime, `{services, store, persistor, engine}`, and starts
 * reading the stored state. Thunks receive the runtime as their extra argument.
 */
export function createRuntime(services) {
  const runtime = {services};
  runtime.store = configureStore({
    reducer: createRootReducer({
      storage: services.storage,
      onWriteError: showWriteError,
    }),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: runtime},
        // Both development checks traverse every saved scene on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  runtime.persistor = persistStore(runtime.store);
  runtime.engine = createSessionEngine({
    services,
    snapshotStore: createSnapshotStore(runtime),
  });
  return runtime;
}
