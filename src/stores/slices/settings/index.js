import {createSlice} from '@reduxjs/toolkit';
import {BEAT_SYNC_MODE_ID} from '../../../constants/modes';

const settingsSlice = createSlice({
  name: 'settings',
  initialState: {
    hasCompletedOnboarding: false,
    keepScreenDark: false,
    restoreOnExit: true,
    // null follows the system's Reduce Motion setting.
    reduceFlashing: null,
    pinnedModeIds: [BEAT_SYNC_MODE_ID, 'campfire'],
  },
  reducers: {
    updateSettings(state, {payload: changes}) {
      Object.assign(state, changes);
    },
  },
});

export const {updateSettings} = settingsSlice.actions;
export default settingsSlice.reducer;
