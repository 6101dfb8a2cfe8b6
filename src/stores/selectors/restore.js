import {createSelector} from '@reduxjs/toolkit';
import {selectLights} from './lights';
import {selectSessionStatus} from './session';

// Omits ids that are absent from the home's light list.
const createLightsSelector = fieldName =>
  createSelector(
    [selectLights, state => selectSessionStatus(state)[fieldName]],
    (lights, lightIds) => lights.filter(light => lightIds.includes(light.id)),
  );

/** The lights with a stored snapshot after a crash or a failed restore. */
export const selectUnrestoredLights =
  createLightsSelector('unrestoredLightIds');

/** The lights that are still at a sleep timer's final brightness. */
export const selectDimmedLights = createLightsSelector('dimmedLightIds');

export const selectSnapshots = state => state.snapshots.byLightId;

/** The unresponsive lights that have not received a sleep timer's final state. */
export const selectLightsAwaitingFinalState = createSelector(
  [createLightsSelector('timedOutLightIds'), selectSnapshots],
  (lights, snapshots) => lights.filter(({id}) => snapshots[id]?.finalState),
);
