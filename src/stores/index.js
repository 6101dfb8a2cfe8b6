import {configureStore} from '@reduxjs/toolkit';
import {persistStore} from 'redux-persist';
import {createSessionEngine} from '../engine';
import {createPersistence} from './persistence';
import {REDUCERS} from './reducers';
import {reportReadError} from './slices/storage';
import {createSnapshotStore} from './snapshotStore';
import {startStoreSync} from './sync';
import {startDeepLinkSync} from './sync/deepLinkSync';

/**
 * Everything that runs outside React. Thunks receive it as their extra argument.
 * @typedef {object} Runtime
 * @property {object} services
 * @property {object} store
 * @property {object} persistence
 * @property {object} engine
 * @property {Function} stopRuntime Ends the session and every subscription. A
 *   stopped runtime is never started again.
 */

/**
 * Creates a runtime, reads the stored state, and then connects the store to the
 * engine and the services.
 * @param {boolean} options.isRestart Whether it replaces one that crashed.
 * @returns {Runtime}
 */
export function startRuntime(services, {isRestart = false} = {}) {
  const persistence = createPersistence({
    services,
    getState: () => store.getState(),
    onReadError: () => store.dispatch(reportReadError()),
  });
  const runtime = {services, persistence, stopRuntime};
  const store = configureStore({
    reducer: persistence.persistReducers(REDUCERS),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: runtime},
        // Both development checks traverse every saved scene on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  runtime.store = store;
  runtime.engine = createSessionEngine({
    services,
    snapshotStore: createSnapshotStore(runtime),
  });

  const stopFunctions = [startDeepLinkSync(runtime, {isRestart})];
  let isStopped = false;
  persistStore(store, null, () => {
    if (!isStopped) {
      stopFunctions.push(startStoreSync(runtime));
    }
  });
  persistence.loadSlices();

  function stopRuntime() {
    isStopped = true;
    stopFunctions.forEach(stopSync => stopSync());
    runtime.engine.dispose();
    persistence.stopPersistence();
  }

  return runtime;
}
