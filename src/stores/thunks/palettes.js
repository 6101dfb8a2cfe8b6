import {selectModes} from '../selectors/modes';
import {deletePalette} from '../slices/palettes';
import {updateScene} from '../slices/scenes';

/** Deletes a user palette. Each saved scene that plays it retains a copy. */
export const deleteUserPalette =
  ({id, name, colors}) =>
  (dispatch, getState) => {
    const changes = {retainedPalette: {id, name, colors}};
    selectModes(getState())
      .filter(mode => mode.type === 'saved' && mode.palette.id === id)
      .forEach(mode => dispatch(updateScene({id: mode.id, changes})));
    dispatch(deletePalette(id));
  };
