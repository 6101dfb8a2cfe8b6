import {createSelector} from '@reduxjs/toolkit';
import {DEFAULT_LIGHT_SELECTION} from '../slices/lightSelection';

export const selectLightListStatus = state => state.device.lightListStatus;

/**
 * The home's lights by room: `[{title, data: lights}]`, as SectionList takes
 * them. Each light carries its `enabled` flag and `brightnessCap`.
 */
export const selectRooms = createSelector(
  [state => state.device.lights, state => state.lightSelection.byLightId],
  (lights, selections) => {
    const homeCount = new Set(lights.map(light => light.homeName)).size;
    const rooms = new Map();
    for (const light of lights) {
      const roomName = light.roomName || 'Other lights';
      const title =
        homeCount > 1 ? `${roomName} · ${light.homeName}` : roomName;
      if (!rooms.has(title)) {
        rooms.set(title, {title, data: []});
      }
      const {enabled, brightnessCap} =
        selections[light.id] ?? DEFAULT_LIGHT_SELECTION;
      rooms.get(title).data.push({...light, enabled, brightnessCap});
    }
    return Array.from(rooms.values());
  },
);

export const selectLights = createSelector([selectRooms], rooms =>
  rooms.flatMap(room => room.data),
);

export const selectEnabledLights = createSelector([selectLights], lights =>
  lights.filter(light => light.enabled),
);

/** The lights that `modeId` plays on: its own, or else the enabled ones. */
export const selectModeLights = createSelector(
  [
    state => selectLights(state),
    (state, modeId) => state.modeSettings.byModeId[modeId]?.lightIds,
  ],
  (lights, lightIds) =>
    lights.filter(light => lightIds?.includes(light.id) ?? light.enabled),
);

export const selectEnabledLightCount = state =>
  selectEnabledLights(state).length;

export const selectUnreachableLightCount = state =>
  selectEnabledLights(state).filter(light => !light.reachable).length;

export const selectEnabledRooms = createSelector([selectRooms], rooms =>
  rooms.filter(room => room.data.some(light => light.enabled)),
);
