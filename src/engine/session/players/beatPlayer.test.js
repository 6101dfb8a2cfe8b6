import {createLight} from '../../../../dev/lights.fake';
import {createBeatProgram} from '../../../../dev/testing/engine/programs';
import {
  createLights,
  recordWrites,
} from '../../../../dev/testing/engine/testEngine';
import {startTestPlayer} from '../../../../dev/testing/engine/testPlayer';
import {
  advanceTime,
  delayTimersBeforeEach,
  resetClockBeforeEach,
} from '../../../../dev/testing/engine/testSession';
import {
  listBrightnesses,
  listTimesMs,
} from '../../../../dev/testing/engine/writeAnalysis';
import {BEAT_PATTERNS} from '../../../constants/modes';

resetClockBeforeEach();

const startPlayer = ({program, ...options} = {}) =>
  startTestPlayer({program: createBeatProgram(program), ...options});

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

      expect(listTimesMs(rises)).toEqual(beatTimesMs);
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

  expect(listTimesMs(writes)).toEqual(beatTimesMs);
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

test('swells a white-only light that is too slow to pulse', async () => {
  const {playBeats, rises} = await startPlayer({
    lights: createLights(1, {supportsColor: false, maxCommandsPerSecond: 1}),
  });

  await playBeats(32);

  expect(rises.length).toBeGreaterThanOrEqual(4);
});

test('pulses a white-only light again after one slow response', async () => {
  const {playBeats, lights, rises} = await startPlayer({
    lights: createLights(1, {supportsColor: false}),
  });
  const respondSlowly = () => new Promise(resolve => setTimeout(resolve, 3500));
  jest.spyOn(lights, 'write').mockImplementationOnce(respondSlowly);
  await playBeats(16);

  const beatTimesMs = await playBeats(4);

  expect(listTimesMs(rises.slice(-4))).toEqual(beatTimesMs);
});

describe('with late timers', () => {
  delayTimersBeforeEach();

  test('keeps a light of 4 commands a second on the beat at 120 BPM', async () => {
    const {playBeats, rises} = await startPlayer({
      lights: createLights(1, {maxCommandsPerSecond: 4}),
    });
    await playBeats(2);
    rises.length = 0;

    const beatTimesMs = await playBeats(32);

    expect(rises).toHaveLength(16);
    expect(beatTimesMs).toEqual(expect.arrayContaining(listTimesMs(rises)));
  });
});
