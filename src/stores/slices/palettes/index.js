import {createEntityAdapter, createSlice} from '@reduxjs/toolkit';
import {compareNewestFirst} from '../../../utils/sorting';

export const palettesAdapter = createEntityAdapter({
  sortComparer: compareNewestFirst,
});

/** The user's own palettes. */
const palettesSlice = createSlice({
  name: 'palettes',
  initialState: palettesAdapter.getInitialState(),
  reducers: {
    savePalette: palettesAdapter.setOne,
    deletePalette: palettesAdapter.removeOne,
  },
});

export const {savePalette, deletePalette} = palettesSlice.actions;
export default palettesSlice.reducer;
