import {configureStore} from '@reduxjs/toolkit';
import {persistStore} from 'redux-persist';
import {createSessionEngine} from '../engine';
import {showToast} from '../utils/toast';
import {createRootReducer} from './reducers';
import {createSnapshotStore} from './snapshotStore';

/**
 * Creates the runtime, `{services, store, persistor, engine}`, and starts
 * reading the stored state. Thunks receive the runtime as their extra argument.
 */
export function createRuntime(services) {
  const runtime = {services};
  let writeErrorCount = 0;

  const onWriteError = () => {
    writeErrorCount += 1;
    showToast(
      "Couldn't save your changes. Check that your phone has free space.",
    );
  };

  runtime.store = configureStore({
    reducer: createRootReducer({storage: services.storage, onWriteError}),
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
    snapshotStore: createSnapshotStore(runtime, () => writeErrorCount),
  });
  return runtime;
}
