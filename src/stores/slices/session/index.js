import {createSlice} from '@reduxjs/toolkit';
import {INITIAL_STATUS} from '../../../engine';

const sessionSlice = createSlice({
  name: 'session',
  initialState: {
    // A copy of the engine's status; the engine owns the session.
    status: INITIAL_STATUS,
    // A palette chosen while a saved scene plays lasts only until it stops.
    paletteOverrideId: null,
    isResumeDismissed: false,
    // The sleep deadline when the session ended; its status no longer has it.
    resumeSleepEndsAt: null,
  },
  reducers: {
    setSessionStatus(state, {payload: status}) {
      if (status.sceneId !== state.status.sceneId || status.state === 'ended') {
        state.paletteOverrideId = null;
      }
      if (status.state === 'running') {
        state.isResumeDismissed = false;
      }
      if (status.endReason === null) {
        state.resumeSleepEndsAt = status.sleepEndsAt;
      }
      state.status = status;
    },
    overridePalette(state, {payload: paletteId}) {
      state.paletteOverrideId = paletteId;
    },
    dismissResume(state) {
      state.isResumeDismissed = true;
    },
  },
});

export const {setSessionStatus, overridePalette, dismissResume} =
  sessionSlice.actions;
export default sessionSlice.reducer;
