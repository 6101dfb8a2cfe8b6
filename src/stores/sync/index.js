import {startDeviceSync} from './deviceSync';
import {startEngineSync} from './engineSync';
import {startPurchaseSync} from './purchaseSync';
import {startRestoreSync} from './restoreSync';
import {startSceneSync} from './sceneSync';
import {startShortcutSync} from './shortcutSync';
import {startSleepTimerSync} from './sleepTimerSync';

/**
 * Connects the loaded store to the engine and the services.
 * @returns {Function} Disconnects them.
 */
export function startStoreSync(runtime) {
  const unsubscribeFunctions = [
    ...startEngineSync(runtime),
    ...startSleepTimerSync(runtime),
    ...startDeviceSync(runtime),
    ...startRestoreSync(runtime),
    ...startPurchaseSync(runtime),
    ...startSceneSync(runtime),
    ...startShortcutSync(runtime),
  ];
  return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
}
