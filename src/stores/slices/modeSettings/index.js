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
  },
});

export const {updateModeSettings} = modeSettingsSlice.actions;
export default modeSettingsSlice.reducer;
