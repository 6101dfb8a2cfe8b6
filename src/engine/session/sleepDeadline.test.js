import {
  createBeatProgram,
  createPresetProgram,
} from '../../../dev/testing/engine/programs';
import {
  listPowerStates,
  moveWallClock,
  startSleepSession,
} from '../../../dev/testing/engine/sleepSession';
import {
  createTestEngine,
  recordRises,
  recordWrites,
} from '../../../dev/testing/engine/testEngine';
import {
  advanceTime,
  resetClockBeforeEach,
  simulateAnsweredCall,
  startTestSession,
} from '../../../dev/testing/engine/testSession';
import {MINUTE_MS} from '../../utils/sleepMinutes';

resetClockBeforeEach();

const HOUR_MS = 60 * MINUTE_MS;
// The fade, and the final write after it.
const FADE_END_MS = 45000;
const TIMED_PROGRAM = createPresetProgram('movie-night', {sleepMinutes: 20});

const getRemainingMs = engine => engine.getStatus().sleepEndsAt - Date.now();

const startWithTimer = (durationMs, settings) =>
  startSleepSession(durationMs, {
    program: createPresetProgram('movie-night'),
    settings,
  });

async function setAppState({appLifecycle}, appState, durationMs = 3000) {
  appLifecycle.setState(appState);
  await advanceTime(durationMs);
}

describe('a pending timer', () => {
  test.each([
    [11.9, true],
    [12, false],
  ])('after %d hours sets a deadline: %s', async (hourCount, expected) => {
    const {engine} = createTestEngine();
    engine.setSleepTimer(MINUTE_MS);
    await advanceTime(hourCount * HOUR_MS);

    engine.startSession(createBeatProgram());

    expect(engine.getStatus().sleepEndsAt !== null).toBe(expected);
  });

  test('takes precedence over sleepMinutes', () => {
    const {engine} = createTestEngine();
    engine.setSleepTimer(MINUTE_MS);

    engine.startSession(TIMED_PROGRAM);

    expect(getRemainingMs(engine)).toBe(MINUTE_MS);
  });
});

describe('a program with sleepMinutes', () => {
  test('replaces the deadline of another mode', async () => {
    const {engine} = await startTestSession();
    engine.setSleepTimer(MINUTE_MS);

    engine.startSession(TIMED_PROGRAM);

    expect(getRemainingMs(engine)).toBe(20 * MINUTE_MS);
  });

  test.each([
    ['keeps its deadline', 5 * MINUTE_MS, 15 * MINUTE_MS - 1000],
    ['sets a new deadline', 24 * HOUR_MS, 20 * MINUTE_MS],
  ])(
    '%s when resumed after %i ms',
    async (_title, backgroundMs, expectedMs) => {
      const context = await startTestSession({program: TIMED_PROGRAM});
      await setAppState(context, 'background', 0);
      moveWallClock(backgroundMs);
      await setAppState(context, 'active', 0);

      context.engine.startSession(TIMED_PROGRAM);

      expect(getRemainingMs(context.engine)).toBe(expectedMs);
    },
  );
});

describe('a deadline that passes outside the foreground', () => {
  test.each([
    ['inactive', false],
    ['background', true],
  ])(
    'turns the lights off after 5 s in the %s state',
    async (appState, isCall) => {
      const context = await startWithTimer(2000);
      context.audioSession.setInterrupted(isCall);
      await setAppState(context, appState, 5000);

      context.audioSession.setInterrupted(false);
      await setAppState(context, 'active', FADE_END_MS);

      expect(listPowerStates(context)).toEqual([false, false]);
    },
  );

  test('dims from the restored brightness 9 minutes later', async () => {
    const context = await startWithTimer(MINUTE_MS);
    const {brightness} = context.originalStates[0];

    await simulateAnsweredCall(context, 10 * MINUTE_MS);
    await advanceTime(14000);

    const [state] = context.getLightStates();
    expect(Math.abs(state.brightness - brightness / 2)).toBeLessThan(2);
  });

  test('leaves a resumable session 11 minutes later', async () => {
    const context = await startWithTimer(MINUTE_MS);

    await simulateAnsweredCall(context, 12 * MINUTE_MS);

    expect(context.engine.getStatus().isResumable).toBe(true);
  });
});

describe('endsEarlyOnLeave', () => {
  const SETTINGS = {endsEarlyOnLeave: true};

  test.each([[['background']], [['inactive', 'background']]])(
    'turns the lights off on %j',
    async appStates => {
      const context = await startWithTimer(MINUTE_MS, SETTINGS);

      for (const appState of appStates) {
        await setAppState(context, appState);
      }

      expect(listPowerStates(context)).toEqual([false, false]);
    },
  );

  test('restores a session without a timer', async () => {
    const context = await startTestSession({settings: SETTINGS});

    await setAppState(context, 'background');

    expect(context.getLightStates()).toEqual(context.originalStates);
  });

  test('resumes the lights after inactive', async () => {
    const context = await startWithTimer(MINUTE_MS, SETTINGS);
    await setAppState(context, 'inactive');

    await setAppState(context, 'active');

    expect(listPowerStates(context)).toEqual([true, true]);
  });

  test('restores on Stop after inactive', async () => {
    const context = await startWithTimer(MINUTE_MS, SETTINGS);
    await setAppState(context, 'inactive');
    await setAppState(context, 'active');

    context.engine.stopSession();
    await advanceTime(3000);

    expect(context.getLightStates()).toEqual(context.originalStates);
  });

  test.each(['inactive', 'background'])(
    'writes nothing on a return from %s after the deadline',
    async appState => {
      const context = await startWithTimer(2000, SETTINGS);
      await setAppState(context, appState, 5000);
      const writes = recordWrites(context.lights);

      await setAppState(context, 'active', FADE_END_MS);

      expect(writes).toEqual([]);
    },
  );
});

describe('a timer that is set during the fade', () => {
  async function extendFade() {
    const context = await startTestSession();
    context.engine.setSleepTimer(1000);
    await advanceTime(38000);
    const rises = recordRises(context.lights);
    context.engine.setSleepTimer(MINUTE_MS);
    await advanceTime(10000);
    return {...context, rises};
  }

  test('raises the lights again', async () => {
    const {rises} = await extendFade();

    expect(rises).not.toEqual([]);
  });

  test('restarts the sound', async () => {
    const {soundscape} = await extendFade();

    expect([soundscape.getLoopKey(), soundscape.getFade()]).toEqual([
      'fire',
      null,
    ]);
  });

  test('fades out at its own deadline', async () => {
    const context = await extendFade();

    await advanceTime(MINUTE_MS + FADE_END_MS);

    expect(listPowerStates(context)).toEqual([false, false]);
  });
});
