import {selectIsSceneSavingLocked} from './freeTier';
import {selectPurchaseStatus} from './purchase';
import {selectPendingSceneById, selectSavedSceneById} from './scenes';

/**
 * @returns {'saved'|'awaitingPurchase'|'unsaved'} 'awaitingPurchase' if a
 *   purchase that is in progress will save `sceneId`.
 */
export function selectSceneSaveStatus(state, sceneId) {
  if (selectSavedSceneById(state, sceneId)) {
    return 'saved';
  }
  const isAwaitingPurchase =
    selectPendingSceneById(state, sceneId) &&
    selectPurchaseStatus(state) !== 'free';
  return isAwaitingPurchase ? 'awaitingPurchase' : 'unsaved';
}

/** True if saving `sceneId` would exceed the free limit. */
export const selectIsSceneOverLimit = (state, sceneId) =>
  selectIsSceneSavingLocked(state) && !selectSavedSceneById(state, sceneId);
