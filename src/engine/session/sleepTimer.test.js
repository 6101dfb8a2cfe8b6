import {
  createBeatProgram,
  createPresetProgram,
} from '../../../dev/testing/engine/programs';
import {
  listPowerStates,
  startSleepSession,
} from '../../../dev/testing/engine/sleepSession';
import {
  createLights,
  createTestEngine,
  recordEvents,
  recordRises,
} from '../../../dev/testing/engine/testEngine';
import {
  advanceTime,
  getHeldResources,
  getStoredLightIds,
  NO_RESOURCES,
  resetClockBeforeEach,
  RESTORE_SETTLE_MS,
  simulateAnsweredCall,
  startTestSession,
} from '../../../dev/testing/engine/testSession';
import {MINUTE_MS} from '../../utils/sleepMinutes';
import {createSessionEngine} from '..';

resetClockBeforeEach();

const SOUND_FADE_MS = 10000;
const LIGHT_FADE_MS = 30000;
const FADE_END_MS = SOUND_FADE_MS + LIGHT_FADE_MS;
// Long enough for the last effect command to reach the lights.
const COMMAND_DELAY_MS = 200;

async function startFade(options) {
  const context = await startSleepSession(5000, options);
  await advanceTime(5000);
  return context;
}

describe('acceptance check 4: a 5-minute timer during Campfire', () => {
  async function advancePastDeadline(elapsedMs) {
    const context = await startSleepSession(5 * MINUTE_MS);
    await advanceTime(5 * MINUTE_MS + elapsedMs);
    return context;
  }

  test('fades the sound at the deadline', async () => {
    const {soundscape} = await advancePastDeadline(COMMAND_DELAY_MS);

    expect(soundscape.getFade()).toEqual({
      targetVolume: 0,
      durationMs: SOUND_FADE_MS,
    });
  });

  test('halves the brightness halfway through the light fade', async () => {
    const {lights} = await advancePastDeadline(SOUND_FADE_MS);
    const {brightness} = lights.getState('light-0');

    await advanceTime(LIGHT_FADE_MS / 2);

    expect(
      Math.abs(lights.getState('light-0').brightness - brightness / 2),
    ).toBeLessThan(1);
  });

  test('turns the lights off', async () => {
    const context = await advancePastDeadline(FADE_END_MS);

    expect(listPowerStates(context)).toEqual([false, false]);
  });

  test('ends the session', async () => {
    const {engine} = await advancePastDeadline(FADE_END_MS);

    expect(engine.getStatus()).toMatchObject({
      state: 'ended',
      endReason: 'sleep',
    });
  });
});

describe('deadline', () => {
  test('is reported in the status', async () => {
    const {engine, endsAt} = await startSleepSession(MINUTE_MS);

    expect(engine.getStatus()).toMatchObject({
      sleepEndsAt: endsAt,
    });
  });

  test('is shown in a notification', async () => {
    const {notifications, endsAt} = await startSleepSession(MINUTE_MS);

    expect(notifications.getCountdown()).toEqual({endsAt});
  });

  test('starts from a duration that was set before the session', async () => {
    const {engine} = createTestEngine();
    engine.setSleepTimer(MINUTE_MS);
    await advanceTime(5 * MINUTE_MS);

    engine.startSession(createBeatProgram());

    expect(engine.getStatus()).toMatchObject({
      sleepEndsAt: Date.now() + MINUTE_MS,
      pendingSleepTimer: null,
    });
  });

  test('carries over to another mode', async () => {
    const {engine, endsAt} = await startSleepSession(MINUTE_MS);
    await advanceTime(1000);

    engine.startSession(createBeatProgram());

    expect(engine.getStatus()).toMatchObject({
      sleepEndsAt: endsAt,
    });
  });

  test.each([
    ['canceled', null],
    ['extended', MINUTE_MS],
  ])('does not expire once %s', async (name, durationMs) => {
    const {engine} = await startSleepSession(2000);

    engine.setSleepTimer(durationMs);
    await advanceTime(5000);

    expect(engine.getStatus().state).toBe('running');
  });

  test('expires when notifications fail', async () => {
    const {engine, notifications} = await startTestSession();
    for (const methodName of [
      'requestPermission',
      'showCountdown',
      'cancelCountdown',
    ]) {
      jest
        .spyOn(notifications, methodName)
        .mockRejectedValue(new Error('Notifications are disabled'));
    }

    engine.setSleepTimer(2000);
    await advanceTime(2000);

    expect(engine.getStatus().isSleepFading).toBe(true);
  });

  test('has 5 of 15 minutes left after timers were suspended for 10', async () => {
    const context = await startSleepSession(15 * MINUTE_MS, {
      program: createPresetProgram('movie-night'),
    });
    await simulateAnsweredCall(context, 10 * MINUTE_MS);

    await advanceTime(context.endsAt - Date.now() - 1);
    expect(context.engine.getStatus().state).toBe('running');
    await advanceTime(1);

    expect(context.engine.getStatus().isSleepFading).toBe(true);
  });

  test('ends the session without output when 11 minutes overdue on return', async () => {
    const context = await startSleepSession(15 * MINUTE_MS);
    const playLoop = jest.spyOn(context.soundscape, 'playLoop');

    const writes = await simulateAnsweredCall(context, 26 * MINUTE_MS);

    expect(context.engine.getStatus()).toMatchObject({
      state: 'ended',
      endReason: 'sleep',
    });
    expect(writes).toEqual([]);
    expect(playLoop).not.toHaveBeenCalled();
  });
});

test('cancels the notification of an earlier launch', async () => {
  const services = await startSleepSession(MINUTE_MS);

  createSessionEngine({services, snapshotStore: services.snapshotStore});

  expect(services.notifications.getCountdown()).toBeNull();
});

describe('fade', () => {
  const FAST_STORM = createPresetProgram('storm', {intensity: 100, speed: 4});

  async function advanceIntoFade(elapsedMs) {
    const context = await startFade();
    await advanceTime(elapsedMs);
    return context;
  }

  test('is reported in the status', async () => {
    const {engine} = await advanceIntoFade(COMMAND_DELAY_MS);

    expect(engine.getStatus()).toMatchObject({
      state: 'restoring',
      isSleepFading: true,
    });
  });

  test('holds the brightness while the sound fades', async () => {
    const {lights} = await advanceIntoFade(COMMAND_DELAY_MS);
    const {brightness} = lights.getState('light-0');

    await advanceTime(SOUND_FADE_MS - COMMAND_DELAY_MS);

    expect(lights.getState('light-0').brightness).toBe(brightness);
  });

  test('deletes the snapshots at its end', async () => {
    const context = await advanceIntoFade(FADE_END_MS);

    expect(getStoredLightIds(context)).toEqual([]);
  });

  test('releases every resource at its end', async () => {
    const context = await advanceIntoFade(FADE_END_MS + RESTORE_SETTLE_MS);

    expect(getHeldResources(context)).toEqual(NO_RESOURCES);
  });

  test('only lowers brightness', async () => {
    const {lights} = await startFade({
      program: FAST_STORM,
      lights: createLights(12, {bridgeId: 'hue'}),
    });
    const rises = recordRises(lights, 1);

    await advanceTime(45000);

    expect(rises).toEqual([]);
  });

  test('fires no event', async () => {
    const {engine, soundscape} = await startFade({program: FAST_STORM});
    const beats = recordEvents(engine, 'beat');
    const earlierOneShots = soundscape.getOneShots();

    await advanceTime(40000);

    expect(beats).toEqual([]);
    expect(soundscape.getOneShots()).toEqual(earlierOneShots);
  });

  test.each([
    ['Stop', ({engine}) => engine.stopSession()],
    ['inactive', ({appLifecycle}) => appLifecycle.setState('inactive')],
    ['background', ({appLifecycle}) => appLifecycle.setState('background')],
  ])('turns the lights off immediately on %s', async (name, interruptFade) => {
    const context = await startFade();

    interruptFade(context);
    await advanceTime(0);

    expect(listPowerStates(context)).toEqual([false, false]);
    expect(context.engine.getStatus().state).toBe('ended');
  });

  test.each([
    ['startSession', createPresetProgram('aurora', {lightIds: ['light-1']})],
    ['startPreview', {type: 'identify', lightId: 'light-1'}],
  ])('powers off its light on %s for another light', async (name, argument) => {
    const {engine, lights} = await startFade({
      program: createPresetProgram('campfire', {lightIds: ['light-0']}),
    });

    engine[name](argument);
    await advanceTime(1000);

    expect(lights.getState('light-0').on).toBe(false);
  });

  test('is replaced by a new session', async () => {
    const {engine} = await startFade();

    engine.startSession(createPresetProgram('campfire'));
    await advanceTime(45000);

    expect(engine.getStatus().state).toBe('running');
  });

  test('does not lower the volume of a new session', async () => {
    const {engine, soundscape} = await startFade();

    engine.startSession(createPresetProgram('campfire'));
    await advanceTime(45000);

    expect([soundscape.getLoopKey(), soundscape.getFade()]).toEqual([
      'fire',
      null,
    ]);
  });
});
