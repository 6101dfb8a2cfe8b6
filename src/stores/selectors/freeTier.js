// The only source of free-tier locks, for screens and deep links.
import {FREE_SAVED_SCENE_COUNT} from '../../constants/limits';
import {selectSavedSceneCount} from './scenes';

export const selectIsUnlocked = state => state.entitlement.unlocked;

export const isPresetLocked = (preset, isUnlocked) =>
  !preset.isFree && !isUnlocked;

export const selectIsPaletteEditingLocked = state => !selectIsUnlocked(state);

export const selectIsSceneSavingLocked = state =>
  !selectIsUnlocked(state) &&
  selectSavedSceneCount(state) >= FREE_SAVED_SCENE_COUNT;
