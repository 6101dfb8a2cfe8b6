import {BULB_KINDS} from '../../../../dev/lights.fake';
import {createPresetProgram} from '../../../../dev/testing/engine/programs';
import {
  simulateOutsideChange,
  GREEN,
  startOnBulbs,
  stopAndWait,
} from '../../../../dev/testing/engine/realBulbs';
import {createLights} from '../../../../dev/testing/engine/testEngine';
import {connectTestLights} from '../../../../dev/testing/engine/testPlayer';
import {
  advanceTime,
  getStoredLightIds,
  resetClockBeforeEach,
} from '../../../../dev/testing/engine/testSession';

resetClockBeforeEach();

const OFF = {on: false};
const BRIGHT_WHITE = {brightness: 100, colorTemperatureMireds: 250};

const getDetachedLights = ({engine}) => engine.getStatus().detachedLights;

describe('a light with an outside change', () => {
  test.each(Object.keys(BULB_KINDS))(
    'stays off after Stop on a %s bulb',
    async kind => {
      const context = await startOnBulbs({kind, lightCount: 2});
      await advanceTime(30000);

      await simulateOutsideChange(context, OFF);
      await stopAndWait(context);

      expect(context.getLightStates()).toMatchObject([
        OFF,
        context.originalStates[1],
      ]);
    },
  );

  test.each([
    ['movie-night', OFF, 'poweredOff'],
    ['movie-night', {brightness: 80}, 'changed'],
    ['campfire', GREEN, 'changed'],
    ['storm', BRIGHT_WHITE, 'changed'],
    ['aurora', {colorTemperatureMireds: 370}, 'changed'],
  ])('is detached from %s after %j', async (presetKey, attributes, reason) => {
    const context = await startOnBulbs({kind: 'bridged', presetKey});

    await simulateOutsideChange(context, attributes);

    expect(getDetachedLights(context)).toEqual([{lightId: 'light-0', reason}]);
    expect(context.lights.getState('light-0')).toMatchObject(attributes);
    expect(getStoredLightIds(context)).toEqual([]);
  });

  test('is detached by a poll if it sends no report', async () => {
    const context = await startOnBulbs({
      kind: 'nonReporting',
      presetKey: 'campfire',
    });

    await simulateOutsideChange(context, OFF, 15000);

    expect(getDetachedLights(context)).toHaveLength(1);
  });

  test.each([OFF, BRIGHT_WHITE])(
    'returns to %j if a write overwrote it before its late report',
    async attributes => {
      const context = await startOnBulbs({
        kind: 'cloud',
        presetKey: 'campfire',
      });

      await simulateOutsideChange(context, attributes, 10000);

      expect(context.lights.getState('light-0')).toMatchObject(attributes);
    },
  );

  describe('once detached', () => {
    async function startWithDetachedLight() {
      const context = await startOnBulbs({lightCount: 2});
      await simulateOutsideChange(context, BRIGHT_WHITE);
      return context;
    }

    test('stays detached when the session resumes', async () => {
      const {appLifecycle, lights} = await startWithDetachedLight();

      appLifecycle.setState('inactive');
      appLifecycle.setState('active');
      await advanceTime(3000);

      expect(lights.getState('light-0')).toMatchObject(BRIGHT_WHITE);
    });

    test('reconnects after rejoinLight', async () => {
      const context = await startWithDetachedLight();

      context.engine.rejoinLight('light-0');
      await advanceTime(3000);

      expect(getDetachedLights(context)).toEqual([]);
      expect(context.lights.getState('light-0').brightness).toBeLessThan(30);
    });

    test('is restored to its new state after rejoinLight', async () => {
      const context = await startWithDetachedLight();
      context.engine.rejoinLight('light-0');
      await advanceTime(3000);

      await stopAndWait(context);

      expect(context.lights.getState('light-0')).toMatchObject(BRIGHT_WHITE);
    });

    test.each([OFF, {brightness: 80}])(
      'keeps no effect color after %j and rejoinLight',
      async attributes => {
        const context = await startOnBulbs();
        await simulateOutsideChange(context, attributes);
        context.engine.rejoinLight('light-0');
        await advanceTime(3000);

        await stopAndWait(context);

        expect(context.getLightStates()).toEqual([
          {...context.originalStates[0], ...attributes},
        ]);
      },
    );

    test('shows a preview of that light', async () => {
      const {engine, lights} = await startWithDetachedLight();

      engine.startPreview({
        type: 'palette',
        colors: ['#00FF00'],
        lightId: 'light-0',
      });
      await advanceTime(1000);

      expect(lights.getState('light-0')).toMatchObject(GREEN);
    });

    test('connects in the next session', async () => {
      const context = await startWithDetachedLight();
      await stopAndWait(context);

      context.engine.startSession(createPresetProgram('movie-night'));
      await advanceTime(3000);

      expect(context.lights.getState('light-0').brightness).toBeLessThan(30);
    });
  });
});

test('a light that reports another color for 200 ms is still restored', async () => {
  const context = await startOnBulbs();
  const {hue, saturation} = context.lights.getState('light-0');
  await simulateOutsideChange(context, GREEN, 200);
  await simulateOutsideChange(context, {hue, saturation});

  await stopAndWait(context);

  expect(context.getLightStates()).toEqual(context.originalStates);
});

test('a light that reconnects in its power-on state is restored', async () => {
  const context = await startOnBulbs();
  context.lights.setReachable('light-0', false);
  await simulateOutsideChange(context, BRIGHT_WHITE);
  context.lights.setReachable('light-0', true);
  await advanceTime(3000);

  await stopAndWait(context);

  expect(context.getLightStates()).toEqual(context.originalStates);
});

describe('a light that reports its power-on state after it reconnects', () => {
  let context;

  beforeEach(async () => {
    context = await startOnBulbs();
    context.lights.setReachable('light-0', false);
    await advanceTime(3000);
    context.lights.setReachable('light-0', true);
    await simulateOutsideChange(context, BRIGHT_WHITE);
  });

  test('shows the effect again', () => {
    expect(
      context.lights.getState('light-0').colorTemperatureMireds,
    ).toBeNull();
  });

  test('is restored', async () => {
    await stopAndWait(context);

    expect(context.getLightStates()).toEqual(context.originalStates);
  });
});

test('an outside change more than 4 s after a reconnect detaches the light', async () => {
  const context = await startOnBulbs();
  context.lights.setReachable('light-0', false);
  await advanceTime(3000);
  context.lights.setReachable('light-0', true);
  await advanceTime(4500);

  await simulateOutsideChange(context, BRIGHT_WHITE);

  expect(getDetachedLights(context)).toEqual([
    {lightId: 'light-0', reason: 'changed'},
  ]);
});

test('a light that is off when it reconnects is detached', async () => {
  const context = await startOnBulbs();
  context.lights.setReachable('light-0', false);
  await simulateOutsideChange(context, OFF);

  context.lights.setReachable('light-0', true);
  await advanceTime(3000);

  expect(getDetachedLights(context)).toEqual([
    {lightId: 'light-0', reason: 'poweredOff'},
  ]);
});

test.each([true, false])(
  'a lost write is sent again to a light with on: %s',
  async on => {
    const {lights, enqueueForAll} = await connectTestLights({
      lights: createLights(1, {state: {on}}),
    });
    lights.loseNextWrites('light-0', 1);

    enqueueForAll({brightness: 70, ...GREEN});
    await advanceTime(15000);
    enqueueForAll({brightness: 70, ...GREEN});

    expect(lights.getState('light-0')).toMatchObject({
      on: true,
      brightness: 70,
      ...GREEN,
    });
  },
);

describe('polling', () => {
  test.each([
    ['matter', 20],
    ['cloud', 5],
  ])(
    'reads a %s light at most %i times in 10 minutes',
    async (kind, maxCount) => {
      const {lights} = await connectTestLights({
        lights: createLights(1, BULB_KINDS[kind]),
      });
      const read = jest.spyOn(lights, 'read');

      await advanceTime(600000);

      expect(read).toHaveBeenCalledTimes(maxCount);
    },
  );

  test('does not delay a write while a read is pending', async () => {
    const {lights, enqueueForAll} = await connectTestLights();
    const read = jest
      .spyOn(lights, 'read')
      .mockReturnValue(new Promise(() => {}));
    await advanceTime(5000);

    enqueueForAll({brightness: 70});

    expect(read).toHaveBeenCalledTimes(1);
    expect(lights.getState('light-0').brightness).toBe(70);
  });
});
