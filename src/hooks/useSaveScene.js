import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {useStore} from 'react-redux';
import {FREE_SAVED_SCENE_COUNT} from '../constants/limits';
import {ROUTES} from '../constants/routes';
import {selectIsSceneSavingLocked} from '../stores/selectors/freeTier';
import {selectSavedSceneById} from '../stores/selectors/scenes';
import {addScene} from '../stores/slices/scenes';
import {deferSceneSave} from '../stores/thunks/scenes';
import {showToast} from '../utils/toast';

/**
 * Returns `saveScene(scene, toastMessage)`, which is idempotent. At the free
 * limit it opens Unlock, and the scene is pending until the unlock is granted.
 */
export function useSaveScene() {
  const navigation = useNavigation();
  const {dispatch, getState} = useStore();

  return useCallback(
    (scene, toastMessage = `“${scene.name}” saved`) => {
      if (selectSavedSceneById(getState(), scene.id)) {
        return;
      }
      if (selectIsSceneSavingLocked(getState())) {
        dispatch(deferSceneSave(scene));
        navigation.navigate(ROUTES.unlock, {
          reason: `You've used your ${FREE_SAVED_SCENE_COUNT} free scenes. Unlock to save “${scene.name}”.`,
        });
        return;
      }
      dispatch(addScene(scene));
      showToast(toastMessage);
    },
    [dispatch, getState, navigation],
  );
}
