import {createSelector} from '@reduxjs/toolkit';
import {BUILT_IN_PALETTES} from '../../constants/palettes';
import {palettesAdapter} from '../slices/palettes';

export const {selectAll: selectUserPalettes} = palettesAdapter.getSelectors(
  state => state.palettes,
);

export const selectPalettes = createSelector(
  [selectUserPalettes],
  userPalettes => [...userPalettes, ...BUILT_IN_PALETTES],
);
