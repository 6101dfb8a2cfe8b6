import {createSlice} from '@reduxjs/toolkit';
import * as v from 'valibot';
import {modeSettingsSchema} from './schema';

/**
 * The user's overrides by mode id. An entry outlives its scene until the next
 * launch, so that Undo restores it.
 */
const modeSettingsSlice = createSlice({
  name: 'modeSettings',
  initialState: v.parse(modeSettingsSchema, {}),
  reducers: {
    updateModeSettings(state, {payload: {modeId, changes}}) {
      state.byModeId[modeId] = {...state.byModeId[modeId], ...changes};
    },
    copyModeSettings(state, {payload: {fromModeId, toModeId}}) {
      state.byModeId[toModeId] = {...state.byModeId[fromModeId]};
    },
    pruneModeSettings(state, {payload: existingModeIds}) {
      const modeIds = new Set(existingModeIds);
      Object.keys(state.byModeId)
        .filter(modeId => !modeIds.has(modeId))
        .forEach(modeId => delete state.byModeId[modeId]);
    },
    /** Deletes the overrides in `names`, so that the mode's defaults apply. */
    resetModeSettings(state, {payload: {modeId, names}}) {
      for (const name of names) {
        delete state.byModeId[modeId]?.[name];
      }
    },
  },
});

export const {
  copyModeSettings,
  pruneModeSettings,
  resetModeSettings,
  updateModeSettings,
} = modeSettingsSlice.actions;
export default modeSettingsSlice.reducer;
