import {createSlice} from '@reduxjs/toolkit';

/**
 * The user's overrides for Beat Sync and the presets, by mode id: any of
 * `paletteId`, `pattern`, `intensity`, `speed` and `isSoundEnabled`.
 */
const modeSettingsSlice = createSlice({
  name: 'modeSettings',
  initialState: {byModeId: {}},
  reducers: {
    updateModeSettings(state, {payload: {modeId, changes}}) {
      state.byModeId[modeId] = {...state.byModeId[modeId], ...changes};
    },
  },
});

export const {updateModeSettings} = modeSettingsSlice.actions;
export default modeSettingsSlice.reducer;
