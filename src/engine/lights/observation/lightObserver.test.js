import {BULB_KINDS} from '../../../../dev/lights.fake';
import {createPresetProgram} from '../../../../dev/testing/engine/programs';
import {
  changeElsewhere,
  GREEN,
  startOnBulbs,
  stopAndWait,
} from '../../../../dev/testing/engine/realBulbs';
import {
  createLights,
  createTestEngine,
} from '../../../../dev/testing/engine/testEngine';
import {connectTestLights} from '../../../../dev/testing/engine/testPlayer';
import {
  advanceTime,
  getStoredLightIds,
  resetClockBeforeEach,
} from '../../../../dev/testing/engine/testSession';

resetClockBeforeEach();

const OFF = {on: false};
const READING_LIGHT = {brightness: 100, colorTemperatureMireds: 250};

const getDetachedLights = ({engine}) => engine.getStatus().detachedLights;

describe('a light that is changed elsewhere', () => {
  test.each(Object.keys(BULB_KINDS))(
    'stays off after Stop on a %s bulb',
    async kind => {
      const context = await startOnBulbs({kind, lightCount: 2});
      await advanceTime(30000);

      await changeElsewhere(context, OFF);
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
    ['storm', READING_LIGHT, 'changed'],
    ['aurora', {colorTemperatureMireds: 370}, 'changed'],
  ])('leaves %s after %j', async (presetKey, command, reason) => {
    const context = await startOnBulbs({kind: 'bridged', presetKey});

    await changeElsewhere(context, command);

    expect(getDetachedLights(context)).toEqual([{lightId: 'light-0', reason}]);
    expect(context.lights.getState('light-0')).toMatchObject(command);
    expect(getStoredLightIds(context)).toEqual([]);
  });

  test('is found by a read if it sends no report', async () => {
    const context = await startOnBulbs({
      kind: 'nonReporting',
      presetKey: 'campfire',
    });

    await changeElsewhere(context, OFF, 15000);

    expect(getDetachedLights(context)).toHaveLength(1);
  });

  test.each([OFF, READING_LIGHT])(
    'returns to %j if a write undid that before its late report',
    async command => {
      const context = await startOnBulbs({
        kind: 'cloud',
        presetKey: 'campfire',
      });

      await changeElsewhere(context, command, 10000);

      expect(context.lights.getState('light-0')).toMatchObject(command);
    },
  );

  describe('and has left the session', () => {
    async function startWithDetachedLight() {
      const context = await startOnBulbs({lightCount: 2});
      await changeElsewhere(context, READING_LIGHT);
      return context;
    }

    test('stays out when the session resumes', async () => {
      const {appLifecycle, lights} = await startWithDetachedLight();

      appLifecycle.setState('inactive');
      appLifecycle.setState('active');
      await advanceTime(3000);

      expect(lights.getState('light-0')).toMatchObject(READING_LIGHT);
    });

    test('plays again after rejoinLight', async () => {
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

      expect(context.lights.getState('light-0')).toMatchObject(READING_LIGHT);
    });

    test.each([OFF, {brightness: 80}])(
      'keeps no effect color after %j and rejoinLight',
      async command => {
        const context = await startOnBulbs();
        await changeElsewhere(context, command);
        context.engine.rejoinLight('light-0');
        await advanceTime(3000);

        await stopAndWait(context);

        expect(context.getLightStates()).toEqual([
          {...context.originalStates[0], ...command},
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

    test('plays in the next session', async () => {
      const context = await startWithDetachedLight();
      await stopAndWait(context);

      context.engine.startSession(createPresetProgram('movie-night'));
      await advanceTime(3000);

      expect(context.lights.getState('light-0').brightness).toBeLessThan(30);
    });
  });
});

test('a light that passes through a stray color stays in the session', async () => {
  const context = await startOnBulbs();
  const {hue, saturation} = context.lights.getState('light-0');
  await changeElsewhere(context, GREEN, 200);
  await changeElsewhere(context, {hue, saturation});

  await stopAndWait(context);

  expect(context.getLightStates()).toEqual(context.originalStates);
});

test('a light that returns from a power cut in its default state is restored', async () => {
  const context = await startOnBulbs();
  context.lights.setReachable('light-0', false);
  await changeElsewhere(context, READING_LIGHT);
  context.lights.setReachable('light-0', true);
  await advanceTime(3000);

  await stopAndWait(context);

  expect(context.getLightStates()).toEqual(context.originalStates);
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

describe('the slow read', () => {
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

  test('does not delay a write while it hangs', async () => {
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

describe('status', () => {
  test.each(['busy', 'quota_exceeded', 'access_denied', 'timeout'])(
    'has areWritesRefused while every call fails with %s',
    async errorCode => {
      const {engine, lights} = await startOnBulbs({
        kind: 'bridged',
        presetKey: 'campfire',
        lightCount: 2,
      });

      lights.getLights().forEach(({id}) => lights.setErrorCode(id, errorCode));
      await advanceTime(7000);
      expect(engine.getStatus().areWritesRefused).toBe(true);

      lights.getLights().forEach(({id}) => lights.setErrorCode(id, null));
      await advanceTime(12000);
      expect(engine.getStatus().areWritesRefused).toBe(false);
    },
  );

  test('has no areWritesRefused while one light plays', async () => {
    const {engine, lights} = await startOnBulbs({
      presetKey: 'campfire',
      lightCount: 2,
    });

    lights.setErrorCode('light-0', 'busy');
    await advanceTime(10000);

    expect(engine.getStatus().areWritesRefused).toBe(false);
  });

  test('keeps a timed-out light listed after a preview', async () => {
    const {engine, lights} = createTestEngine();
    lights.setErrorCode('light-0', 'timeout');
    engine.startPreview({type: 'palette', colors: ['#00FF00']});
    await advanceTime(10000);

    await stopAndWait({engine});

    expect(engine.getStatus().timedOutLightIds).toEqual(['light-0']);
  });
});
