import {createEntityAdapter, createSlice} from '@reduxjs/toolkit';
import {compareNewestFirst} from '../../../utils/sorting';

export const scenesAdapter = createEntityAdapter({
  sortComparer: compareNewestFirst,
});

/**
 * Saved AI scenes: `{id, kind: 'ai', presetKey: null, name, palette, motion,
 * intensity, speed, soundscape, beatReactive, promptText, createdAt}`.
 * A scene embeds its `palette` (`{id, colors}`), so both are deleted together.
 */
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
