import {createFakeAppLifecycle} from '../../../../dev/applifecycle.fake';
import {BULB_KINDS} from '../../../../dev/lights.fake';
import {createPresetProgram} from '../../../../dev/testing/engine/programs';
import {
  simulateOutsideChange,
  GREEN,
  relaunchEngine,
  startOnBulbs,
  stopAndWait,
} from '../../../../dev/testing/engine/realBulbs';
import {
  createLights,
  createTestEngine,
  recordEvents,
  recordWrites,
} from '../../../../dev/testing/engine/testEngine';
import {
  advanceTime,
  getStoredLightIds,
  resetClockBeforeEach,
  startBeatSession,
} from '../../../../dev/testing/engine/testSession';
import {getMaxFlashCount} from '../../../../dev/testing/engine/writeAnalysis';

resetClockBeforeEach();

const expectRestored = context =>
  expect(context.getLightStates()).toEqual(context.originalStates);

describe('a refused restore', () => {
  async function stopWithError(errorCode, durationMs) {
    const context = await startOnBulbs();
    const failures = recordEvents(context.engine, 'restoreFailure');
    context.lights.setErrorCode('light-0', errorCode);
    await stopAndWait(context, durationMs);
    return {...context, failures};
  }

  test.each([
    ['busy', 300, 1000],
    ['quota_exceeded', 60000, 11000],
    ['unreachable', 2000, 3000],
    ['timeout', 600000, 13000],
  ])('finishes after %s for %i ms', async (errorCode, errorMs, retryMs) => {
    const context = await stopWithError(errorCode, errorMs);

    context.lights.setErrorCode('light-0', null);
    await advanceTime(retryMs);

    expectRestored(context);
    expect(context.engine.getStatus()).toMatchObject({
      unrestoredLightIds: [],
      timedOutLightIds: [],
    });
  });

  test('emits no restoreFailure after 300 ms of errors', async () => {
    const context = await stopWithError('busy', 300);

    context.lights.setErrorCode('light-0', null);
    await advanceTime(20000);

    expect(context.failures).toEqual([]);
  });

  test('emits one restoreFailure after 120 s of errors', async () => {
    const {engine, failures} = await stopWithError('timeout', 120000);

    expect(failures).toHaveLength(1);
    expect(engine.getStatus().unrestoredLightIds).toEqual(['light-0']);
  });

  test('is canceled by an outside change', async () => {
    const context = await stopWithError('timeout', 30000);

    await simulateOutsideChange(context, GREEN);
    context.lights.setErrorCode('light-0', null);
    await advanceTime(30000);

    expect(context.lights.getState('light-0')).toMatchObject(GREEN);
  });

  test('is canceled by dismissStoredSnapshots', async () => {
    const context = await stopWithError('busy', 30000);
    const writes = recordWrites(context.lights);

    context.engine.dismissStoredSnapshots();
    context.lights.setErrorCode('light-0', null);
    await advanceTime(30000);

    expect(writes).toEqual([]);
  });

  test('finishes as soon as the light is reachable', async () => {
    const context = await startOnBulbs();
    context.lights.setReachable('light-0', false);
    await stopAndWait(context);

    context.lights.setReachable('light-0', true);
    await advanceTime(500);

    expectRestored(context);
  });

  test('finishes as soon as the app is active', async () => {
    const appLifecycle = createFakeAppLifecycle();
    const context = await startOnBulbs({
      kind: 'bridged',
      lightCount: 12,
      appLifecycle,
      backgroundGraceMs: 500,
    });
    appLifecycle.setState('background');
    await advanceTime(60000);
    expect(getStoredLightIds(context)).not.toEqual([]);

    appLifecycle.setState('active');
    await advanceTime(4000);

    expectRestored(context);
  });
});

test('a session that starts during restoreStoredSnapshots adds no failedLightIds', async () => {
  const {engine} = relaunchEngine(
    await startOnBulbs({kind: 'bridged', lightCount: 5}),
  );
  const result = engine.restoreStoredSnapshots();
  await advanceTime(150);

  engine.startSession(createPresetProgram('storm'));
  await advanceTime(5000);

  expect(await result).toEqual({failedLightIds: [], changedLightIds: []});
});

describe.each([
  ['Storm', engine => engine.startSession(createPresetProgram('storm'))],
  [
    'a preview',
    engine => engine.startPreview({type: 'palette', colors: ['#FF0000']}),
  ],
])('restarting %s', (name, start) => {
  test.each([
    [250, {}],
    [110, {}],
    [250, {state: {on: false}}],
    [250, {...BULB_KINDS.noAttributesWhileOff, state: {on: false}}],
  ])(
    'every %i ms stays within 3 flashes a second on %j',
    async (periodMs, overrides) => {
      const homeLights = createLights(3, overrides);
      const {engine, lights} = createTestEngine({lights: homeLights});
      const writes = recordWrites(lights);

      for (let count = 0; count < 40; count += 1) {
        start(engine);
        await advanceTime(periodMs / 2);
        await stopAndWait({engine}, periodMs / 2);
      }

      expect(getMaxFlashCount(writes, homeLights)).toBeLessThanOrEqual(3);
    },
  );
});

test.each(['instant', 'fading', 'bridged', 'matter'])(
  'Stop with restoreOnExit off does not leave a pulse at its peak on a %s bulb',
  async kind => {
    const context = await startBeatSession({
      lights: createLights(2, BULB_KINDS[kind]),
      settings: {restoreOnExit: false},
    });
    const getBrightness = () => context.lights.getState('light-0').brightness;
    for (let count = 0; count < 400 && getBrightness() < 80; count += 1) {
      await advanceTime(10);
    }
    expect(getBrightness()).toBeGreaterThanOrEqual(80);

    await stopAndWait(context, 1000);

    expect(getBrightness()).toBeLessThan(50);
  },
);
