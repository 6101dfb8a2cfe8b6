import {createSlice} from '@reduxjs/toolkit';
import * as v from 'valibot';
import {lightSelectionSchema, selectionSchema} from './schema';

export const DEFAULT_LIGHT_SELECTION = v.getDefaults(selectionSchema);

function updateSelection(state, lightId, changes) {
  const selection = state.byLightId[lightId] ?? DEFAULT_LIGHT_SELECTION;
  state.byLightId[lightId] = {...selection, ...changes, lightId};
}

// Entries are never deleted: the platform's list can be briefly incomplete.
const lightSelectionSlice = createSlice({
  name: 'lightSelection',
  initialState: v.parse(lightSelectionSchema, {}),
  reducers: {
    setLightsEnabled(state, {payload: {lightIds, enabled}}) {
      for (const lightId of lightIds) {
        updateSelection(state, lightId, {enabled});
      }
    },
    setBrightnessCap(state, {payload: {lightId, brightnessCap}}) {
      updateSelection(state, lightId, {brightnessCap});
    },
  },
});

export const {setLightsEnabled, setBrightnessCap} = lightSelectionSlice.actions;
export default lightSelectionSlice.reducer;
