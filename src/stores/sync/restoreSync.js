import {describeLights} from '../../utils/restoreMessages';
import {showToast} from '../../utils/toast';
import {selectUnrestoredLights} from '../selectors/restore';

/**
 * Checks what an earlier launch left behind, and reports a failed restore on
 * whichever screen is open. Returns unsubscribe functions.
 */
export function startRestoreSync({store, engine}) {
  engine.checkStoredSnapshots();
  return [
    engine.addListener('restoreFailure', () => {
      const lights = selectUnrestoredLights(store.getState());
      if (lights.length > 0) {
        showToast(
          `Couldn't put ${describeLights(lights)} back yet. Check the power.`,
        );
      }
    }),
  ];
}
