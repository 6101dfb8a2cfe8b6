import {createEntityAdapter, createSlice} from '@reduxjs/toolkit';
import {compareNewestFirst} from '../../../utils/sorting';

export const scenesAdapter = createEntityAdapter({
  sortComparer: compareNewestFirst,
});

/** The user's saved scenes. */
const scenesSlice = createSlice({
  name: 'scenes',
  initialState: scenesAdapter.getInitialState(),
  reducers: {
    addScene: scenesAdapter.addOne,
    deleteScene: scenesAdapter.removeOne,
    updateScene: scenesAdapter.updateOne,
  },
});

export const {addScene, deleteScene, updateScene} = scenesSlice.actions;
export default scenesSlice.reducer;
