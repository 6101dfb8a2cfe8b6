import {createSelector} from '@reduxjs/toolkit';
import {PERSISTED_SLICES} from '../persistence/slices';

export const selectUnloadedSlices = createSelector(
  [state => state.storage.loadedSliceNames],
  loadedSliceNames =>
    PERSISTED_SLICES.filter(slice => !loadedSliceNames.includes(slice.name)),
);

export const selectIsStoreLoaded = state =>
  selectUnloadedSlices(state).length === 0;

export const selectHasReadError = state => state.storage.hasReadError;
