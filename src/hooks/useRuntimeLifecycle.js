import {useEffect, useState, useSyncExternalStore} from 'react';
import {createRuntime} from '../stores';
import {selectIsStoreLoaded} from '../stores/selectors/storage';
import {startStoreSync} from '../stores/sync';
import {startDeepLinkSync} from '../stores/sync/deepLinkSync';

/** Creates the runtime, connects it once its store has loaded, and disposes of it on unmount. */
export function useRuntimeLifecycle(services, restart) {
  const [runtime] = useState(() => createRuntime(services));
  const {store, engine} = runtime;
  const isStoreLoaded = useSyncExternalStore(store.subscribe, () =>
    selectIsStoreLoaded(store.getState()),
  );

  useEffect(() => startDeepLinkSync(runtime, restart), [restart, runtime]);

  useEffect(() => {
    if (isStoreLoaded) {
      return startStoreSync(runtime);
    }
  }, [isStoreLoaded, runtime]);

  useEffect(() => {
    return () => {
      engine.dispose();
    };
  }, [engine]);

  return runtime;
}
