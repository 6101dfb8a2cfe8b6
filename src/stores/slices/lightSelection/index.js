import {createSlice} from '@reduxjs/toolkit';
import * as v from 'valibot';
import {
  lightCalibrationSchema,
  lightSelectionSchema,
  selectionSchema,
} from './schema';

export const DEFAULT_LIGHT_SELECTION = v.getDefaults(selectionSchema);
export const DEFAULT_LIGHT_CALIBRATION = v.getDefaults(lightCalibrationSchema);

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
    updateLightCalibration(state, {payload: {lightId, changes}}) {
      updateSelection(state, lightId, changes);
    },
    /** Permutes `lightIds` among their own indexes, so no other light moves. */
    reorderLights(state, {payload: {lightIds, homeLightIds}}) {
      const allLightIds = new Set([...state.orderedLightIds, ...homeLightIds]);
      const remainingIds = [...lightIds];
      state.orderedLightIds = Array.from(allLightIds, id =>
        lightIds.includes(id) ? remainingIds.shift() : id,
      );
    },
  },
});

export const {setLightsEnabled, updateLightCalibration, reorderLights} =
  lightSelectionSlice.actions;
export default lightSelectionSlice.reducer;
