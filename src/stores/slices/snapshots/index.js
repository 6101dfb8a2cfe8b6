import {createSlice} from '@reduxjs/toolkit';

const snapshotsSlice = createSlice({
  name: 'snapshots',
  initialState: {byLightId: {}},
  reducers: {
    saveSnapshots(state, {payload: snapshots}) {
      for (const snapshot of snapshots) {
        // A copy, so that saving again repeats a storage write that failed.
        state.byLightId[snapshot.lightId] = {...snapshot};
      }
    },
    deleteSnapshots(state, {payload: lightIds}) {
      for (const lightId of lightIds) {
        delete state.byLightId[lightId];
      }
    },
  },
});

export const {saveSnapshots, deleteSnapshots} = snapshotsSlice.actions;
export default snapshotsSlice.reducer;
