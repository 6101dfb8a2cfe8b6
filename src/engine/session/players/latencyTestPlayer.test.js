import {createLight} from '../../../../dev/lights.fake';
import {recordChanges} from '../../../../dev/testing/engine/onBeatChange';
import {
  createLights,
  createTestEngine,
  recordEvents,
  recordRises,
} from '../../../../dev/testing/engine/testEngine';
import {
  advanceTime,
  resetClockBeforeEach,
} from '../../../../dev/testing/engine/testSession';
import {listTimesMs} from '../../../../dev/testing/engine/writeAnalysis';

resetClockBeforeEach();

async function startLatencyTest({settings, lightId, ...options}) {
  const context = createTestEngine(options);
  context.engine.updateSettings(settings);
  context.engine.startPreview({type: 'latencyTest', lightId});
  await advanceTime(1400);
  return context;
}

async function recordFirstPulse(lights) {
  const changes = recordChanges(lights);
  await advanceTime(3000);
  return changes.slice(0, 2).map(change => change.brightnessDelta);
}

test.each([400, 1000])(
  'holds a pulse until a fade of %i ms ends',
  async fadeMs => {
    const {lights} = await startLatencyTest({
      lights: createLights(1, {fadeMs}),
    });

    expect(await recordFirstPulse(lights)).toEqual([85, -85]);
  },
);

test.each([
  [100, [9, -9]],
  [10, [8, -8]],
])(
  'under reduceFlashing with a cap of %i, changes by %j',
  async (brightnessCap, expectedDeltas) => {
    const {lights} = await startLatencyTest({
      lights: createLights(1),
      settings: {reduceFlashing: true},
      brightnessCap,
    });

    expect(await recordFirstPulse(lights)).toEqual(expectedDeltas);
  },
);

test('pulses only the light of lightId, even if it is not first on its bridge', async () => {
  const {lights} = await startLatencyTest({
    lights: createLights(3, {bridgeId: 'hue'}),
    lightId: 'light-2',
  });
  const rises = recordRises(lights);

  await advanceTime(3000);

  expect(rises.map(rise => rise.lightId)).toEqual(['light-2', 'light-2']);
});

test('writes a light earlier by its extraDelayMs', async () => {
  const {engine, lights} = await startLatencyTest({
    lights: [
      createLight({id: 'fast'}),
      createLight({
        id: 'slow',
        extraDelayMs: 200,
        behavior: {visibleLatencyMs: 200},
      }),
    ],
  });
  const pulses = recordEvents(engine, 'testPulse');
  const rises = recordRises(lights);

  await advanceTime(1000);

  expect(listTimesMs(rises)).toEqual([pulses[0].sentAt, pulses[0].sentAt]);
});
