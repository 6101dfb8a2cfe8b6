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
  getMaxOffsetMs,
  listBrightnesses,
  listTimesMs,
  splitAttributeWrites,
} from '../../../../dev/testing/engine/writeAnalysis';
import {BEAT_PATTERNS} from '../../../constants/modes';
import {getSnapshotState} from '../../lights/restore/finalStates';

resetClockBeforeEach();

/** Starts Beat Sync on 12 lights that saturate one bridge. */
const startBridge = options =>
  startTestPlayer({
    program: createBeatProgram(),
    lights: createLights(12, {bridgeId: 'hue'}),
    ackLatencyMs: 50,
    ...options,
  });

const countColorSlots = writes =>
  splitAttributeWrites(writes).length - listBrightnesses(writes).length;

const BRIGHTNESS_PATTERNS = BEAT_PATTERNS.filter(
  pattern => pattern !== 'colorOnly',
);

const selectSteps = changes =>
  changes.filter(change => Math.abs(change.brightnessDelta) >= 60);

test('steps two lights on either side of each beat', async () => {
  const {playBeats, lights} = await startBridge();
  await playBeats(16);
  const changes = recordChanges(lights);

  const beatTimesMs = await playBeats(4);

  expect(listTimesMs(selectSteps(changes))).toEqual(
    beatTimesMs.flatMap(timeMs => [timeMs - 58, timeMs + 42]),
  );
});

test.each([
  ['pulse', '+0 +2, -0 -2, +1 +3, -1 -3'],
  ['chase', '+0 -4, +1 -0, +2 -1, +3 -2'],
  ['alternate', '+1 -3, +4 -1, +2 -4, +3 -2'],
  ['wave', '+0 +1, +2 +3, +4 -0, -1 -2'],
  ['sparkle', '+0 -3, +2 -0, +4 -2, +1 -4'],
])('plays %s on 5 lights as %s', async (pattern, expectedSteps) => {
  const {playBeats, lights} = await startBridge({
    program: createBeatProgram({pattern}),
    lights: createLights(5, {bridgeId: 'hue', fadeMs: 400}),
  });
  await playBeats(20);
  const changes = recordChanges(lights);
  const formatStep = ({lightId, brightnessDelta}) =>
    lightId.replace('light-', brightnessDelta > 0 ? '+' : '-');

  const steps = [];
  for (let count = 0; count < 4; count += 1) {
    await playBeats(1);
    steps.push(selectSteps(changes.splice(0)).map(formatStep).sort().join(' '));
  }

  expect(steps.join(', ')).toBe(expectedSteps);
});

test.each([120, 174])(
  'keeps the only light of a bridge on every beat at %i BPM',
  async tempoBpm => {
    const {playBeats, lights} = await startBridge({
      lights: createLights(1, {bridgeId: 'hue'}),
    });
    await playBeats(4, {tempoBpm});
    const changes = recordChanges(lights);

    const beatTimesMs = await playBeats(16, {tempoBpm});

    expect(getMaxOffsetMs(selectSteps(changes), beatTimesMs)).toBe(0);
  },
);

test('changes one color a beat in Colour only', async () => {
  const {playBeats, writes} = await startBridge({
    program: createBeatProgram({pattern: 'colorOnly'}),
  });
  await playBeats(24);
  writes.length = 0;

  await playBeats(12);

  expect(writes.map(write => Object.keys(write.attributes))).toEqual(
    Array(12).fill(['hue', 'saturation']),
  );
});

test.each([100, 120, 128, 150, 170, 180])(
  'has capacity left for color at %i BPM',
  async tempoBpm => {
    const {playBeats, writes} = await startBridge();

    await playBeats(32, {tempoBpm});

    expect(countColorSlots(writes)).toBeGreaterThanOrEqual(15);
  },
);

test.each(['receipt', 'delivery'])(
  'builds no backlog in 10 minutes when acknowledging on %s',
  async bridgeAck => {
    const {playBeats, controller, lights} = await startBridge({
      bridgeAck,
    });
    const changes = recordChanges(lights);
    const beatTimesMs = await playBeats(1280, {tempoBpm: 128});
    expect(
      Math.abs(selectSteps(changes).at(-1).timeMs - beatTimesMs.at(-1)),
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

test.each(
  BRIGHTNESS_PATTERNS.flatMap(pattern =>
    [90, 128, 150, 160, 174, 180].map(tempoBpm => [pattern, tempoBpm]),
  ),
)(
  '%s writes to every light in each 8 beats at %i BPM',
  async (pattern, tempoBpm) => {
    const {playBeats, writes} = await startBridge({
      program: createBeatProgram({pattern}),
    });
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

      expect(countColorSlots(writes)).toBeGreaterThanOrEqual(15);
    });

    test('steps a light within 70 ms of every beat', async () => {
      const {playBeats, lights} = await startBridge();
      await playBeats(12, {tempoBpm});
      const changes = recordChanges(lights);

      const beatTimesMs = await playBeats(32, {tempoBpm});

      expect(
        getMaxOffsetMs(selectSteps(changes), beatTimesMs),
      ).toBeLessThanOrEqual(70);
    });
  },
);
