import {createFakeAppLifecycle} from '../../../dev/applifecycle.fake';
import {createPresetProgram} from '../../../dev/testing/engine/programs';
import {
  createLights,
  createTestEngine,
  recordEvents,
  recordWrites,
} from '../../../dev/testing/engine/testEngine';
import {
  advanceTime,
  getStoredLightIds,
  resetClockBeforeEach,
  simulateAnsweredCall,
  startBeatSession,
  startTestSession,
} from '../../../dev/testing/engine/testSession';

resetClockBeforeEach();

const MINUTE_MS = 60000;

describe('interruption', () => {
  test('acceptance check 9: Beat Sync resumes with the microphone active after a call', async () => {
    const {engine, audioSession, microphone} = await startBeatSession();
    audioSession.setInterrupted(true);
    await advanceTime(5000);
    expect(engine.getStatus()).toMatchObject({
      state: 'paused',
      pauseReason: 'interruption',
    });
    expect(microphone.isCapturing()).toBe(false);
    const beats = recordEvents(engine, 'beat');

    audioSession.setInterrupted(false);
    await advanceTime(5000);

    expect(engine.getStatus().state).toBe('running');
    expect(beats.length).toBeGreaterThan(3);
  });

  test('holds the lights at their effect state', async () => {
    const context = await startTestSession();
    context.audioSession.setInterrupted(true);
    await advanceTime(100);

    const writes = recordWrites(context.lights);
    await advanceTime(10000);

    expect(writes).toEqual([]);
    expect(context.getLightStates()).not.toEqual(context.originalStates);
  });

  test('ends a strike in progress', async () => {
    const {engine, audioSession, lights} = createTestEngine({
      lights: createLights(1),
    });
    engine.updateSettings({latencyMs: 10});
    engine.addListener('beat', () => audioSession.setInterrupted(true));

    engine.startSession(createPresetProgram('storm'));
    await advanceTime(3000);

    expect(engine.getStatus().state).toBe('paused');
    expect(lights.getState('light-0').brightness).toBeLessThan(30);
  });

  test('restarts the soundscape afterwards', async () => {
    const {audioSession, soundscape} = await startTestSession();
    audioSession.setInterrupted(true);
    expect(soundscape.getLoopKey()).toBeNull();

    audioSession.setInterrupted(false);
    await advanceTime(0);

    expect(soundscape.getLoopKey()).toBe('fire');
  });
});

describe('background', () => {
  test('acceptance check 3: five bridged lights are warm white at 40% within 3 s', async () => {
    const context = await startBeatSession({
      lights: createLights(5, {bridgeId: 'hue'}),
      ackLatencyMs: 50,
      visibleLatencyMs: 200,
    });

    context.appLifecycle.setState('background');
    await advanceTime(3000);

    expect(context.getLightStates()).toMatchObject(
      Array(5).fill({on: true, brightness: 40, colorTemperatureMireds: 370}),
    );
  });

  test('ends the session through restoring without a timer', async () => {
    const {engine, appLifecycle} = await startTestSession();
    const statuses = recordEvents(engine, 'status');

    appLifecycle.setState('background');
    await advanceTime(0);

    expect(statuses).toMatchObject([
      {state: 'restoring', endReason: 'background'},
      {state: 'ended', endReason: 'background'},
    ]);
  });

  test.each(['inactive', 'background'])(
    'writes nothing on %s with restoreOnExit off',
    async appState => {
      const {appLifecycle, lights} = await startTestSession({
        settings: {restoreOnExit: false},
      });
      const writes = recordWrites(lights);

      appLifecycle.setState(appState);
      await advanceTime(3000);

      expect(writes).toEqual([]);
    },
  );
});

describe('inactive', () => {
  async function startInactiveSession() {
    const context = await startTestSession({
      appLifecycle: createFakeAppLifecycle(),
    });
    context.appLifecycle.setState('inactive');
    await advanceTime(500);
    return context;
  }

  test('pauses the session', async () => {
    const context = await startInactiveSession();

    expect(context.engine.getStatus()).toMatchObject({
      state: 'paused',
      pauseReason: 'inactive',
    });
  });

  test('restores the lights', async () => {
    const context = await startInactiveSession();

    expect(context.getLightStates()).toEqual(context.originalStates);
    expect(getStoredLightIds(context)).toEqual([]);
  });

  test('resumes on active', async () => {
    const context = await startInactiveSession();

    context.appLifecycle.setState('active');
    await advanceTime(500);

    expect(context.engine.getStatus().state).toBe('running');
    expect(context.getLightStates()).not.toEqual(context.originalStates);
  });

  test('leaves no snapshot when HomeKit then refuses background writes', async () => {
    const context = await startInactiveSession();

    context.appLifecycle.setState('background');
    await advanceTime(0);

    expect(getStoredLightIds(context)).toEqual([]);
  });
});

describe('answered call', () => {
  describe.each([
    ['before', true],
    ['after', false],
  ])('whose event arrives %s background', (order, emitEvent) => {
    async function answerCall() {
      const context = await startTestSession();
      context.audioSession.setInterrupted(true, {emitEvent});
      context.appLifecycle.setState('background');
      await advanceTime(1000);
      return context;
    }

    test('pauses the session', async () => {
      const {engine} = await answerCall();

      expect(engine.getStatus()).toMatchObject({
        state: 'paused',
        pauseReason: 'interruption',
      });
    });

    test('restores the lights', async () => {
      const context = await answerCall();

      expect(context.getLightStates()).toEqual(context.originalStates);
    });
  });

  test.each([
    ['running', 29],
    ['ended', 31],
  ])(
    'is %s on a return after %i minutes',
    async (expectedState, minuteCount) => {
      const context = await startTestSession();

      await simulateAnsweredCall(context, minuteCount * MINUTE_MS);

      expect(context.engine.getStatus().state).toBe(expectedState);
    },
  );
});

describe('system dialog', () => {
  const DIALOG_DURATION_MS = 3000;

  /** Sets a sleep timer, which opens the notification permission dialog. */
  async function showPermissionDialog() {
    const context = await startTestSession();
    jest
      .spyOn(context.notifications, 'requestPermission')
      .mockImplementation(() => {
        context.appLifecycle.setState('inactive');
        return new Promise(resolve => setTimeout(resolve, DIALOG_DURATION_MS));
      });
    context.engine.setSleepTimer(15 * MINUTE_MS);
    await advanceTime(0);
    return context;
  }

  test('keeps the session running', async () => {
    const {engine} = await showPermissionDialog();

    await advanceTime(DIALOG_DURATION_MS + 200);

    expect(engine.getStatus().state).toBe('running');
  });

  test('restores the lights when the phone is locked while it is open', async () => {
    const context = await showPermissionDialog();

    context.appLifecycle.setState('background');
    await advanceTime(1000);

    expect(context.getLightStates()).toEqual(context.originalStates);
  });

  test('ends the session on `background` without an earlier `inactive`', async () => {
    const {engine, appLifecycle} = await startTestSession();
    engine.runSystemDialog(() => new Promise(() => {}));

    appLifecycle.setState('background');
    await advanceTime(5000);

    expect(engine.getStatus().state).toBe('ended');
  });

  test('pauses on an `inactive` that follows it', async () => {
    const {engine, appLifecycle} = await showPermissionDialog();
    await advanceTime(DIALOG_DURATION_MS);
    appLifecycle.setState('active');

    appLifecycle.setState('inactive');
    await advanceTime(0);

    expect(engine.getStatus().state).toBe('paused');
  });
});
