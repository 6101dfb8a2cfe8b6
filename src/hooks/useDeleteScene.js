import {useCallback} from 'react';
import {useDispatch} from 'react-redux';
import {deleteScene} from '../stores/slices/scenes';
import {showToast} from '../utils/toast';
import {useSaveScene} from './useSaveScene';

/** Returns `deleteScene(scene)`. Its Undo is a save, so the free limit applies. */
export function useDeleteScene() {
  const dispatch = useDispatch();
  const saveScene = useSaveScene();

  return useCallback(
    scene => {
      dispatch(deleteScene(scene.id));
      showToast(`“${scene.name}” deleted`, {
        label: 'Undo',
        onPress: () => saveScene(scene, `“${scene.name}” is back`),
      });
    },
    [dispatch, saveScene],
  );
}
