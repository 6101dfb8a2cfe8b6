// Checks scenes on fading, delayed and bridged bulbs.
import {BULB_KINDS, createLight} from '../../../../dev/lights.fake';
import {measureEventDepth} from '../../../../dev/testing/engine/eventDepth';
import {
  getOnBeatChange,
  recordChanges,
} from '../../../../dev/testing/engine/onBeatChange';
import {createPresetProgram} from '../../../../dev/testing/engine/programs';
import {
  createLights,
  recordBeatTimes,
  recordRises,
} from '../../../../dev/testing/engine/testEngine';
import {startTestPlayer} from '../../../../dev/testing/engine/testPlayer';
import {
  advanceTime,
  resetClock,
  resetClockBeforeEach,
  startTestSession,
} from '../../../../dev/testing/engine/testSession';
import {
  getMaxOffsetMs,
  listTimesMs,
  selectLight,
} from '../../../../dev/testing/engine/writeAnalysis';
import {getOrCreateValue} from '../../../utils/maps';

resetClockBeforeEach();

const NEON_CITY = createPresetProgram('neon-city');
const FADING_HOMES = [
  ['1 fading light', createLights(1, BULB_KINDS.fading)],
  ['5 fading lights', createLights(5, BULB_KINDS.fading)],
  ['5 bridged lights', createLights(5, BULB_KINDS.bridged)],
  ['12 bridged lights', createLights(12, BULB_KINDS.bridged)],
];
const MIXED_DELAY_LIGHTS = [
  createLight({id: 'fast'}),
  createLight({
    id: 'slow',
    extraDelayMs: 250,
    behavior: {visibleLatencyMs: 250},
  }),
];

async function measureDepth(presetKey, eventType, lights) {
  resetClock();
  const context = await startTestSession({
    program: createPresetProgram(presetKey),
    lights,
    ackLatencyMs: 50,
    visibleLatencyMs: 150,
  });
  await advanceTime(5000);
  return measureEventDepth(context, {
    eventType,
    durationMs: 30000,
    advanceTime,
  });
}

const instantDepths = new Map();

const measureInstantDepth = (presetKey, eventType, lightCount) =>
  getOrCreateValue(instantDepths, `${presetKey} ${lightCount}`, () =>
    measureDepth(presetKey, eventType, createLights(lightCount)),
  );

describe.each(FADING_HOMES)('on %s', (_name, homeLights) => {
  test.each([
    ['storm', 'strike'],
    ['campfire', 'flare'],
    ['fireworks', 'burst'],
    ['christmas', 'twinkle'],
  ])(
    'a %s %s has 85%% of its depth on instant bulbs',
    async (presetKey, eventType) => {
      const instantDepth = await measureInstantDepth(
        presetKey,
        eventType,
        homeLights.length,
      );

      const depth = await measureDepth(presetKey, eventType, homeLights);

      expect(depth / instantDepth).toBeGreaterThan(0.85);
    },
  );

  // Neon City's levels are 56 points apart at its default intensity.
  test.each([90, 120, 140])(
    'each beat at %i BPM has a full step',
    async tempoBpm => {
      const {playBeats, lights} = await startTestPlayer({
        program: NEON_CITY,
        lights: homeLights,
      });
      await playBeats(16, {tempoBpm});
      const changes = recordChanges(lights);

      const beatTimesMs = await playBeats(32, {tempoBpm});

      // A bridge has one write on the beat itself.
      const onTimeLights = homeLights[0].bridgeId
        ? homeLights.slice(0, 1)
        : homeLights;
      expect(
        getOnBeatChange(changes, beatTimesMs, onTimeLights),
      ).toBeGreaterThan(53);
    },
  );
});

test.each([120, 160])(
  'recolors 12 bridged lights at %i BPM',
  async tempoBpm => {
    const {playBeats, writes} = await startTestPlayer({
      program: NEON_CITY,
      lights: createLights(12, BULB_KINDS.bridged),
    });

    await playBeats(64, {tempoBpm});

    const colorWrites = writes.filter(write => 'hue' in write.attributes);
    expect(new Set(colorWrites.map(write => write.lightId)).size).toBe(12);
  },
);

test.each(['fast', 'slow'])(
  'shows each event on time on the %s light',
  async lightId => {
    const {engine, lights} = await startTestSession({
      program: createPresetProgram('aurora', {
        presetKey: null,
        motion: 'flash',
      }),
      lights: MIXED_DELAY_LIGHTS,
      settings: {latencyMs: 0},
    });
    const eventTimesMs = recordBeatTimes(engine);
    const rises = recordRises(lights);

    await advanceTime(20000);

    expect(eventTimesMs.length).toBeGreaterThan(3);
    expect(listTimesMs(selectLight(rises, lightId))).toEqual(eventTimesMs);
  },
);

test.each([
  ['one delayed light', MIXED_DELAY_LIGHTS],
  [
    'two delayed lights',
    [
      ...createLights(2, BULB_KINDS.fading),
      MIXED_DELAY_LIGHTS[1],
      {...MIXED_DELAY_LIGHTS[1], id: 'slow-2'},
    ],
  ],
])(
  'shows each beat on time on every light with %s',
  async (_name, homeLights) => {
    const {playBeats, lights} = await startTestPlayer({
      program: NEON_CITY,
      lights: homeLights,
    });
    const changes = recordChanges(lights);

    const beatTimesMs = await playBeats(16, {tempoBpm: 100});

    const steps = changes.filter(
      change => Math.abs(change.brightnessDelta) > 50,
    );
    const offsetsMs = homeLights.map(({id}) =>
      getMaxOffsetMs(selectLight(steps, id), beatTimesMs.slice(2)),
    );
    expect(Math.max(...offsetsMs)).toBeLessThanOrEqual(1);
  },
);

test('lowers a held step when playback pauses', async () => {
  const {playBeats, host, lights} = await startTestPlayer({
    program: NEON_CITY,
    lights: createLights(1, BULB_KINDS.fading),
  });
  await playBeats(5);

  host.updatePlayback(null);
  await advanceTime(500);

  expect(lights.getState('light-0').brightness).toBeLessThan(35);
});
