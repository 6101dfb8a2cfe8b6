import {createLight} from '../../../../dev/lights.fake';
import {createLights} from '../../../../dev/testing/engine/testEngine';
import {connectTestLights} from '../../../../dev/testing/engine/testPlayer';
import {
  advanceTime,
  resetClockBeforeEach,
} from '../../../../dev/testing/engine/testSession';
import {
  getMaxCountPerSecond,
  getMaxFlashCount,
  listBrightnesses,
  listIntervalsMs,
  selectLight,
  splitAttributeWrites,
} from '../../../../dev/testing/engine/writeAnalysis';

resetClockBeforeEach();

const BLUE = {brightness: 80, hue: 240, saturation: 100};

const listAttributes = ({writes}) => writes.map(write => write.attributes);

/** Enqueues a slowly rising brightness `stepCount` times, `stepMs` apart. */
async function enqueueRamp(context, stepCount, stepMs) {
  for (let step = 0; step < stepCount; step += 1) {
    context.enqueueForAll({brightness: 41 + step});
    await advanceTime(stepMs);
  }
}

describe('attributes', () => {
  test.each([
    ['limits brightness to brightnessCap', 90, 30],
    ['never writes brightness 0', 0, 1],
    ['rounds brightness', 12.6, 13],
  ])('%s', async (title, brightness, expectedBrightness) => {
    const context = await connectTestLights({brightnessCap: 30});

    context.enqueueForAll({brightness});

    expect(listAttributes(context)).toEqual([{brightness: expectedBrightness}]);
  });

  test.each([
    ['only changed attributes', {brightness: 60}, {brightness: 60}],
    ['the saturation with a hue', {hue: 200}, {hue: 200, saturation: 100}],
    ['the hue with a saturation', {saturation: 50}, {hue: 240, saturation: 50}],
  ])('sends %s', async (title, changes, expectedAttributes) => {
    const context = await connectTestLights();
    context.enqueueForAll(BLUE);
    await advanceTime(100);

    context.enqueueForAll({...BLUE, ...changes});

    expect(listAttributes(context)).toEqual([BLUE, expectedAttributes]);
  });

  test.each([
    ['white-only', {supportsColor: false}, {brightness: 80}],
    ['switched-off', {state: {on: false}}, {on: true, ...BLUE}],
    [
      'on/off-only',
      {supportsBrightness: false, state: {on: false}},
      {on: true},
    ],
  ])(
    'adapts a command to a %s light',
    async (name, overrides, expectedAttributes) => {
      const context = await connectTestLights({
        lights: createLights(1, overrides),
      });

      context.enqueueForAll(BLUE);
      await advanceTime(1000);

      expect(listAttributes(context)).toEqual([expectedAttributes]);
    },
  );
});

describe('one light', () => {
  test.each([
    [50, 10],
    [4, 4],
  ])(
    'limits maxCommandsPerSecond %i to %i writes a second',
    async (maxCommandsPerSecond, expectedCount) => {
      const context = await connectTestLights({
        lights: createLights(1, {maxCommandsPerSecond}),
      });

      await enqueueRamp(context, 50, 30);

      expect(getMaxCountPerSecond(context.writes)).toBe(expectedCount);
    },
  );

  test('limits commands that alternate at 5 Hz to 3 flashes a second', async () => {
    const lights = createLights(1);
    const context = await connectTestLights({lights});

    for (let step = 0; step < 30; step += 1) {
      context.enqueueForAll({brightness: step % 2 === 0 ? 90 : 10});
      await advanceTime(100);
    }

    expect(getMaxFlashCount(context.writes, lights)).toBe(3);
  });

  test('sends only the newest command after a write in flight', async () => {
    const context = await connectTestLights({ackLatencyMs: 450});

    await enqueueRamp(context, 5, 100);

    expect(listBrightnesses(context.writes)).toEqual([41, 45]);
  });

  test.each([
    ['sends', 200, [10, 90]],
    ['drops', 300, [10]],
  ])(
    '%s a beat command that is %i ms late',
    async (verb, ackLatencyMs, expectedBrightnesses) => {
      const context = await connectTestLights({ackLatencyMs});
      context.enqueueForAll({brightness: 10});

      context.enqueueForAll({type: 'pulseStart', brightness: 90});
      await advanceTime(1000);

      expect(listBrightnesses(context.writes)).toEqual(expectedBrightnesses);
    },
  );

  test.each(['busy', 'quota_exceeded'])(
    'backs off exponentially on %s',
    async errorCode => {
      const context = await connectTestLights();
      const write = jest.spyOn(context.lights, 'write');
      context.lights.setErrorCode('light-0', errorCode);

      await enqueueRamp(context, 40, 100);

      // At 0, 250, 750, 1750 and 3750 ms.
      expect(write).toHaveBeenCalledTimes(5);
      expect(context.getUnresponsiveLightIds()).toEqual([]);
    },
  );

  test('sends a failed write again', async () => {
    const context = await connectTestLights();
    context.lights.setErrorCode('light-0', 'unreachable');
    context.enqueueForAll(BLUE);

    context.lights.setErrorCode('light-0', null);
    await advanceTime(100);

    expect(context.lights.getState('light-0')).toMatchObject(BLUE);
  });
});

describe('12 lights on one bridge', () => {
  const connectBridge = () =>
    connectTestLights({
      lights: createLights(12, {bridgeId: 'hue'}),
      ackLatencyMs: 50,
    });

  test('sends 10 attribute writes a second in total', async () => {
    const context = await connectBridge();

    context.enqueueForAll(BLUE);
    await advanceTime(4000);

    expect(getMaxCountPerSecond(splitAttributeWrites(context.writes))).toBe(10);
  });

  test('writes each light every 1.2 s when all change every 100 ms', async () => {
    const context = await connectBridge();

    await enqueueRamp(context, 60, 100);

    for (const {id} of context.enabledLights) {
      expect(
        listIntervalsMs(selectLight(context.writes, id)).slice(0, 4),
      ).toEqual([1200, 1200, 1200, 1200]);
    }
  });

  test('serves a small change within 2 s among constant large ones', async () => {
    const context = await connectBridge();

    for (let step = 0; step < 20; step += 1) {
      const largeChange = {
        brightness: 5,
        hue: (step * 130) % 360,
        saturation: 20,
      };
      context.enqueueCommands(index =>
        index === 0 ? {brightness: 41} : largeChange,
      );
      await advanceTime(100);
    }

    expect(context.lights.getState('light-0').brightness).toBe(41);
  });

  test('sends an event at its reserved time, ahead of the backlog', async () => {
    const context = await connectBridge();
    context.enqueueForAll({...BLUE, brightness: 10});
    context.controller.scheduler.setReservation({
      timeMs: performance.now() + 430,
    });
    await advanceTime(430);

    context.controller.scheduler.enqueueCommands([
      {lightId: 'light-11', type: 'event', brightness: 100},
    ]);

    expect(context.lights.getState('light-11').brightness).toBe(100);
  });
});

test('gives each bridge its own capacity', async () => {
  const lights = ['first', 'second'].map(id => createLight({id, bridgeId: id}));
  const context = await connectTestLights({lights});

  context.enqueueForAll({brightness: 45});

  expect(context.writes).toHaveLength(2);
});
