// Launch options for `renderApp` and the end-to-end driver.
import {DEMO_LIGHTS} from '../seeds/lights';

const createSnapshot = lightId => ({
  lightId,
  on: true,
  brightness: 77,
  hue: null,
  saturation: null,
  colorTemperatureMireds: 370,
  takenAt: Date.now(),
});

const createRecords = (lightIds, createRecord) => ({
  byLightId: Object.fromEntries(lightIds.map(id => [id, createRecord(id)])),
});

const createFakeOptions = (lightIds, state) => ({
  lights: {
    lights: DEMO_LIGHTS.map(light =>
      lightIds.includes(light.id)
        ? {...light, state: {...light.state, ...state}}
        : light,
    ),
  },
});

/** A launch after a crash that left `lightIds` blue. Their own state is white at 77%. */
export const createCrashOptions = lightIds => ({
  stored: {snapshots: createRecords(lightIds, createSnapshot)},
  fakes: createFakeOptions(lightIds, {
    hue: 240,
    saturation: 90,
    colorTemperatureMireds: null,
  }),
});

/** A launch after a sleep timer, with `lightIds` switched on again at 1%. */
export const createDimmedOptions = lightIds => ({
  stored: {
    lightMemory: createRecords(lightIds, lightId => ({
      dimmed: {
        originalState: createSnapshot(lightId),
        brightness: 1,
        isNightLight: false,
        dimmedAt: Date.now(),
        isDismissed: false,
      },
    })),
  },
  fakes: createFakeOptions(lightIds, {brightness: 1}),
});

/** A launch in a home of `lights`, all enabled. */
export const createHomeOptions = lights => ({
  stored: {enabledLights: lights},
  fakes: {lights: {lights}},
});
