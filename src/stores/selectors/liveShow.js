import {createSelector} from '@reduxjs/toolkit';
import {selectEnabledLights} from './lights';
import {selectKeepScreenDark, selectSessionStatus} from './session';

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

/** True with Keep Screen Dark on, and from the sleep fade until the screen is woken. */
export function selectIsDarkScreenEnabled(state) {
  const {endReason} = selectSessionStatus(state);
  return endReason === null
    ? selectKeepScreenDark(state)
    : state.session.isDarkAfterSleep;
}
