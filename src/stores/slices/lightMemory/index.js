import {createSlice} from '@reduxjs/toolkit';
import * as v from 'valibot';
import {lightMemorySchema} from './schema';

// Each light's `brightnessFloor` and `dimmed` record, written by the engine.
const lightMemorySlice = createSlice({
  name: 'lightMemory',
  initialState: v.parse(lightMemorySchema, {}),
  reducers: {
    updateLightMemory(state, {payload: {lightId, changes}}) {
      state.byLightId[lightId] = {...state.byLightId[lightId], ...changes};
    },
  },
});

export const {updateLightMemory} = lightMemorySlice.actions;
export default lightMemorySlice.reducer;
