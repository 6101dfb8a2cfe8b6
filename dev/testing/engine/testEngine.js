import {createSessionEngine} from '../../../src/engine';
import {getOrCreateValue} from '../../../src/utils/maps';
import {createFakeAppLifecycle} from '../../applifecycle.fake';
import {createFakeAudioSession} from '../../audiosession.fake';
import {createDemoTrack} from '../../demoTrack';
import {createFakeKeepAwake} from '../../keepawake.fake';
import {createFakeLights, createLight} from '../../lights.fake';
import {createFakeLogger} from '../../logger.fake';
import {createFakeMicrophone} from '../../microphone.fake';
import {createFakeNotifications} from '../../notifications.fake';
import {createFakeSnapshotStore} from '../../snapshotstore.fake';
import {createFakeSoundscape} from '../../soundscape.fake';

const musicSignals = new Map();

/** Returns the looping demo track, for `microphone.setSignal`. */
export const getMusicSignal = (tempoBpm = 120) =>
  getOrCreateValue(musicSignals, tempoBpm, () => ({
    ...createDemoTrack({tempoBpm}),
    loop: true,
  }));

/** Returns `count` lights with the ids `light-0`, `light-1` and so on. */
export const createLights = (count, overrides) =>
  Array.from({length: count}, (_, index) =>
    createLight({id: `light-${index}`, ...overrides}),
  );

/**
 * Creates an engine on fakes, with every light enabled. Like the app's store,
 * it passes each change of the light list on to the engine.
 * @param {object} options Further options go to `createFakeLights`.
 */
export function createTestEngine({
  lights = createLights(2),
  brightnessCap = 100,
  snapshotStore = createFakeSnapshotStore(),
  ...lightOptions
} = {}) {
  const services = {
    lights: createFakeLights({lights, ...lightOptions}),
    appLifecycle: lightOptions.appLifecycle ?? createFakeAppLifecycle(),
    audioSession: createFakeAudioSession(),
    keepAwake: createFakeKeepAwake(),
    logger: createFakeLogger(),
    microphone: createFakeMicrophone(),
    notifications: createFakeNotifications(),
    soundscape: createFakeSoundscape(),
  };
  const engine = createSessionEngine({services, snapshotStore});

  const listEnabledLights = () =>
    services.lights.getLights().map(light => ({brightnessCap, ...light}));
  const getLightStates = () =>
    listEnabledLights().map(({id}) => services.lights.getState(id));

  engine.updateLights(listEnabledLights());
  services.lights.addChangeListener(() =>
    engine.updateLights(listEnabledLights()),
  );

  return {
    ...services,
    engine,
    snapshotStore,
    originalStates: getLightStates(),
    listEnabledLights,
    getLightStates,
  };
}

/** Returns an array that receives each later write as `{timeMs, lightId, attributes}`. */
export function recordWrites(lights) {
  const writes = [];
  lights.addWriteListener((lightId, attributes) =>
    writes.push({timeMs: performance.now(), lightId, attributes}),
  );
  return writes;
}

/** Returns an array that receives the payload of each later engine event. */
export function recordEvents(engine, eventName) {
  const payloads = [];
  engine.addListener(eventName, payload => payloads.push(payload));
  return payloads;
}

/** Returns an array that receives the time of each later `beat` event. */
export function recordBeatTimes(engine) {
  const timesMs = [];
  engine.addListener('beat', () => timesMs.push(performance.now()));
  return timesMs;
}

/** Returns an array that receives each visible brightness rise as `{timeMs, lightId}`. */
export function recordRises(lights, minRise = 10) {
  const rises = [];
  const brightnesses = new Map(
    lights.getLights().map(({id}) => [id, lights.getState(id).brightness]),
  );
  lights.addStateListener((lightId, {brightness}) => {
    if (brightness - brightnesses.get(lightId) >= minRise) {
      rises.push({timeMs: performance.now(), lightId});
    }
    brightnesses.set(lightId, brightness);
  });
  return rises;
}
