import {createSlice} from '@reduxjs/toolkit';
import {INITIAL_STATUS} from '../../../engine';

const sessionSlice = createSlice({
  name: 'session',
  initialState: {
    // A copy of the engine's status; the engine owns the session.
    status: INITIAL_STATUS,
    // Replaces the Keep Screen Dark setting until the sleep timer ends.
    isDarkDuringTimer: true,
  },
  reducers: {
    setSessionStatus(state, {payload: status}) {
      state.status = status;
      if (status.sleepEndsAt === null) {
        state.isDarkDuringTimer = true;
      }
    },
    setDarkDuringTimer(state, {payload: isDark}) {
      state.isDarkDuringTimer = isDark;
    },
  },
});

export const {setSessionStatus, setDarkDuringTimer} = sessionSlice.actions;
export default sessionSlice.reducer;
