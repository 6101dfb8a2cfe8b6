import {createSlice} from '@reduxjs/toolkit';
import * as v from 'valibot';
import {modeSettingsSchema} from './schema';

/** The user's overrides by mode id. An entry outlives its scene, so that Undo restores it. */
const modeSettingsSlice = createSlice({
  name: 'modeSettings',
  initialState: v.parse(modeSettingsSchema, {}),
  reducers: {
    updateModeSettings(state, {payload: {modeId, changes}}) {
      state.byModeId[modeId] = {...state.byModeId[modeId], ...changes};
    },
    /** Deletes the overrides in `names`, so that the mode's defaults apply. */
    resetModeSettings(state, {payload: {modeId, names}}) {
      for (const name of names) {
        delete state.byModeId[modeId]?.[name];
      }
    },
  },
});

export const {updateModeSettings, resetModeSettings} =
  modeSettingsSlice.actions;
export default modeSettingsSlice.reducer;
