import {scenesAdapter} from '../slices/scenes';

export const {
  selectAll: selectSavedScenes,
  selectById: selectSavedSceneById,
  selectTotal: selectSavedSceneCount,
} = scenesAdapter.getSelectors(state => state.scenes);

export const {
  selectAll: selectPendingScenes,
  selectById: selectPendingSceneById,
} = scenesAdapter.getSelectors(state => state.pendingScenes);
