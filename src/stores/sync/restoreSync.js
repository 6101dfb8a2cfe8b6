import {describeLights} from '../../utils/restoreMessages';
import {showToast} from '../../utils/toast';
import {selectUnrestoredLights} from '../selectors/restore';

/**
 * Checks the snapshots from an earlier launch, and shows a toast for a failed
 * restore. Returns unsubscribe functions.
 */
export function startRestoreSync({store, engine}) {
  engine.checkStoredSnapshots();
  return [
    engine.addListener('restoreFailure', () => {
      const lights = selectUnrestoredLights(store.getState());
      if (lights.length > 0) {
        showToast(
          `Couldn't put ${describeLights(lights)} back. Check the power.`,
        );
      }
    }),
  ];
}
