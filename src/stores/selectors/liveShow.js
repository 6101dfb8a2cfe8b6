import {createSelector} from '@reduxjs/toolkit';
import {selectModeLights} from './lights';
import {selectKeepScreenDark, selectSessionStatus} from './session';

/**
 * The session's lights. `absenceReason` is null for one that is playing,
 * otherwise 'unresponsive' or the reason why it was detached.
 */
export const selectSessionLights = createSelector(
  [
    state => selectModeLights(state, selectSessionStatus(state).modeId),
    state => selectSessionStatus(state).unresponsiveLightIds,
    state => selectSessionStatus(state).detachedLights,
  ],
  (lights, unresponsiveLightIds, detachedLights) => {
    const reasons = new Map([
      ...unresponsiveLightIds.map(lightId => [lightId, 'unresponsive']),
      ...detachedLights.map(({lightId, reason}) => [lightId, reason]),
    ]);
    return lights.map(light => ({
      ...light,
      absenceReason: reasons.get(light.id) ?? null,
    }));
  },
);

export const selectDetachedLights = createSelector(
  [selectSessionLights],
  lights =>
    lights.filter(
      ({absenceReason}) => absenceReason && absenceReason !== 'unresponsive',
    ),
);

/** True with Keep Screen Dark on, and from the sleep fade until the screen is woken. */
export function selectIsDarkScreenEnabled(state) {
  const {endReason} = selectSessionStatus(state);
  return endReason === null
    ? selectKeepScreenDark(state)
    : state.session.isDarkAfterSleep;
}
