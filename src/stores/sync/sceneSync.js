import {selectIsUnlocked} from '../selectors/freeTier';
import {selectDefaultModes} from '../selectors/modes';
import {selectPendingScenes} from '../selectors/scenes';
import {pruneModeSettings} from '../slices/modeSettings';
import {addScene} from '../slices/scenes';
import {observeStore} from './observeStore';

/**
 * Deletes the settings of scenes that were deleted before this launch, and saves
 * the pending scenes once the app is unlocked. Returns unsubscribe functions.
 */
export function startSceneSync({store}) {
  const {dispatch, getState} = store;
  const modes = [
    ...selectDefaultModes(getState()),
    ...selectPendingScenes(getState()),
  ];
  dispatch(pruneModeSettings(modes.map(mode => mode.id)));

  return [
    observeStore(store, selectIsUnlocked, isUnlocked => {
      if (isUnlocked) {
        selectPendingScenes(getState()).forEach(scene =>
          dispatch(addScene(scene)),
        );
      }
    }),
  ];
}
