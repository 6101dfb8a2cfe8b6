import {createAsyncThunk, createSlice} from '@reduxjs/toolkit';

/** Reads the home access status and, when it is granted, the light list. */
export const refreshHome = createAsyncThunk(
  'device/refreshHome',
  async (_argument, {dispatch, extra: {services}}) => {
    const homeAccessStatus = await services.lights.getAccessStatus();
    dispatch(updateDevice({homeAccessStatus}));
    return homeAccessStatus === 'granted' ? services.lights.list() : [];
  },
);

/** Platform state. It is not persisted. */
const deviceSlice = createSlice({
  name: 'device',
  initialState: {
    appState: 'active',
    isOnline: true,
    isReduceMotionEnabled: false,
    homeAccessStatus: 'unknown',
    microphoneStatus: 'unknown',
    lights: [],
    lightListStatus: 'loading',
    lightListRequestId: null,
    /** @type {?{url: string, receivedAt: number}} */
    pendingLink: null,
  },
  reducers: {
    updateDevice(state, {payload: changes}) {
      Object.assign(state, changes);
    },
  },
  extraReducers: builder => {
    builder
      .addCase(refreshHome.pending, (state, {meta}) => {
        state.lightListRequestId = meta.requestId;
        if (state.lights.length === 0) {
          state.lightListStatus = 'loading';
        }
      })
      .addCase(refreshHome.fulfilled, (state, {meta, payload: lights}) => {
        if (meta.requestId === state.lightListRequestId) {
          state.lights = lights;
          state.lightListStatus = 'loaded';
        }
      })
      .addCase(refreshHome.rejected, (state, {meta}) => {
        if (meta.requestId === state.lightListRequestId) {
          state.lightListStatus = 'failed';
        }
      });
  },
});

export const {updateDevice} = deviceSlice.actions;
export default deviceSlice.reducer;
