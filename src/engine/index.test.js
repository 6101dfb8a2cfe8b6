import {createLight} from '../../dev/lights.fake';
import {
  createBeatProgram,
  createPresetProgram,
} from '../../dev/testing/engine/programs';
import {
  createLights,
  createTestEngine,
  recordEvents,
  recordWrites,
} from '../../dev/testing/engine/testEngine';
import {
  advanceTime,
  getHeldResources,
  getStoredLightIds,
  NO_RESOURCES,
  resetClockBeforeEach,
  startTestSession,
} from '../../dev/testing/engine/testSession';
import {INITIAL_STATUS} from '.';

resetClockBeforeEach();

test('is idle before the first session', () => {
  const context = createTestEngine();

  expect(context.engine.getStatus()).toEqual({
    ...INITIAL_STATUS,
    state: 'idle',
  });
});

test('holds no resource before the first session', () => {
  expect(getHeldResources(createTestEngine())).toEqual(NO_RESOURCES);
});

test('publishes each state of a session once', async () => {
  const {engine} = createTestEngine();
  const statuses = recordEvents(engine, 'status');

  engine.startSession(createPresetProgram('storm'));
  await advanceTime(1000);
  await engine.stopSession();

  expect(statuses).toMatchObject([
    {state: 'running', modeId: 'storm', endReason: null},
    {state: 'restoring', endReason: 'stop'},
    {state: 'ended', modeId: 'storm', endReason: 'stop'},
  ]);
});

test('keeps the screen awake during a session', async () => {
  const {keepAwake} = await startTestSession();

  expect(keepAwake.isEnabled()).toBe(true);
});

test.each([
  [
    'another mode',
    engine => engine.startSession(createPresetProgram('rainy-night')),
  ],
  [
    'a live change',
    engine =>
      engine.updateProgram({
        colors: ['#0000FF', '#0080FF'],
        soundscape: 'rain',
      }),
  ],
])('switches to %s without a new snapshot', async (name, changeProgram) => {
  const {engine, lights, soundscape} = await startTestSession();
  const read = jest.spyOn(lights, 'read');

  changeProgram(engine);
  await advanceTime(500);

  expect(lights.getState('light-0').hue).toBeGreaterThan(180);
  expect(soundscape.getLoopKey()).toBe('rain');
  expect(read).not.toHaveBeenCalled();
});

test('keeps the effect states after Stop with restoreOnExit off', async () => {
  const context = await startTestSession({settings: {restoreOnExit: false}});
  const effectStates = context.getLightStates();

  await context.engine.stopSession();

  expect(context.getLightStates()).toEqual(effectStates);
});

test('deletes the snapshots on Stop with restoreOnExit off', async () => {
  const context = await startTestSession({settings: {restoreOnExit: false}});

  await context.engine.stopSession();

  expect(getStoredLightIds(context)).toEqual([]);
});

test('emits the sent light states', async () => {
  const lights = [
    createLight({id: 'color', bridgeId: 'hue'}),
    createLight({id: 'white', supportsColor: false}),
  ];
  const {engine} = await startTestSession({
    lights,
    brightnessCap: 50,
    ackLatencyMs: 130,
  });
  const events = recordEvents(engine, 'lights');

  await advanceTime(1000);

  const states = Object.assign({}, ...events);
  expect(states).toMatchObject({
    color: {hue: expect.any(Number)},
    white: {hue: null, saturation: null},
  });
  expect(states.white.brightness).toBeLessThanOrEqual(50);
});

test('emits the sent light states at most 20 times a second', async () => {
  // Different rates spread the writes over each second.
  const lights = [3, 4, 6, 7, 8, 9, 10].map(maxCommandsPerSecond =>
    createLight({id: `light-${maxCommandsPerSecond}`, maxCommandsPerSecond}),
  );
  const context = await startTestSession({lights});
  const writes = recordWrites(context.lights);
  const events = recordEvents(context.engine, 'lights');

  await advanceTime(1000);

  const writeTimes = new Set(writes.map(write => write.timeMs));
  expect(writeTimes.size).toBeGreaterThan(25);
  expect(events.length).toBeLessThanOrEqual(20);
});

test('provides the sent light states until the session ends', async () => {
  const {engine} = await startTestSession();
  expect(Object.keys(engine.getLightStates()).sort()).toEqual([
    'light-0',
    'light-1',
  ]);

  await engine.stopSession();

  expect(engine.getLightStates()).toEqual({});
});

test('allows a status listener to stop the session', async () => {
  const context = createTestEngine();
  context.engine.addListener('status', () => context.engine.stopSession());

  context.engine.startSession(createBeatProgram());
  await advanceTime(1000);

  expect(context.engine.getStatus().state).toBe('ended');
  expect(getHeldResources(context)).toEqual(NO_RESOURCES);
});

test.each([
  ['audioSession', 'isInterrupted'],
  ['audioSession', 'setAudioCategory'],
  ['microphone', 'getPermissionStatus'],
  ['microphone', 'startCapture'],
  ['microphone', 'stopCapture'],
  ['notifications', 'requestPermission'],
  ['notifications', 'showCountdown'],
  ['soundscape', 'playLoop'],
])('logs an error of %s.%s', async (serviceName, methodName) => {
  const {engine, logger, ...services} = createTestEngine();
  const error = new Error('Refused');
  jest.spyOn(services[serviceName], methodName).mockRejectedValue(error);

  engine.startSession(createPresetProgram('neon-city', {soundscape: 'city'}));
  engine.setSleepTimer(60000);
  await advanceTime(100);
  await engine.stopSession();

  expect(logger.entries.map(entry => entry.error)).toContain(error);
});

test('releases every resource on dispose', async () => {
  const context = await startTestSession({
    program: createPresetProgram('neon-city', {soundscape: 'city'}),
  });
  context.engine.setSleepTimer(60000);

  context.engine.dispose();
  await advanceTime(0);

  expect(getHeldResources(context)).toEqual(NO_RESOURCES);
});

test.each(['active', 'background'])(
  'restores the lights when disposed while the app is %s',
  async appState => {
    const context = await startTestSession({
      lights: createLights(6, {bridgeId: 'hue'}),
      ackLatencyMs: 50,
    });
    context.appLifecycle.setState(appState);

    context.engine.dispose();
    await advanceTime(3000);

    expect(context.getLightStates()).toEqual(context.originalStates);
    expect(getStoredLightIds(context)).toEqual([]);
  },
);
