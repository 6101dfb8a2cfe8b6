import {PERSISTED_KEYS} from '../reducers';

export const selectUnloadedKeys = state =>
  PERSISTED_KEYS.filter(key => !state.storage.loadedKeys.includes(key));

export const selectIsStoreLoaded = state =>
  selectUnloadedKeys(state).length === 0;

export const selectHasReadError = state => state.storage.hasReadError;
