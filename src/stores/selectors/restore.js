import {createSelector} from '@reduxjs/toolkit';
import {selectLights} from './lights';
import {selectSessionStatus} from './session';

// A light that has been removed from the home is left out.
const createLightsSelector = fieldName =>
  createSelector(
    [selectLights, state => selectSessionStatus(state)[fieldName]],
    (lights, lightIds) => lights.filter(light => lightIds.includes(light.id)),
  );

/** The lights that a crash or a failed restore has left showing an effect. */
export const selectUnrestoredLights =
  createLightsSelector('unrestoredLightIds');

/** The lights that a sleep timer has left dim, once the night is over. */
export const selectDimmedLights = createLightsSelector('dimmedLightIds');

export const selectSnapshots = state => state.snapshots.byLightId;
