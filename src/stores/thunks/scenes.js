import {SCENE_NAME_LENGTH} from '../../constants/limits';
import {createId} from '../../utils/ids';
import {createDuplicateName} from '../../utils/names';
import {selectPurchaseStatus} from '../selectors/purchase';
import {selectSavedSceneById, selectSavedScenes} from '../selectors/scenes';
import {selectSceneSaveStatus} from '../selectors/sceneSaving';
import {copyModeSettings, resetModeSettings} from '../slices/modeSettings';
import {
  addPendingScene,
  deletePendingScenes,
  setPendingScenes,
} from '../slices/pendingScenes';
import {addScene, deleteScene, updateScene} from '../slices/scenes';

// The mode settings that override a field of the scene editor, except its colors.
const EDITED_SETTING_NAMES = ['intensity', 'speed', 'isSoundEnabled'];

/**
 * Stores `scene` until the unlock. With no purchase in progress it supersedes
 * earlier pending scenes, since the user declined to unlock for those.
 */
export const deferSceneSave =
  scene =>
  (dispatch, getState, {persistence}) => {
    const hasPurchase = selectPurchaseStatus(getState()) !== 'free';
    dispatch(hasPurchase ? addPendingScene(scene) : setPendingScenes([scene]));
    return persistence.persistSlice('pendingScenes');
  };

/** Cancels the pending saves of `sceneIds` that no purchase in progress awaits. */
export const discardDrafts = sceneIds => (dispatch, getState) => {
  const isUnsaved = sceneId =>
    selectSceneSaveStatus(getState(), sceneId) === 'unsaved';
  dispatch(deletePendingScenes(sceneIds.filter(isUnsaved)));
};

/** Saves `scene` in place of `replacedSceneId`, so the scene count is unchanged. */
export const replaceScene = (replacedSceneId, scene) => dispatch => {
  dispatch(deleteScene(replacedSceneId));
  dispatch(addScene(scene));
};

/** Overwrites a saved scene, and resets the settings that override it. */
export const overwriteScene = scene => (dispatch, getState) => {
  const {palette} = selectSavedSceneById(getState(), scene.id);
  const names =
    palette.id === scene.palette.id
      ? EDITED_SETTING_NAMES
      : [...EDITED_SETTING_NAMES, 'paletteId'];
  dispatch(updateScene({id: scene.id, changes: scene}));
  dispatch(resetModeSettings({modeId: scene.id, names}));
};

/** Returns an unsaved copy of `scene`, and gives it the same mode settings. */
export const createSceneCopy = scene => (dispatch, getState) => {
  const scenes = selectSavedScenes(getState());
  const copy = {
    ...scene,
    id: createId(),
    name: createDuplicateName(scene.name, scenes, SCENE_NAME_LENGTH),
    createdAt: Date.now(),
  };
  dispatch(copyModeSettings({fromModeId: scene.id, toModeId: copy.id}));
  return copy;
};
