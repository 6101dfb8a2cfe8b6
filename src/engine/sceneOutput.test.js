// Checks every preset and motion on the states that the bulbs show.
import {recordChanges} from '../../dev/testing/engine/onBeatChange';
import {createPresetProgram} from '../../dev/testing/engine/programs';
import {createLights} from '../../dev/testing/engine/testEngine';
import {startTestPlayer} from '../../dev/testing/engine/testPlayer';
import {
  advanceTime,
  resetClock,
  startTestSession,
} from '../../dev/testing/engine/testSession';
import {
  getRange,
  getTotalVariation,
  PRESET_KEYS,
} from '../../dev/testing/sceneRecording';
import {INTENSITY, SPEED} from '../constants/limits';
import {MOTIONS} from '../constants/modes';
import {getHueDifference} from '../utils/palette';
import {getMean} from '../utils/statistics';

const SAMPLE_INTERVAL_MS = 200;

const PROGRAMS = [
  ...PRESET_KEYS.map(presetKey => [presetKey, createPresetProgram(presetKey)]),
  ...MOTIONS.map(motion => [
    motion,
    createPresetProgram('aurora', {presetKey: null, motion}),
  ]),
];
const WHITE_LIGHTS = createLights(2, {supportsColor: false});

/** Plays `program` from a fixed seed, and returns each light's sampled states. */
async function recordStates(program, lights, durationMs = 30000) {
  resetClock();
  const context = await startTestSession({
    program: {...program, beatReactive: false},
    lights,
  });
  // A full bridge takes 4 s to leave the original state.
  await advanceTime(4000);
  const frames = [];
  for (let timeMs = 0; timeMs < durationMs; timeMs += SAMPLE_INTERVAL_MS) {
    await advanceTime(SAMPLE_INTERVAL_MS);
    frames.push(lights.map(({id}) => context.lights.getState(id)));
  }
  return lights.map((_, index) => frames.map(frame => frame[index]));
}

const listBrightnesses = states => states.map(state => state.brightness);

describe.each(PROGRAMS)('%s', (name, program) => {
  async function recordWhiteBrightnesses(overrides) {
    const states = await recordStates({...program, ...overrides}, WHITE_LIGHTS);
    return listBrightnesses(states.flat());
  }

  test('peaks at least a third brighter at full intensity on white-only lights', async () => {
    const low = await recordWhiteBrightnesses({intensity: INTENSITY.min});
    const high = await recordWhiteBrightnesses({intensity: INTENSITY.max});

    expect(Math.max(...high) / Math.max(...low)).toBeGreaterThan(4 / 3);
  });

  test('changes at least twice as much at full speed on white-only lights', async () => {
    const slow = await recordWhiteBrightnesses({speed: SPEED.min});
    const fast = await recordWhiteBrightnesses({speed: SPEED.max});

    expect(getTotalVariation(fast)).toBeGreaterThan(
      2 * getTotalVariation(slow),
    );
  });

  test.each([
    ['direct lights', createLights(2)],
    ['bridged lights', createLights(5, {bridgeId: 'hue'})],
    ['a slow light', createLights(1, {maxCommandsPerSecond: 1})],
  ])(
    'with reduceFlashing on %s, steps by at most 12 points as music starts or stops',
    async (_name, homeLights) => {
      resetClock();
      const {playBeats, lights} = await startTestPlayer({
        program: {
          ...program,
          beatReactive: true,
          intensity: INTENSITY.max,
          speed: SPEED.max,
        },
        lights: homeLights,
        settings: {reduceFlashing: true},
      });
      const changes = recordChanges(lights);

      await advanceTime(3000);
      await playBeats(12);
      await advanceTime(5000);

      const stepSizes = changes.map(change => Math.abs(change.brightnessDelta));
      expect(stepSizes).not.toEqual([]);
      expect(Math.max(...stepSizes)).toBeLessThanOrEqual(12);
    },
  );

  test.each([
    [120, ['#00FF00', '#00B000']],
    [300, ['#FF00FF', '#B000B0']],
  ])('shows hue %i with the palette %j', async (expectedHue, colors) => {
    const [states] = await recordStates({...program, colors}, createLights(1));

    const errors = states.map(({hue}) =>
      Math.abs(getHueDifference(hue, expectedHue)),
    );
    expect(getMean(errors)).toBeLessThan(2);
  });
});

describe.each([
  ['one light', createLights(1)],
  ['white-only lights', WHITE_LIGHTS],
  ['12 lights on one bridge', createLights(12, {bridgeId: 'hue'})],
])('on %s', (name, lights) => {
  test.each(PRESET_KEYS)(
    '%s varies each brightness by a fifth of its mean',
    async presetKey => {
      const states = await recordStates(
        createPresetProgram(presetKey),
        lights,
        120000,
      );

      const contrasts = states
        .map(listBrightnesses)
        .map(series => getRange(series) / getMean(series));
      expect(Math.min(...contrasts)).toBeGreaterThan(0.2);
    },
  );
});
