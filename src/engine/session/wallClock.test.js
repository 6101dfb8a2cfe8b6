import {createPresetProgram} from '../../../dev/testing/engine/programs';
import {
  moveWallClock,
  startSleepSession,
} from '../../../dev/testing/engine/sleepSession';
import {
  advanceTime,
  resetClockBeforeEach,
  RESTORE_SETTLE_MS,
  simulateAnsweredCall,
  startTestSession,
} from '../../../dev/testing/engine/testSession';
import {MINUTE_MS} from '../../utils/sleepMinutes';

resetClockBeforeEach();

const HOUR_MS = 60 * MINUTE_MS;
const PROGRAM = createPresetProgram('movie-night');

const startWithTimer = durationMs =>
  startSleepSession(durationMs, {program: PROGRAM});

const getRemainingMs = ({engine}) =>
  engine.getStatus().sleepEndsAt - Date.now();

describe.each([
  ['forward', HOUR_MS],
  ['back', -HOUR_MS],
])('setting the clock %s an hour in the foreground', (direction, jumpMs) => {
  test('does not change the duration of the sleep timer', async () => {
    const {engine} = await startWithTimer(MINUTE_MS);

    moveWallClock(jumpMs);
    await advanceTime(MINUTE_MS - 1);
    expect(engine.getStatus().state).toBe('running');
    await advanceTime(1);

    expect(engine.getStatus().isSleepFading).toBe(true);
  });

  test('updates the countdown notification', async () => {
    const {notifications} = await startWithTimer(MINUTE_MS);

    moveWallClock(jumpMs);
    await advanceTime(1000);

    expect(notifications.getCountdown()).toEqual({endsAt: Date.now() + 59000});
  });

  test('does not affect a timer that is set afterwards', async () => {
    const context = await startTestSession();
    moveWallClock(jumpMs);

    context.engine.setSleepTimer(MINUTE_MS);
    await advanceTime(1000);

    expect(getRemainingMs(context)).toBe(59000);
  });

  test('does not stop the timer from counting a later suspension', async () => {
    const context = await startWithTimer(15 * MINUTE_MS);

    moveWallClock(jumpMs);
    await simulateAnsweredCall(context, 10 * MINUTE_MS);

    expect(getRemainingMs(context)).toBe(5 * MINUTE_MS - 1000);
  });

  test('keeps the timer of a resumable session', async () => {
    const context = await startWithTimer(MINUTE_MS);
    context.appLifecycle.setState('background');
    await advanceTime(0);
    context.appLifecycle.setState('active');

    moveWallClock(jumpMs);
    context.engine.startSession(PROGRAM);

    expect(getRemainingMs(context)).toBe(MINUTE_MS);
  });

  test.each([
    ['running', 29],
    ['ended', 31],
  ])(
    'leaves the session %s after a later call of %i minutes',
    async (expectedState, minuteCount) => {
      const context = await startTestSession();

      moveWallClock(jumpMs);
      await simulateAnsweredCall(context, minuteCount * MINUTE_MS);

      expect(context.engine.getStatus().state).toBe(expectedState);
    },
  );
});

test('setting the clock back in the background does not extend the timer', async () => {
  const context = await startWithTimer(MINUTE_MS);

  await simulateAnsweredCall(context, -HOUR_MS);

  expect(getRemainingMs(context)).toBe(59000 - RESTORE_SETTLE_MS);
});
