import {useIsFocused} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';
import {deleteScene} from '../stores/slices/scenes';
import {DURATION_WITH_ACTION_MS, showToast} from '../utils/toast';
import {useSaveScene} from './useSaveScene';

/**
 * Returns `deleteScene(scene)`. A toast offers Undo for the latest deletion, and
 * then for the one before it. Undo is a save, so the free limit applies.
 * @param {boolean} isUndoPaused True while a sheet is open, which dismisses the toast.
 */
export function useDeleteScene(isUndoPaused) {
  const dispatch = useDispatch();
  const saveScene = useSaveScene();
  const isFocused = useIsFocused();
  const [deletedScenes, setDeletedScenes] = useState([]);

  useEffect(() => {
    const [latestScene, ...earlierScenes] = deletedScenes;
    if (!latestScene || isUndoPaused) {
      return;
    }
    const undoDeletion = () => {
      setDeletedScenes(earlierScenes);
      saveScene(latestScene, `“${latestScene.name}” is back`);
    };
    if (isFocused) {
      showToast(`“${latestScene.name}” deleted`, {
        label: 'Undo',
        onPress: undoDeletion,
      });
    }
    const timeoutId = setTimeout(
      () => setDeletedScenes([]),
      DURATION_WITH_ACTION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [deletedScenes, isFocused, isUndoPaused, saveScene]);

  return useCallback(
    scene => {
      dispatch(deleteScene(scene.id));
      setDeletedScenes(scenes => [...new Set([scene, ...scenes])]);
    },
    [dispatch],
  );
}
