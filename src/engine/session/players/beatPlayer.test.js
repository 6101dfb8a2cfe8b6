import {createLight} from '../../../../dev/lights.fake';
import {recordChanges} from '../../../../dev/testing/engine/onBeatChange';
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

describe.each(BEAT_PATTERNS.filter(pattern => pattern !== 'colorOnly'))(
  'pattern %s',
  pattern => {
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

    test.each([2, 3, 5, 12])(
      'steps one of %i fading lights on every beat',
      async lightCount => {
        const {playBeats, writes} = await startPlayer({
          program: {pattern},
          lights: createLights(lightCount, {fadeMs: 400}),
        });

        const beatTimesMs = await playBeats(40, {tempoBpm: 174});

        expect([...new Set(listTimesMs(writes))]).toEqual(beatTimesMs);
      },
    );
  },
);

test('raises the brightness for a dark color that follows a bright one', async () => {
  const {playBeats, rises} = await startPlayer({
    program: {pattern: 'chase', colors: ['#FFFFFF', '#000010']},
    settings: {sensitivity: 1},
  });

  await playBeats(8);

  expect(rises).toHaveLength(8);
});

test.each([
  [1, [100, 45]],
  [10, [100, 6]],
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

  expect(listBrightnesses(writes)).toEqual([20, 3]);
});

test.each([
  ['has time for only one command', {maxCommandsPerSecond: 3}],
  ['fades', {fadeMs: 400}],
])(
  'gives one full step a beat to a light that %s',
  async (title, overrides) => {
    const {playBeats, lights} = await startPlayer({
      lights: createLights(1, overrides),
    });
    await playBeats(2);

    const writes = recordWrites(lights);
    const beatTimesMs = await playBeats(4);

    expect(listTimesMs(writes)).toEqual(beatTimesMs);
    expect(listBrightnesses(writes)).toEqual([100, 15, 100, 15]);
  },
);

test.each([
  ['one command a second', 110, 2, {maxCommandsPerSecond: 1}],
  ['one command a second', 128, 4, {maxCommandsPerSecond: 1}],
  ['a 900 ms response', 120, 2, {behavior: {ackLatencyMs: 900}}],
])(
  'steps a light with %s at %i BPM every %i beats',
  async (title, tempoBpm, stride, overrides) => {
    const {playBeats, lights} = await startPlayer({
      lights: createLights(1, overrides),
    });
    await playBeats(32, {tempoBpm});

    const writes = recordWrites(lights);
    const beatTimesMs = await playBeats(4 * stride, {tempoBpm});

    expect(listTimesMs(writes)).toEqual(
      beatTimesMs.filter((_, index) => index % stride === 0),
    );
    expect(listBrightnesses(writes)).toEqual([100, 15, 100, 15]);
  },
);

test('changes only the color on each beat in Colour only', async () => {
  const {playBeats, writes} = await startPlayer({
    program: {pattern: 'colorOnly'},
  });

  const beatTimesMs = await playBeats(8);

  expect(listTimesMs(writes)).toEqual(beatTimesMs);
  expect(listBrightnesses(writes)).toEqual([]);
});

test('omits a light without supportsBrightness from a chase', async () => {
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
  const {playBeats, lights} = await startPlayer();
  await playBeats(4);

  const writes = recordWrites(lights);
  await advanceTime(10000);

  expect(listBrightnesses(writes)).toEqual([20]);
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

test.each([
  ['12 bridged lights', createLights(12, {bridgeId: 'hue'})],
  ['a slow light', createLights(1, {maxCommandsPerSecond: 1})],
])('steps %s by at most 9 under reduceFlashing', async (title, lights) => {
  const context = await startPlayer({lights, settings: {reduceFlashing: true}});
  const changes = recordChanges(context.lights);

  await context.playBeats(32, {tempoBpm: 180});

  expect(
    Math.max(...changes.map(change => Math.abs(change.brightnessDelta))),
  ).toBe(9);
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
