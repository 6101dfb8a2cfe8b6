import {createLight} from '../../../../dev/lights.fake';
import {recordChanges} from '../../../../dev/testing/engine/onBeatChange';
import {createPresetProgram} from '../../../../dev/testing/engine/programs';
import {
  createLights,
  createTestEngine,
  recordBeatTimes,
  recordEvents,
  recordRises,
} from '../../../../dev/testing/engine/testEngine';
import {startTestPlayer} from '../../../../dev/testing/engine/testPlayer';
import {
  advanceTime,
  resetClockBeforeEach,
  startTestSession,
} from '../../../../dev/testing/engine/testSession';
import {
  getMaxOffsetMs,
  getNearestOffsetMs,
  listTimesMs,
} from '../../../../dev/testing/engine/writeAnalysis';

resetClockBeforeEach();

const STORM = createPresetProgram('storm', {intensity: 100});
const NEON_CITY = createPresetProgram('neon-city');

test('plays a sound at the moment that its light is visible', async () => {
  const {engine, soundscape} = await startTestSession({
    settings: {latencyMs: 320},
  });
  const eventTimesMs = recordBeatTimes(engine);

  await advanceTime(30000);

  expect(eventTimesMs.length).toBeGreaterThan(2);
  expect(soundscape.getOneShots().map(sound => sound.playedAt)).toEqual(
    expect.arrayContaining(eventTimesMs),
  );
});

test.each([
  ['a saturated bridge', createLights(12, {bridgeId: 'hue'})],
  ['lights of 4 commands a second', createLights(2, {maxCommandsPerSecond: 4})],
  ['lights of 1 command a second', createLights(2, {maxCommandsPerSecond: 1})],
  [
    'a bulb among on/off-only lights',
    [
      ...createLights(3, {supportsBrightness: false}),
      createLight({id: 'bulb'}),
    ],
  ],
  [
    'a bulb among unreachable lights',
    [...createLights(3, {reachable: false}), createLight({id: 'bulb'})],
  ],
])('shows each lightning strike on time on %s', async (name, homeLights) => {
  const {engine, lights} = await startTestSession({
    program: STORM,
    lights: homeLights,
    ackLatencyMs: 50,
    visibleLatencyMs: 150,
  });
  await advanceTime(3000);
  const strikeTimesMs = recordBeatTimes(engine);
  const rises = recordRises(lights);

  await advanceTime(60000);

  expect(strikeTimesMs.length).toBeGreaterThan(4);
  expect(getMaxOffsetMs(rises, strikeTimesMs)).toBe(0);
});

test('cancels pending thunder when another mode starts', async () => {
  const {engine, soundscape} = await startTestSession({program: STORM});

  engine.startSession(
    createPresetProgram('movie-night', {soundscape: 'projector'}),
  );
  await advanceTime(6000);

  expect(soundscape.getOneShots()).toEqual([]);
});

test('plays no event sounds with the soundscape off', async () => {
  const {soundscape} = await startTestSession({
    program: {...STORM, soundscape: null},
  });

  await advanceTime(20000);

  expect(soundscape.getOneShots()).toEqual([]);
});

test('emits the mean brightness as the level without a microphone', async () => {
  const {engine, getLightStates} = await startTestSession({
    program: createPresetProgram('aurora'),
  });
  const levels = recordEvents(engine, 'level');

  await advanceTime(100);

  const [first, second] = getLightStates();
  expect(levels).toEqual([
    expect.closeTo((first.brightness + second.brightness) / 200, 1),
  ]);
});

test('raises a light of a beat-reactive scene within 1 ms of each beat', async () => {
  const {playBeats, rises} = await startTestPlayer({
    program: NEON_CITY,
    lights: createLights(3),
    ackLatencyMs: 50,
  });

  const beatTimesMs = await playBeats(16, {tempoBpm: 128});

  expect(getMaxOffsetMs(rises, beatTimesMs.slice(1))).toBeLessThanOrEqual(1);
});

test.each([
  {maxCommandsPerSecond: 4, tempoBpm: 128, stride: 1},
  {maxCommandsPerSecond: 1, tempoBpm: 100, stride: 2},
  {maxCommandsPerSecond: 1, tempoBpm: 128, stride: 4},
])(
  'steps every $stride beats at $tempoBpm BPM on a light of $maxCommandsPerSecond commands a second',
  async ({maxCommandsPerSecond, tempoBpm, stride}) => {
    const {playBeats, lights} = await startTestPlayer({
      program: NEON_CITY,
      lights: createLights(1, {maxCommandsPerSecond}),
    });
    await playBeats(16, {tempoBpm});
    const changes = recordChanges(lights);

    const beatTimesMs = await playBeats(16, {tempoBpm});

    const steps = changes.filter(
      change => Math.abs(change.brightnessDelta) > 50,
    );
    expect(listTimesMs(steps)).toEqual(
      beatTimesMs.filter((_, index) => index % stride === 0),
    );
  },
);

test('gives the beat slot of a saturated bridge to a rise', async () => {
  const {playBeats, rises} = await startTestPlayer({
    program: NEON_CITY,
    lights: createLights(12, {bridgeId: 'hue'}),
    ackLatencyMs: 50,
  });
  await playBeats(8, {tempoBpm: 128});

  const beatTimesMs = await playBeats(32, {tempoBpm: 128});

  const missedTimesMs = beatTimesMs.filter(
    timeMs => getNearestOffsetMs(rises, timeMs) > 70,
  );
  expect(missedTimesMs.length).toBeLessThanOrEqual(3);
});

test('runs a beat-reactive scene without microphone permission', async () => {
  const context = createTestEngine();
  const errors = recordEvents(context.engine, 'error');
  const rises = recordRises(context.lights, 1);
  context.microphone.setPermissionStatus('denied');

  context.engine.startSession(NEON_CITY);
  await advanceTime(5000);

  expect(errors).toEqual([]);
  expect(rises.length).toBeGreaterThan(4);
});

test('keeps a beat-reactive scene running when frames stop', async () => {
  const {engine, microphone} = await startTestSession({program: NEON_CITY});

  microphone.setSignal(null);
  await advanceTime(5000);

  expect(engine.getStatus().state).toBe('running');
});
