import {createSlice} from '@reduxjs/toolkit';
import {INITIAL_STATUS} from '../../../engine';
import {updateDevice} from '../device';

function clearDarkAfterSleep(state) {
  if (!state.status.isSleepFading) {
    state.isDarkAfterSleep = false;
  }
}

const sessionSlice = createSlice({
  name: 'session',
  initialState: {
    // A copy of the engine's status; the engine owns the session.
    status: INITIAL_STATUS,
    // Replaces the Keep Screen Dark setting until the sleep timer ends.
    isDarkDuringTimer: true,
    // True from the sleep fade until a touch or a return to the app after it.
    isDarkAfterSleep: false,
  },
  reducers: {
    setSessionStatus(state, {payload: status}) {
      if (status.endReason !== state.status.endReason) {
        state.isDarkAfterSleep = status.endReason === 'sleep';
      }
      state.status = status;
      if (status.sleepEndsAt === null) {
        state.isDarkDuringTimer = true;
      }
    },
    setDarkDuringTimer(state, {payload: isDark}) {
      state.isDarkDuringTimer = isDark;
    },
    wakeScreen: clearDarkAfterSleep,
  },
  extraReducers: builder => {
    builder.addCase(updateDevice, (state, {payload: {appState}}) => {
      if (appState === 'active') {
        clearDarkAfterSleep(state);
      }
    });
  },
});

export const {setSessionStatus, setDarkDuringTimer, wakeScreen} =
  sessionSlice.actions;
export default sessionSlice.reducer;
