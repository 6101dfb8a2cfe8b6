// Checks Beat Sync from the microphone to the states that the bulbs show.
import {createLight} from '../../dev/lights.fake';
import {
  getOnBeatChange,
  listBeatTimesMs,
  recordChanges,
} from '../../dev/testing/engine/onBeatChange';
import {createBeatProgram} from '../../dev/testing/engine/programs';
import {
  createLights,
  getMusicSignal,
  recordRises,
  recordWrites,
} from '../../dev/testing/engine/testEngine';
import {
  advanceTime,
  resetClockBeforeEach,
  startBeatSession,
  startTestSession,
} from '../../dev/testing/engine/testSession';
import {
  getMaxOffsetMs,
  selectLight,
} from '../../dev/testing/engine/writeAnalysis';
import {LATENCY_MS} from '../constants/limits';

resetClockBeforeEach();

const WARM_UP_MS = 8000;
const MEASURED_MS = 6000;

/** Plays Pulse with default settings, and returns the beats after the warm-up. */
async function playMusic(lights, tempoBpm) {
  const context = await startTestSession({
    program: createBeatProgram(),
    lights,
    ackLatencyMs: 50,
    visibleLatencyMs: LATENCY_MS.default,
  });
  const startedAt = performance.now();
  const changes = recordChanges(context.lights);
  const rises = recordRises(context.lights);
  context.microphone.setSignal(getMusicSignal(tempoBpm));
  await advanceTime(WARM_UP_MS + MEASURED_MS);
  const beatTimesMs = listBeatTimesMs({
    tempoBpm,
    startedAt,
    fromMs: startedAt + WARM_UP_MS,
    toMs: performance.now(),
  });
  return {changes, rises, beatTimesMs};
}

describe.each([
  [5, null],
  [5, 'hue'],
  [12, 'hue'],
])('%i lights with bridgeId %s', (lightCount, bridgeId) => {
  test.each([
    [400, 90],
    [400, 120],
    [400, 140],
    [0, 90],
    [0, 140],
  ])(
    'have an on-beat change of at least 60 with fadeMs %i at %i BPM',
    async (fadeMs, tempoBpm) => {
      const lights = createLights(lightCount, {bridgeId, fadeMs});

      const {changes, beatTimesMs} = await playMusic(lights, tempoBpm);

      expect(
        getOnBeatChange(changes, beatTimesMs, lights),
      ).toBeGreaterThanOrEqual(60);
    },
  );
});

test.each([120, 140])(
  'lands five lights within 40 ms at %i BPM when one has 200 ms of extraDelayMs',
  async tempoBpm => {
    const lights = [
      ...createLights(4),
      createLight({
        id: 'slow',
        extraDelayMs: 200,
        behavior: {visibleLatencyMs: LATENCY_MS.default + 200},
      }),
    ];

    const {rises, beatTimesMs} = await playMusic(lights, tempoBpm);

    const offsetsMs = lights.map(({id}) =>
      getMaxOffsetMs(selectLight(rises, id), beatTimesMs),
    );
    expect(Math.max(...offsetsMs)).toBeLessThanOrEqual(40);
  },
);

describe('Shuffle', () => {
  const GREENS = ['#00FF00', '#80FF80'];
  const BLUES = ['#0000FF', '#8080FF'];
  const program = createBeatProgram({shufflePalettes: [GREENS, BLUES]});

  test('plays the next palette after 64 beats', async () => {
    const {engine, lights} = await startBeatSession({program});
    expect(lights.getState('light-0').hue).toBe(120);

    await advanceTime(32000);

    expect(lights.getState('light-0').hue).toBe(240);
    expect(engine.getStatus().shuffleColors).toBe(BLUES);
  });

  test('reports no colors once another palette is chosen', async () => {
    const {engine} = await startTestSession({program});

    engine.updateProgram({shufflePalettes: null});

    expect(engine.getStatus().shuffleColors).toBeNull();
  });
});

test.each([
  [true, 'pulse', {maxCommandsPerSecond: 1}],
  [false, 'pulse', {supportsBrightness: false}],
  [false, 'pulse', {reachable: false}],
  [false, 'colorOnly', {supportsColor: false}],
])(
  'canFollowBeats is %s for %s on %j',
  async (expected, pattern, overrides) => {
    const {engine} = await startTestSession({
      program: createBeatProgram({pattern}),
      lights: createLights(1, overrides),
    });

    expect(engine.getStatus().canFollowBeats).toBe(expected);
  },
);

test('lowers the lights that hold a peak when a call pauses the session', async () => {
  const {audioSession, lights} = await startBeatSession({
    program: createBeatProgram({pattern: 'alternate'}),
  });
  const writes = recordWrites(lights);

  audioSession.setInterrupted(true);
  await advanceTime(1000);

  expect(writes.map(write => write.attributes)).toEqual([{brightness: 15}]);
});
