import {BULB_KINDS} from '../../../../dev/lights.fake';
import {
  startOnBulbs,
  stopAndWait,
} from '../../../../dev/testing/engine/realBulbs';
import {
  recordEvents,
  recordWrites,
} from '../../../../dev/testing/engine/testEngine';
import {
  advanceTime,
  getStoredLightIds,
  resetClockBeforeEach,
} from '../../../../dev/testing/engine/testSession';
import {listIntervalsMs} from '../../../../dev/testing/engine/writeAnalysis';

resetClockBeforeEach();

const STOP_DELAYS_MS = Array.from({length: 10}, (_, index) => index * 137);

const expectRestored = context =>
  expect(context.getLightStates()).toEqual(context.originalStates);

describe.each(['midFadeReporting', 'slowFading', 'cached'])(
  'a %s bulb',
  kind => {
    test('causes no restore failure', async () => {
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

test.each(STOP_DELAYS_MS)(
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
  'a %s bulb that was off is powered off with its original attributes',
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

test('five fading lights on a bridge finish their restoring fades within 3 s', async () => {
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

test('a write that is applied but times out counts as restored', async () => {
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
