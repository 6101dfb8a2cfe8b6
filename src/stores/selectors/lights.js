import {createSelector} from '@reduxjs/toolkit';
import {DEFAULT_FADE_MS} from '../../constants/lightCalibration';
import {filterLights} from '../../utils/lightFilter';
import {groupValues} from '../../utils/maps';
import {sortMatchesFirst} from '../../utils/sorting';
import {DEFAULT_LIGHT_SELECTION} from '../slices/lightSelection';
import {selectModes} from './modes';
import {selectSessionStatus} from './session';

export const selectLightListStatus = state => state.device.lightListStatus;

function applySelection(light, selection = DEFAULT_LIGHT_SELECTION) {
  const userFadeMs = selection.hasFade ? DEFAULT_FADE_MS : 0;
  return {
    ...light,
    ...selection,
    fadeMs: selection.hasFade === null ? light.fadeMs : userFadeMs,
  };
}

/**
 * The lights by room, those of the primary home first: `[{key, title, data:
 * lights}]`, as SectionList takes them. Each light carries its stored selection.
 */
export const selectRooms = createSelector(
  [state => state.device.lights, state => state.lightSelection.byLightId],
  (homeLights, selections) => {
    const homeCount = new Set(homeLights.map(light => light.homeName)).size;
    const getTitle = ({roomName, homeName}) => {
      const title = roomName || 'Other lights';
      return homeCount > 1 ? `${title} · ${homeName}` : title;
    };
    const lights = sortMatchesFirst(
      homeLights,
      light => light.isPrimaryHome,
    ).map(light => applySelection(light, selections[light.id]));
    return groupValues(lights, getTitle).map(data => {
      const title = getTitle(data[0]);
      return {key: title, title, data};
    });
  },
);

/** Every light, from left to right. */
export const selectLights = createSelector(
  [selectRooms, state => state.lightSelection.orderedLightIds],
  (rooms, orderedLightIds) => {
    const indexes = new Map(orderedLightIds.map((id, index) => [id, index]));
    const getIndex = light => indexes.get(light.id) ?? orderedLightIds.length;
    return rooms
      .flatMap(room => room.data)
      .sort((first, second) => getIndex(first) - getIndex(second));
  },
);

/** The lights of every mode whose `lightIds` is null; "usual lights" on screen. */
export const selectEnabledLights = createSelector([selectLights], lights =>
  filterLights(lights, null),
);

export const selectModeLightIds = (state, modeId) =>
  state.modeSettings.byModeId[modeId]?.lightIds ?? null;

/** The lights in the mode's `lightIds`, or the enabled ones if that is null. */
export const selectModeLights = createSelector(
  [state => selectLights(state), selectModeLightIds],
  filterLights,
);

/** The lights that are enabled or in any mode's `lightIds`. */
export const selectUsedLights = createSelector(
  [selectLights, selectModes],
  (lights, modes) => {
    const ownLightIds = new Set(modes.flatMap(mode => mode.lightIds ?? []));
    return lights.filter(light => light.enabled || ownLightIds.has(light.id));
  },
);

export const selectIsLightResponding = (state, light) =>
  light.reachable &&
  !selectSessionStatus(state).timedOutLightIds.includes(light.id);

export const selectEnabledLightCount = state =>
  selectEnabledLights(state).length;
