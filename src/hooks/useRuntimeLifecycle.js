import {useEffect, useState, useSyncExternalStore} from 'react';
import {createRuntime} from '../stores';
import {selectIsStoreLoaded} from '../stores/selectors/storage';
import {startStoreSync} from '../stores/sync';

/** Creates the runtime, connects it once its store has loaded, and disposes of it on unmount. */
export function useRuntimeLifecycle(services, {isRestart}) {
  const [runtime] = useState(() => createRuntime(services));
  const {store, engine} = runtime;
  const isStoreLoaded = useSyncExternalStore(store.subscribe, () =>
    selectIsStoreLoaded(store.getState()),
  );

  useEffect(() => {
    if (isStoreLoaded) {
      return startStoreSync(runtime, {isRestart});
    }
  }, [isRestart, isStoreLoaded, runtime]);

  useEffect(() => {
    return () => {
      engine.dispose();
    };
  }, [engine]);

  return runtime;
}
