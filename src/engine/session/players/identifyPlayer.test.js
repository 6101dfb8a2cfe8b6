import {BULB_KINDS} from '../../../../dev/lights/behaviors';
import {createPresetProgram} from '../../../../dev/testing/engine/programs';
import {
  createLights,
  createTestEngine,
  recordRises,
  recordWrites,
} from '../../../../dev/testing/engine/testEngine';
import {
  advanceTime,
  getHeldResources,
  NO_RESOURCES,
  resetClockBeforeEach,
  startBeatSession,
} from '../../../../dev/testing/engine/testSession';

resetClockBeforeEach();

const OFF_STATE = {...createLights(1)[0].state, on: false};

async function blinkLight({engine}, lightId, durationMs = 8000) {
  engine.startPreview({type: 'identify', lightId});
  await advanceTime(durationMs);
}

describe.each([
  ['a light that is on', {}],
  ['a light that is off', {state: OFF_STATE}],
  ['a light that is not enabled', {enabled: false}],
  ['a light on a bridge', {bridgeId: 'hue'}],
  ['a light that takes one command a second', {maxCommandsPerSecond: 1}],
])('for %s', (_title, fields) => {
  const createContext = () =>
    createTestEngine({lights: createLights(2, fields)});

  test('blinks the light at least twice', async () => {
    const context = createContext();
    const rises = recordRises(context.lights, 50);

    await blinkLight(context, 'light-1');

    expect(rises.length).toBeGreaterThanOrEqual(2);
  });

  test('blinks no other light', async () => {
    const context = createContext();
    const rises = recordRises(context.lights, 50);

    await blinkLight(context, 'light-1');

    expect(rises.filter(rise => rise.lightId !== 'light-1')).toEqual([]);
  });

  test('restores the light without stopPreview', async () => {
    const context = createContext();

    await blinkLight(context, 'light-1');

    expect(context.getLightStates()).toEqual(context.originalStates);
    expect(getHeldResources(context)).toEqual(NO_RESOURCES);
  });
});

test('swells in steps of under 10% with reduceFlashing', async () => {
  const context = createTestEngine();
  context.engine.updateSettings({reduceFlashing: true});
  const rises = recordRises(context.lights);
  const writes = recordWrites(context.lights);

  await blinkLight(context, 'light-0');

  const levels = writes.map(write => write.attributes.brightness ?? 0);
  expect(Math.max(...levels)).toBeGreaterThan(80);
  expect(rises).toEqual([]);
});

test('restarts its duration for another light', async () => {
  const context = createTestEngine();
  await blinkLight(context, 'light-0', 3000);

  await blinkLight(context, 'light-1', 3000);

  expect(context.engine.getStatus().previewType).toBe('identify');
  expect(context.getLightStates()[0]).toEqual(context.originalStates[0]);
});

test('ends for a light that never connects', async () => {
  const context = createTestEngine({
    lights: createLights(1, {reachable: false}),
  });

  await blinkLight(context, 'light-0', 11000);

  expect(context.engine.getStatus().previewType).toBeNull();
});

describe('during a session on light-0', () => {
  async function startSession() {
    const context = createTestEngine();
    context.engine.startSession(
      createPresetProgram('campfire', {lightIds: ['light-0']}),
    );
    await advanceTime(1000);
    return context;
  }

  test('restores a light outside the session', async () => {
    const context = await startSession();

    await blinkLight(context, 'light-1');

    expect(context.getLightStates()[1]).toEqual(context.originalStates[1]);
    expect(context.engine.getStatus().state).toBe('running');
  });

  test('returns a detached light to off', async () => {
    const context = await startSession();
    context.lights.setState('light-0', OFF_STATE);
    await advanceTime(3000);
    const rises = recordRises(context.lights, 50);

    await blinkLight(context, 'light-0');

    expect(rises).not.toEqual([]);
    expect(context.lights.getState('light-0').on).toBe(false);
  });

  test('keeps the snapshot of a light in the session', async () => {
    const context = await startSession();
    await blinkLight(context, 'light-0');

    context.engine.stopSession();
    await advanceTime(2000);

    expect(context.getLightStates()).toEqual(context.originalStates);
  });
});

describe.each(['instant', 'bridged'])(
  'during Beat Sync on 12 %s lights',
  kind => {
    const startSession = () =>
      startBeatSession({lights: createLights(12, BULB_KINDS[kind])});

    test('keeps the other lights pulsing', async () => {
      const context = await startSession();
      await blinkLight(context, 'light-0', 1000);
      const rises = recordRises(context.lights);

      await advanceTime(2000);

      expect(rises.filter(rise => rise.lightId !== 'light-0')).not.toEqual([]);
    });

    test('blinks the light at least twice', async () => {
      const context = await startSession();
      const rises = recordRises(context.lights, 95);

      await blinkLight(context, 'light-0', 3600);

      expect(rises.length).toBeGreaterThanOrEqual(2);
    });

    test('blinks the light in white', async () => {
      const context = await startSession();

      await blinkLight(context, 'light-0', 2000);

      expect(context.lights.getState('light-0').saturation).toBe(0);
    });

    test('returns the light to the palette', async () => {
      const context = await startSession();

      await blinkLight(context, 'light-0', 15000);

      expect(context.lights.getState('light-0').saturation).toBeGreaterThan(0);
    });
  },
);
