import {createLight} from '../../../../dev/lights.fake';
import {createBeatProgram} from '../../../../dev/testing/engine/programs';
import {
  createLights,
  recordWrites,
} from '../../../../dev/testing/engine/testEngine';
import {startTestPlayer} from '../../../../dev/testing/engine/testPlayer';
import {
  advanceTime,
  resetClockBeforeEach,
} from '../../../../dev/testing/engine/testSession';
import {listBrightnesses} from '../../../../dev/testing/engine/writeAnalysis';
import {BEAT_PATTERNS} from '../../../constants/modes';

resetClockBeforeEach();

const startPlayer = ({program, ...options} = {}) =>
  startTestPlayer({program: createBeatProgram(program), ...options});

const listTimes = records => records.map(record => record.timeMs);

describe.each(BEAT_PATTERNS)('pattern %s', pattern => {
  test.each([60, 128, 180])(
    'pulses a single light exactly on every beat at %i BPM',
    async tempoBpm => {
      const {playBeats, rises} = await startPlayer({
        program: {pattern},
        settings: {latencyMs: 200},
        visibleLatencyMs: 200,
        ackLatencyMs: 50,
      });

      const beatTimesMs = await playBeats(40, {tempoBpm});

      expect(listTimes(rises)).toEqual(beatTimesMs);
    },
  );

  test('pulses all of 12 lights on a bridge within 8 beats', async () => {
    const {playBeats, rises} = await startPlayer({
      program: {pattern},
      lights: createLights(12, {bridgeId: 'hue'}),
    });

    await playBeats(8, {tempoBpm: 128});

    expect(new Set(rises.map(rise => rise.lightId)).size).toBe(12);
  });
});

test('makes a pulse in a dark color a rise after a bright color', async () => {
  const {playBeats, rises} = await startPlayer({
    program: {pattern: 'chase', colors: ['#FFFFFF', '#000010']},
    settings: {sensitivity: 1},
  });

  await playBeats(8);

  expect(rises).toHaveLength(8);
});

test.each([
  [1, [100, 55]],
  [10, [100, 10]],
])(
  'pulses at sensitivity %i between %j',
  async (sensitivity, expectedBrightnesses) => {
    const {playBeats, writes} = await startPlayer({settings: {sensitivity}});

    await playBeats(1);

    expect(listBrightnesses(writes)).toEqual(expectedBrightnesses);
  },
);

test('scales a pulse to a low brightnessCap', async () => {
  const {playBeats, writes} = await startPlayer({brightnessCap: 20});

  await playBeats(1);

  expect(listBrightnesses(writes)).toEqual([20, 6]);
});

test('alternates brightness when only one command fits in a beat', async () => {
  const {playBeats, lights} = await startPlayer({
    lights: createLights(1, {maxCommandsPerSecond: 3}),
  });
  await playBeats(2);

  const writes = recordWrites(lights);
  const beatTimesMs = await playBeats(4);

  expect(listTimes(writes)).toEqual(beatTimesMs);
  expect(listBrightnesses(writes)).toEqual([100, 30, 100, 30]);
});

test('gives only slow color changes to a light that answers slower than a beat', async () => {
  const {playBeats, lights} = await startPlayer({ackLatencyMs: 900});
  await playBeats(16);

  const writes = recordWrites(lights);
  await playBeats(16);

  expect(listBrightnesses(writes)).toEqual([]);
  expect(writes.length).toBeGreaterThan(4);
});

test('spends no beat of a chase on a light that cannot dim', async () => {
  const lights = [
    createLight({id: 'bulb'}),
    createLight({id: 'plug', supportsBrightness: false}),
  ];
  const {playBeats, rises} = await startPlayer({
    program: {pattern: 'chase'},
    lights,
  });

  await playBeats(6);

  expect(rises).toHaveLength(6);
});

test('drifts at a low, steady brightness 2 s after the last beat', async () => {
  const {playBeats, lights} = await startPlayer({settings: {sensitivity: 10}});
  await playBeats(4);

  const writes = recordWrites(lights);
  await advanceTime(10000);

  expect(listBrightnesses(writes)).toEqual([30]);
  expect(writes.length).toBeGreaterThan(10);
});

test('replaces pulses with slow swells under reduceFlashing', async () => {
  const {playBeats, rises, writes} = await startPlayer({
    settings: {reduceFlashing: true},
  });

  await playBeats(16, {tempoBpm: 180});

  expect(rises).toEqual([]);
  expect(Math.max(...listBrightnesses(writes))).toBeGreaterThan(70);
});

describe('a saturated bridge', () => {
  const startBridge = options =>
    startPlayer({
      lights: createLights(12, {bridgeId: 'hue'}),
      ackLatencyMs: 50,
      ...options,
    });

  test('pulses two lights around one beat, then one light on the next', async () => {
    const {playBeats, rises} = await startBridge();
    await playBeats(2, {tempoBpm: 128});
    rises.length = 0;

    const [firstMs, secondMs] = await playBeats(2, {tempoBpm: 128});

    expect(listTimes(rises)).toEqual([firstMs - 50, firstMs + 50, secondMs]);
  });

  test.each([100, 120, 128, 150, 170, 180])(
    'has capacity left for color at %i BPM',
    async tempoBpm => {
      const {playBeats, writes} = await startBridge();

      await playBeats(32, {tempoBpm});

      expect(
        writes.length - listBrightnesses(writes).length,
      ).toBeGreaterThanOrEqual(15);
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
      controller.releaseLights('restore');
      await advanceTime(3000);

      expect(writes.map(write => write.attributes)).toEqual(
        Array(12).fill({brightness: 40, colorTemperatureMireds: 370}),
      );
      expect(lights.getState(writes.at(-1).lightId)).toMatchObject(
        writes.at(-1).attributes,
      );
    },
  );
});
