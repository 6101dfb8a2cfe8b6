import {createSlice} from '@reduxjs/toolkit';
import {addScene, deleteScene, scenesAdapter} from '../scenes';

/** Scenes that the user saved at the free limit. The unlock moves them to `scenes`. */
const pendingScenesSlice = createSlice({
  name: 'pendingScenes',
  initialState: scenesAdapter.getInitialState(),
  reducers: {
    addPendingScene: scenesAdapter.setOne,
    deletePendingScenes: scenesAdapter.removeMany,
    setPendingScenes: scenesAdapter.setAll,
  },
  extraReducers: builder =>
    builder
      .addCase(addScene, (state, {payload: scene}) =>
        scenesAdapter.removeOne(state, scene.id),
      )
      .addCase(deleteScene, scenesAdapter.removeOne),
});

export const {addPendingScene, deletePendingScenes, setPendingScenes} =
  pendingScenesSlice.actions;
export default pendingScenesSlice.reducer;
