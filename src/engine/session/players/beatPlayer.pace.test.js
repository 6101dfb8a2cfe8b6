import {createBeatProgram} from '../../../../dev/testing/engine/programs';
import {createLights} from '../../../../dev/testing/engine/testEngine';
import {startTestPlayer} from '../../../../dev/testing/engine/testPlayer';
import {
  delayTimersBeforeEach,
  resetClockBeforeEach,
} from '../../../../dev/testing/engine/testSession';
import {
  getMaxFlashCount,
  getMaxOffsetMs,
  listBrightnesses,
  listTimesMs,
} from '../../../../dev/testing/engine/writeAnalysis';

resetClockBeforeEach();

const startPlayer = ({program, ...options}) =>
  startTestPlayer({program: createBeatProgram(program), ...options});

test.each([
  ['half', 120, 8],
  ['normal', 120, 16],
  ['double', 80, 32],
])(
  'at %s pace and %i BPM, pulses %i times in 16 beats',
  async (pace, tempoBpm, expectedCount) => {
    const {playBeats, rises} = await startPlayer({program: {pace}});

    await playBeats(16, {tempoBpm});

    expect(rises).toHaveLength(expectedCount);
  },
);

test('raises lights twice a beat where Double is too fast for pulses', async () => {
  const {playBeats, rises} = await startPlayer({
    program: {pace: 'double'},
    lights: createLights(5),
  });

  const beatTimesMs = await playBeats(16);

  expect([...new Set(listTimesMs(rises))]).toEqual(
    beatTimesMs.flatMap(timeMs => [timeMs, timeMs + 250]),
  );
});

test.each([
  ['normal', 8],
  ['half', 4],
])(
  'at %s pace, steps a light of one command a second %i times in 32 beats',
  async (pace, expectedCount) => {
    const {playBeats, writes} = await startPlayer({
      program: {pace},
      lights: createLights(1, {maxCommandsPerSecond: 1}),
    });
    await playBeats(32);
    writes.length = 0;

    await playBeats(32);

    expect(listBrightnesses(writes)).toHaveLength(expectedCount);
  },
);

test.each([
  ['half', 120, 4],
  ['normal', 120, 8],
  ['normal', 80, 16],
  ['double', 80, 32],
])(
  'at %s pace and %i BPM, raises lights of 4 commands a second %i times in 16 beats',
  async (pace, tempoBpm, expectedCount) => {
    const {playBeats, rises} = await startPlayer({
      program: {pace},
      lights: createLights(2, {maxCommandsPerSecond: 4}),
    });
    await playBeats(8, {tempoBpm});
    rises.length = 0;

    await playBeats(16, {tempoBpm});

    expect(new Set(listTimesMs(rises)).size).toBe(expectedCount);
  },
);

describe('Double on a bridge', () => {
  const lights = createLights(5, {bridgeId: 'hue', fadeMs: 400});

  async function playFourBars(tempoBpm) {
    const context = await startPlayer({
      program: {pace: 'double', pattern: 'chase'},
      lights,
      ackLatencyMs: 50,
    });
    await context.playBeats(16, {tempoBpm});
    context.writes.length = 0;
    context.rises.length = 0;
    return {...context, beatTimesMs: await context.playBeats(16, {tempoBpm})};
  }

  test.each([100, 120, 128, 136])(
    'raises a light on seven half beats a bar at %i BPM',
    async tempoBpm => {
      const {rises} = await playFourBars(tempoBpm);

      expect(rises).toHaveLength(28);
    },
  );

  test('writes one color a bar', async () => {
    const {writes} = await playFourBars(120);

    expect(writes.filter(write => 'hue' in write.attributes)).toHaveLength(4);
  });

  test('stays within the flash limit', async () => {
    const {allWrites} = await playFourBars(128);

    expect(getMaxFlashCount(allWrites, lights)).toBeLessThanOrEqual(3);
  });

  test('keeps the normal pace where two writes exceed half a beat', async () => {
    const {rises} = await playFourBars(150);

    expect(rises).toHaveLength(16);
  });

  describe('with late timers', () => {
    delayTimersBeforeEach();

    test.each([120, 128])(
      'raises a light within 70 ms of every beat at %i BPM',
      async tempoBpm => {
        const {rises, beatTimesMs} = await playFourBars(tempoBpm);

        expect(getMaxOffsetMs(rises, beatTimesMs)).toBeLessThanOrEqual(70);
      },
    );
  });
});
