import fc from 'fast-check';
import {BULB_KINDS, createLight} from '../../dev/lights.fake';
import {
  createBeatProgram,
  createPresetProgram,
} from '../../dev/testing/engine/programs';
import {
  createTestEngine,
  recordEvents,
} from '../../dev/testing/engine/testEngine';
import {
  advanceTime,
  getHeldResources,
  getStoredLightIds,
  NO_RESOURCES,
  resetClockBeforeEach,
} from '../../dev/testing/engine/testSession';

resetClockBeforeEach();

const SEED = 20270108;
const RUN_COUNT = 200;

// The beat tracker is the slow part of a run, so the test emits a frame itself.
const SILENT_FRAME = {
  samples: new Float32Array(1024),
  sampleRate: 44100,
  timeSeconds: 0,
};

const LIGHTS = [
  createLight({id: 'warm'}),
  createLight({
    id: 'green',
    bridgeId: 'hue',
    state: {
      brightness: 65,
      hue: 120,
      saturation: 50,
      colorTemperatureMireds: null,
    },
  }),
  createLight({id: 'off', bridgeId: 'hue', state: {on: false}}),
  createLight({id: 'white', supportsColor: false}),
  createLight({id: 'fading', ...BULB_KINDS.midFadeReporting}),
  createLight({id: 'cloud', ...BULB_KINDS.cloud}),
];

const ACTIONS = {
  startBeatSync: ({engine}) => engine.startSession(createBeatProgram()),
  startStorm: ({engine}) => engine.startSession(createPresetProgram('storm')),
  startNeonCity: ({engine}) =>
    engine.startSession(createPresetProgram('neon-city', {soundscape: 'city'})),
  stopSession: ({engine}) => engine.stopSession(),
  startPreview: ({engine}) =>
    engine.startPreview({type: 'palette', colors: ['#FF00FF', '#00FFFF']}),
  stopPreview: ({engine}) => engine.stopPreview(),
  startCall: ({audioSession}) => audioSession.setInterrupted(true),
  endCall: ({audioSession}) => audioSession.setInterrupted(false),
  enterInactive: ({appLifecycle}) => appLifecycle.setState('inactive'),
  enterBackground: ({appLifecycle}) => appLifecycle.setState('background'),
  enterActive: ({appLifecycle}) => appLifecycle.setState('active'),
  setSleepTimer: ({engine}) => engine.setSleepTimer(2000),
  cancelSleepTimer: ({engine}) => engine.setSleepTimer(null),
  emitFrame: ({microphone}) => microphone.emitFrame(SILENT_FRAME),
  setUnreachable: ({lights}, lightId) => lights.setReachable(lightId, false),
  refuseRequests: ({lights}, lightId) => lights.setErrorCode(lightId, 'busy'),
  timeOutRequests: ({lights}, lightId) =>
    lights.setErrorCode(lightId, 'timeout'),
  clearFaults({lights}, lightId) {
    lights.setErrorCode(lightId, null);
    lights.setReachable(lightId, true);
  },
  deselectLight: ({engine, listEnabledLights}, lightId) =>
    engine.updateLights(
      listEnabledLights().filter(light => light.id !== lightId),
    ),
};
const FAULT_ACTION_NAMES = [
  'setUnreachable',
  'refuseRequests',
  'timeOutRequests',
];

const stepArbitrary = fc.record({
  actionName: fc.constantFrom(...Object.keys(ACTIONS), 'enterActive'),
  lightId: fc.constantFrom(...LIGHTS.map(light => light.id)),
  // Null runs the next action before any promise settles.
  delayMs: fc.constantFrom(null, 0, 30, 150, 700, 3000),
});
const stepsArbitrary = fc.array(stepArbitrary, {
  minLength: 5,
  maxLength: 25,
  size: 'max',
});

/** Runs `steps` after a first start, then stops whatever is still active. */
async function runSteps(context, steps) {
  ACTIONS.startStorm(context);
  for (const {actionName, lightId, delayMs} of steps) {
    if (delayMs !== null) {
      await advanceTime(delayMs);
    }
    ACTIONS[actionName](context, lightId);
  }
  ACTIONS.stopSession(context);
  await advanceTime(60000);
}

function expectFinalState({lights}, light, hasSleepFaded) {
  const state = lights.getState(light.id);
  expect(state).toMatchObject(
    hasSleepFaded && !state.on ? {on: false} : light.state,
  );
}

test('any sequence of events ends with the lights restored, holding no resource', async () => {
  const property = fc.asyncProperty(
    stepsArbitrary,
    fc.constantFrom(0, 50, 250),
    async (steps, ackLatencyMs) => {
      jest.clearAllTimers();
      const context = createTestEngine({lights: LIGHTS, ackLatencyMs});
      const statuses = recordEvents(context.engine, 'status');
      context.microphone.setSignal(null);

      await runSteps(context, steps);

      expect(context.engine.getStatus().state).toBe('ended');

      // Only a light with a fault may still be waiting for its retry.
      const faultyIds = steps
        .filter(step => FAULT_ACTION_NAMES.includes(step.actionName))
        .map(step => step.lightId);
      expect(faultyIds).toEqual(
        expect.arrayContaining(getStoredLightIds(context)),
      );
      faultyIds.forEach(lightId => ACTIONS.clearFaults(context, lightId));
      ACTIONS.enterActive(context);
      await advanceTime(25000);

      const hasSleepFaded = statuses.some(status => status.isSleepFading);
      LIGHTS.forEach(light => expectFinalState(context, light, hasSleepFaded));
      expect(getStoredLightIds(context)).toEqual([]);
      expect(getHeldResources(context)).toEqual(NO_RESOURCES);
    },
  );

  await fc.assert(property, {seed: SEED, numRuns: RUN_COUNT});
});
