import {createPresetProgram} from '../../../../dev/testing/engine/programs';
import {
  createLights,
  createTestEngine,
  recordEvents,
  recordRises,
} from '../../../../dev/testing/engine/testEngine';
import {
  advanceTime,
  getHeldResources,
  NO_RESOURCES,
  resetClockBeforeEach,
  RESTORE_SETTLE_MS,
  startTestSession,
} from '../../../../dev/testing/engine/testSession';

resetClockBeforeEach();

const PALETTE = {type: 'palette', colors: ['#00FF00', '#000080']};
const BRIGHTNESS_CAP = {
  type: 'testColor',
  color: {brightness: 100},
  lightId: 'light-1',
  calibration: {brightnessCap: 85},
};
const LATENCY_TEST = {type: 'latencyTest'};
const IDENTIFY = {type: 'identify', lightId: 'light-1'};
const SCENE = {type: 'scene', program: createPresetProgram('aurora')};

async function startTestPreview(preview, options) {
  const context = createTestEngine(options);
  context.engine.updateSettings({restoreOnExit: false});
  context.engine.startPreview(preview);
  await advanceTime(500);
  return context;
}

describe.each([PALETTE, BRIGHTNESS_CAP, LATENCY_TEST, IDENTIFY, SCENE])(
  'a $type preview',
  preview => {
    test('does not change the session state', async () => {
      const {engine} = await startTestPreview(preview);

      expect(engine.getStatus()).toMatchObject({
        state: 'idle',
        previewType: preview.type,
      });
    });

    test('restores the lights even with restoreOnExit off', async () => {
      const context = await startTestPreview(preview);
      expect(context.getLightStates()).not.toEqual(context.originalStates);

      await context.engine.stopPreview();

      expect(context.getLightStates()).toEqual(context.originalStates);
    });

    test('holds no resource after stopPreview', async () => {
      const context = await startTestPreview(preview);

      await context.engine.stopPreview();
      await advanceTime(RESTORE_SETTLE_MS);

      expect(getHeldResources(context)).toEqual(NO_RESOURCES);
    });
  },
);

test('spreads a palette across the lights, with dark colors dim', async () => {
  const {getLightStates} = await startTestPreview(PALETTE);

  expect(getLightStates()).toMatchObject([
    {hue: 120, brightness: 100},
    {hue: 240, brightness: 50},
  ]);
});

test('shows a cap above the saved one, on that light only', async () => {
  const {getLightStates} = await startTestPreview(BRIGHTNESS_CAP, {
    brightnessCap: 20,
  });

  expect(getLightStates()).toMatchObject([{brightness: 40}, {brightness: 85}]);
});

test.each([
  ['one light', createLights(1)],
  ['12 lights on a bridge', createLights(12, {bridgeId: 'hue'})],
])(
  'emits testPulse at the moment of each write to %s',
  async (name, lights) => {
    const context = await startTestPreview(LATENCY_TEST, {lights});
    const pulses = recordEvents(context.engine, 'testPulse');
    const rises = recordRises(context.lights);

    await advanceTime(8000);

    expect(pulses).toHaveLength(5);
    expect(rises.map(rise => ({sentAt: rise.timeMs, periodMs: 1500}))).toEqual(
      pulses,
    );
  },
);

test('ends a preview when the app leaves the foreground', async () => {
  const context = await startTestPreview(PALETTE);

  context.appLifecycle.setState('inactive');
  context.appLifecycle.setState('active');
  await advanceTime(500);

  expect(context.engine.getStatus().previewType).toBeNull();
  expect(context.getLightStates()).toEqual(context.originalStates);
});

test('passes its snapshots to a session that starts during it', async () => {
  const context = await startTestPreview(PALETTE);
  context.engine.startSession(SCENE.program);
  await advanceTime(500);

  await context.engine.stopSession({forceRestore: true});

  expect(context.getLightStates()).toEqual(context.originalStates);
});

test('overrides a running session until it stops', async () => {
  const {engine, lights} = await startTestSession();
  engine.startPreview(PALETTE);
  await advanceTime(500);
  expect(lights.getState('light-0').hue).toBe(120);

  await engine.stopPreview();
  await advanceTime(500);

  expect(lights.getState('light-0').hue).toBeLessThan(45);
  expect(engine.getStatus().state).toBe('running');
});

test('slows the latency test for a light that takes one command a second', async () => {
  const {lights} = await startTestPreview(LATENCY_TEST, {
    lights: createLights(1, {maxCommandsPerSecond: 1}),
  });
  const rises = recordRises(lights);

  await advanceTime(10000);

  expect(rises).toHaveLength(4);
});

test('keeps hasLightControl set until the restore of a preview has finished', async () => {
  const {engine} = await startTestPreview(PALETTE, {ackLatencyMs: 200});

  engine.stopPreview();
  await advanceTime(100);
  expect(engine.getStatus().hasLightControl).toBe(true);
  await advanceTime(1000);

  expect(engine.getStatus().hasLightControl).toBe(false);
});
