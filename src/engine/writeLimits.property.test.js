import alea from 'alea';
import fc from 'fast-check';
import {BULB_KINDS, createLight} from '../../dev/lights.fake';
import {createPresetProgram} from '../../dev/testing/engine/programs';
import {createLights} from '../../dev/testing/engine/testEngine';
import {
  connectTestLights,
  startTestPlayer,
} from '../../dev/testing/engine/testPlayer';
import {
  advanceTime,
  resetClockBeforeEach,
} from '../../dev/testing/engine/testSession';
import {
  getMaxCountPerSecond,
  getMaxFlashCount,
  listBrightnesses,
  selectLight,
  splitAttributeWrites,
} from '../../dev/testing/engine/writeAnalysis';
import {BEAT_PATTERNS, MOTIONS} from '../constants/modes';
import {BUILT_IN_PALETTES} from '../constants/palettes';
import {PRESETS} from '../constants/presets';

resetClockBeforeEach();

const SEED = 20270108;
const EXTREME_PALETTES = [
  ['#FF0000', '#0000FF'],
  ['#000000', '#FFFFFF'],
];

const colorsArbitrary = fc.constantFrom(
  ...EXTREME_PALETTES,
  ...BUILT_IN_PALETTES.map(palette => palette.colors),
);

const lightArbitrary = fc.record({
  capabilities: fc.constantFrom(
    {},
    {},
    {supportsColor: false},
    {supportsBrightness: false},
  ),
  bridgeId: fc.constantFrom(null, null, 'hue'),
  maxCommandsPerSecond: fc.constantFrom(10, 10, 4, 1),
  brightnessCap: fc.constantFrom(100, 100, 55, 10),
  fadeMs: fc.constantFrom(0, 100, 400),
  behavior: fc.constantFrom(
    undefined,
    BULB_KINDS.midFadeReporting.behavior,
    BULB_KINDS.quantizing.behavior,
    BULB_KINDS.cached.behavior,
  ),
  state: fc.record({on: fc.boolean()}),
});

const homeArbitrary = fc.record({
  lights: fc
    .constantFrom(1, 2, 3, 5, 12)
    .chain(count =>
      fc.array(lightArbitrary, {minLength: count, maxLength: count}),
    )
    .map(lights =>
      lights.map(({capabilities, ...light}, index) =>
        createLight({id: `light-${index}`, ...light, ...capabilities}),
      ),
    ),
  ackLatencyMs: fc.constantFrom(0, 50, 180),
});

const sceneArbitrary = fc.record({
  type: fc.constant('preset'),
  presetKey: fc.option(
    fc.constantFrom(...PRESETS.map(preset => preset.presetKey)),
    {freq: 3},
  ),
  motion: fc.constantFrom(...MOTIONS),
  colors: colorsArbitrary,
  intensity: fc.constantFrom(100, 100, 60, 0),
  speed: fc.constantFrom(4, 4, 2.5, 1, 0.25),
  soundscape: fc.constant(null),
  beatReactive: fc.boolean(),
});

const beatSyncArbitrary = fc.record({
  type: fc.constant('beat'),
  pattern: fc.constantFrom(...BEAT_PATTERNS),
  colors: colorsArbitrary,
});

function expectWithinLimits(writes, lights) {
  for (const light of lights) {
    const lightWrites = selectLight(writes, light.id);
    const isValid = brightness =>
      Number.isInteger(brightness) &&
      brightness >= 1 &&
      brightness <= light.brightnessCap;
    expect(getMaxCountPerSecond(lightWrites)).toBeLessThanOrEqual(
      light.maxCommandsPerSecond,
    );
    expect(
      listBrightnesses(lightWrites).filter(brightness => !isValid(brightness)),
    ).toEqual([]);
  }
  const bridgedIds = lights
    .filter(light => light.bridgeId)
    .map(light => light.id);
  const bridgeWrites = writes.filter(write =>
    bridgedIds.includes(write.lightId),
  );
  const values = writes.flatMap(write => Object.values(write.attributes));
  expect(
    values.filter(
      value => value !== true && !(value >= 0 && Number.isInteger(value)),
    ),
  ).toEqual([]);
  expect(
    getMaxCountPerSecond(splitAttributeWrites(bridgeWrites)),
  ).toBeLessThanOrEqual(10);
  expect(getMaxFlashCount(writes, lights)).toBeLessThanOrEqual(3);
}

const assertProperty = (property, numRuns) =>
  fc.assert(
    property.afterEach(() => jest.clearAllTimers()),
    {seed: SEED, numRuns},
  );

test.each([
  ['scene', sceneArbitrary, 150],
  ['Beat Sync pattern', beatSyncArbitrary, 50],
])(
  'the writes of any %s stay within the limits',
  async (name, programArbitrary, runCount) => {
    const tempoArbitrary = fc.constantFrom(70, 128, 180, 300);

    await assertProperty(
      fc.asyncProperty(
        programArbitrary,
        homeArbitrary,
        tempoArbitrary,
        async (program, home, tempoBpm) => {
          const {playBeats, allWrites} = await startTestPlayer({
            program,
            ...home,
          });

          await playBeats(Math.round(tempoBpm / 10), {tempoBpm});

          expectWithinLimits(allWrites, home.lights);
        },
      ),
      runCount,
    );
  },
);

test('the writes of random commands stay within the limits', async () => {
  await assertProperty(
    fc.asyncProperty(homeArbitrary, fc.nat(), async (home, commandSeed) => {
      const {enqueueCommands, writes} = await connectTestLights(home);
      const getRandom = alea(commandSeed);

      for (let step = 0; step < 80; step += 1) {
        enqueueCommands(() => ({
          brightness: 120 * getRandom(),
          hue: 360 * getRandom(),
          saturation: 100 * getRandom(),
        }));
        await advanceTime(Math.round(100 * getRandom()));
      }

      expectWithinLimits(writes, home.lights);
    }),
    50,
  );
});

describe.each([0, 100])('at intensity %i with brightnessCap 10', intensity => {
  test.each(PRESETS)(
    '$name keeps a light on, from 1 to 10',
    async ({presetKey}) => {
      const lights = createLights(1, {brightnessCap: 10});
      const {allWrites} = await startTestPlayer({
        program: createPresetProgram(presetKey, {intensity}),
        lights,
      });

      await advanceTime(15000);

      expect(listBrightnesses(allWrites)).not.toEqual([]);
      expectWithinLimits(allWrites, lights);
    },
  );
});
