import {createSelector} from '@reduxjs/toolkit';
import {selectEnabledLights} from './lights';
import {selectSessionStatus} from './session';

/** The enabled lights, each with `isResponding`. */
export const selectSessionLights = createSelector(
  [
    selectEnabledLights,
    state => selectSessionStatus(state).unresponsiveLightIds,
  ],
  (lights, unresponsiveLightIds) =>
    lights.map(light => ({
      ...light,
      isResponding: !unresponsiveLightIds.includes(light.id),
    })),
);

/** True until a session starts to end, so while it accepts live changes. */
export const selectIsSessionAdjustable = state =>
  ['running', 'paused'].includes(selectSessionStatus(state).state);

/** True with Keep Screen Dark on, and always once the sleep timer has expired. */
export function selectIsDarkScreenEnabled(state) {
  const {keepScreenDark, endReason} = selectSessionStatus(state);
  return endReason === null ? keepScreenDark : endReason === 'sleep';
}
