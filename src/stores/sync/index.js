import {startDeviceSync} from './deviceSync';
import {startEngineSync} from './engineSync';

/**
 * Connects the loaded store to the engine and the services.
 * @returns {Function} Disconnects them.
 */
export function startStoreSync(runtime) {
  const unsubscribeFunctions = [
    ...startEngineSync(runtime),
    ...startDeviceSync(runtime),
  ];
  return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
}
