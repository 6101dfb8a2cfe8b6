import {DEMO_LIGHTS} from './lights';

const LIVING_ROOM_LIGHTS = DEMO_LIGHTS.filter(
  light => light.roomName === 'Living Room',
);

/** Serializes a slice in stored format version 1: JSON whose values are JSON. */
export function serializeSlice(sliceState) {
  const fields = {_persist: {version: 1, rehydrated: true}, ...sliceState};
  const entries = Object.entries(fields).map(([key, value]) => [
    key,
    JSON.stringify(value),
  ]);
  return JSON.stringify(Object.fromEntries(entries));
}

const normalizeEntities = entities => ({
  ids: entities.map(entity => entity.id),
  entities: Object.fromEntries(entities.map(entity => [entity.id, entity])),
});

const createSelectionEntry = ({id}) => [
  id,
  {lightId: id, enabled: true, brightnessCap: 100},
];

/**
 * Returns the storage contents of an install that has finished onboarding.
 * Any other option is the stored state of the slice of that name.
 */
export function createStoredItems({
  enabledLights = LIVING_ROOM_LIGHTS,
  isUnlocked = false,
  scenes = [],
  palettes = [],
  settings,
  entitlement,
  ...otherSlices
} = {}) {
  const slices = {
    settings: {
      hasCompletedOnboarding: true,
      hasSeenLeaveNotice: true,
      ...settings,
    },
    entitlement: {unlocked: isUnlocked, ...entitlement},
    lightSelection: {
      byLightId: Object.fromEntries(enabledLights.map(createSelectionEntry)),
    },
    scenes: normalizeEntities(scenes),
    palettes: normalizeEntities(palettes),
    ...otherSlices,
  };
  return Object.fromEntries(
    Object.entries(slices).map(([key, sliceState]) => [
      `persist:${key}`,
      serializeSlice(sliceState),
    ]),
  );
}
