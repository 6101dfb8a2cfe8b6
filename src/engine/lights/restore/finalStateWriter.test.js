import {createFakeAppLifecycle} from '../../../../dev/applifecycle.fake';
import {BULB_KINDS} from '../../../../dev/lights.fake';
import {createPresetProgram} from '../../../../dev/testing/engine/programs';
import {
  changeElsewhere,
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
import {
  getMaxFlashCount,
  listIntervalsMs,
} from '../../../../dev/testing/engine/writeAnalysis';

resetClockBeforeEach();

const TEN_DELAYS_MS = Array.from({length: 10}, (_, index) => index * 137);

const expectRestored = context =>
  expect(context.getLightStates()).toEqual(context.originalStates);

describe.each(['midFadeReporting', 'slowFading', 'cached'])(
  'a %s bulb',
  kind => {
    test('does not count as failed', async () => {
      const context = await startOnBulbs({kind, lightCount: 3});
      const failures = recordEvents(context.engine, 'restoreFailure');

      await stopAndWait(context);

      expect(failures).toEqual([]);
      expect(getStoredLightIds(context)).toEqual([]);
    });
  },
);

test.each([
  ['midFadeReporting', 400],
  ['slowFading', 1500],
])(
  'no write interrupts the restoring fade of a %s bulb',
  async (kind, fadeMs) => {
    const context = await startOnBulbs({kind, presetKey: 'campfire'});
    const writes = recordWrites(context.lights);

    await stopAndWait(context);

    expect(Math.min(...listIntervalsMs(writes))).toBeGreaterThan(fadeMs);
  },
);

test.each(TEN_DELAYS_MS)(
  'restores bulbs with a color lockout when stopped after %i ms',
  async delayMs => {
    const context = await startOnBulbs({
      kind: 'colorLockout',
      presetKey: 'campfire',
      lightCount: 3,
    });
    await advanceTime(delayMs);

    await stopAndWait(context, 3000);

    expectRestored(context);
  },
);

test.each(Object.keys(BULB_KINDS))(
  'a %s bulb that was off next comes on in its own state',
  async kind => {
    const context = await startOnBulbs({
      kind,
      presetKey: 'storm',
      state: {on: false},
    });

    await stopAndWait(context);

    expect(context.lights.getState('light-0')).toMatchObject({
      on: false,
      brightness: 40,
      colorTemperatureMireds: 370,
    });
  },
);

test('five fading lights on a bridge look restored within 3 s', async () => {
  const context = await startOnBulbs({
    kind: 'bridged',
    presetKey: 'campfire',
    lightCount: 5,
  });

  await stopAndWait(context, 3000);

  expect(
    context.lights.getLights().map(({id}) => context.lights.sampleState(id)),
  ).toEqual(context.originalStates);
});

test('a lost write to a fading bulb is sent again', async () => {
  const context = await startOnBulbs({kind: 'fading'});
  context.lights.loseNextWrites('light-0', 1);

  await stopAndWait(context, 3000);

  expectRestored(context);
});

test('a write that is applied but times out is no failure', async () => {
  const context = await startOnBulbs();
  const {write} = context.lights;
  jest
    .spyOn(context.lights, 'write')
    .mockImplementation(async (id, attributes) => {
      await write(id, attributes);
      throw Object.assign(new Error('No acknowledgement'), {code: 'timeout'});
    });

  await stopAndWait(context);

  expect(getStoredLightIds(context)).toEqual([]);
});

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

  test('is not reported if it is brief', async () => {
    const context = await stopWithError('busy', 300);

    context.lights.setErrorCode('light-0', null);
    await advanceTime(20000);

    expect(context.failures).toEqual([]);
  });

  test('is reported once if it lasts', async () => {
    const {engine, failures} = await stopWithError('timeout', 120000);

    expect(failures).toHaveLength(1);
    expect(engine.getStatus().unrestoredLightIds).toEqual(['light-0']);
  });

  test('is abandoned once someone changes the light', async () => {
    const context = await stopWithError('timeout', 30000);

    await changeElsewhere(context, GREEN);
    context.lights.setErrorCode('light-0', null);
    await advanceTime(30000);

    expect(context.lights.getState('light-0')).toMatchObject(GREEN);
  });

  test('is abandoned on Dismiss', async () => {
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

  test('finishes as soon as the app returns', async () => {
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

test('a session that starts during restoreStoredSnapshots is no failure', async () => {
  const {engine} = relaunchEngine(
    await startOnBulbs({kind: 'bridged', lightCount: 5}),
  );
  const result = engine.restoreStoredSnapshots();
  await advanceTime(150);

  engine.startSession(createPresetProgram('storm'));
  await advanceTime(5000);

  expect(await result).toEqual({failedLightIds: []});
});

describe.each([
  ['Storm', engine => engine.startSession(createPresetProgram('storm'))],
  [
    'a preview',
    engine => engine.startPreview({type: 'palette', colors: ['#FF0000']}),
  ],
])('starting and stopping %s', (name, start) => {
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
