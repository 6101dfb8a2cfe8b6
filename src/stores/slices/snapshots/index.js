import {createSlice} from '@reduxjs/toolkit';
import * as v from 'valibot';
import {snapshotsSchema} from './schema';

const snapshotsSlice = createSlice({
  name: 'snapshots',
  initialState: v.parse(snapshotsSchema, {}),
  reducers: {
    saveSnapshots(state, {payload: snapshots}) {
      for (const snapshot of snapshots) {
        state.byLightId[snapshot.lightId] = snapshot;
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
