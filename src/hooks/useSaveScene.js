import {useCallback} from 'react';
import {useStore} from 'react-redux';
import {FREE_SAVED_SCENE_COUNT} from '../constants/limits';
import {selectIsSceneSavingLocked} from '../stores/selectors/freeTier';
import {selectSavedSceneById} from '../stores/selectors/scenes';
import {addScene} from '../stores/slices/scenes';
import {showToast} from '../utils/toast';
import {useUnlockGate} from './useUnlockGate';

/**
 * Returns `saveScene(scene, toastMessage)`, which is idempotent. At the free
 * limit it opens Unlock and saves after a purchase, whose toast takes priority.
 */
export function useSaveScene() {
  const {dispatch, getState} = useStore();
  const runWhenUnlocked = useUnlockGate();

  return useCallback(
    (scene, toastMessage) => {
      if (selectSavedSceneById(getState(), scene.id)) {
        return;
      }
      const isLocked = selectIsSceneSavingLocked(getState());
      runWhenUnlocked(
        isLocked,
        () => dispatch(addScene(scene)),
        `You've used your ${FREE_SAVED_SCENE_COUNT} free scenes. Unlock to save “${scene.name}”.`,
      );
      if (!isLocked) {
        showToast(toastMessage);
      }
    },
    [dispatch, getState, runWhenUnlocked],
  );
}
