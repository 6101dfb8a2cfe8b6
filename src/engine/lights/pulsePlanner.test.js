import {createBeatProgram} from '../../../dev/testing/engine/programs';
import {
  createLights,
  recordWrites,
} from '../../../dev/testing/engine/testEngine';
import {startTestPlayer} from '../../../dev/testing/engine/testPlayer';
import {
  advanceTime,
  delayTimersBeforeEach,
  resetClockBeforeEach,
} from '../../../dev/testing/engine/testSession';
import {
  getMaxOffsetMs,
  listBrightnesses,
  listTimesMs,
} from '../../../dev/testing/engine/writeAnalysis';
import {getSnapshotState} from './finalStates';

resetClockBeforeEach();

/** Starts Beat Sync on 12 lights that saturate one bridge. */
const startBridge = options =>
  startTestPlayer({
    program: createBeatProgram(),
    lights: createLights(12, {bridgeId: 'hue'}),
    ackLatencyMs: 50,
    ...options,
  });

const countColorWrites = writes =>
  writes.length - listBrightnesses(writes).length;

test('alternates between two pulsed lights a beat and one', async () => {
  const {playBeats, rises} = await startBridge();
  await playBeats(2, {tempoBpm: 128});
  rises.length = 0;

  const [firstMs, secondMs] = await playBeats(2, {tempoBpm: 128});

  expect(listTimesMs(rises)).toEqual([firstMs - 50, firstMs + 50, secondMs]);
});

test.each([100, 120, 128, 150, 170, 180])(
  'has capacity left for color at %i BPM',
  async tempoBpm => {
    const {playBeats, writes} = await startBridge();

    await playBeats(32, {tempoBpm});

    expect(countColorWrites(writes)).toBeGreaterThanOrEqual(15);
  },
);

test.each(['receipt', 'delivery'])(
  'builds no backlog in 10 minutes when acknowledging on %s',
  async bridgeAck => {
    const {playBeats, rises, controller, lights} = await startBridge({
      bridgeAck,
    });
    const beatTimesMs = await playBeats(1280, {tempoBpm: 128});
    expect(
      Math.abs(rises.at(-1).timeMs - beatTimesMs.at(-1)),
    ).toBeLessThanOrEqual(50);

    const writes = recordWrites(lights);
    controller.releaseLights(getSnapshotState);
    await advanceTime(3000);

    expect(writes.map(write => write.attributes)).toEqual(
      Array(12).fill({brightness: 40, colorTemperatureMireds: 370}),
    );
    expect(lights.getState(writes.at(-1).lightId)).toMatchObject(
      writes.at(-1).attributes,
    );
  },
);

test.each([90, 128, 150, 160, 174, 180])(
  'moves every light in each 8 beats at %i BPM',
  async tempoBpm => {
    const {playBeats, writes} = await startBridge();
    await playBeats(12, {tempoBpm});

    const lightCounts = [];
    for (let count = 0; count < 6; count += 1) {
      writes.length = 0;
      await playBeats(8, {tempoBpm});
      lightCounts.push(new Set(writes.map(write => write.lightId)).size);
    }

    expect(lightCounts).toEqual(Array(6).fill(12));
  },
);

describe.each([100, 118, 128, 146, 170])(
  'with late timers at %i BPM',
  tempoBpm => {
    delayTimersBeforeEach();

    test('has capacity left for color', async () => {
      const {playBeats, writes} = await startBridge();

      await playBeats(32, {tempoBpm});

      expect(countColorWrites(writes)).toBeGreaterThanOrEqual(15);
    });

    test('raises a light within 70 ms of every beat', async () => {
      const {playBeats, rises} = await startBridge();
      await playBeats(12, {tempoBpm});

      const beatTimesMs = await playBeats(32, {tempoBpm});

      expect(getMaxOffsetMs(rises, beatTimesMs)).toBeLessThanOrEqual(70);
    });
  },
);
