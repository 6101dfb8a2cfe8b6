import fc from 'fast-check';
import {
  createTestScene,
  EFFECT_NAMES,
  FRAME_MS,
  getMaxBrightnessStep,
  getPaletteColors,
  getRange,
  getTotalVariation,
  PRESET_KEYS,
  recordScene,
} from '../../../dev/testing/sceneRecording';
import {INTENSITY, PALETTE_COLOR_COUNT, SPEED} from '../../constants/limits';
import {getSum} from '../../utils/statistics';
import {createFlashLimiter} from '../lights/scheduling/flashLimiter';

const EVENT_EFFECT_NAMES = [
  'campfire',
  'storm',
  'haunted-house',
  'fireworks',
  'ocean-waves',
  'neon-city',
  'pulse',
  'flash',
];

const percentArbitrary = fc.integer({min: 0, max: 100});
const contextArbitrary = fc.record({
  seed: fc.nat(),
  timeMs: fc.nat(1e8),
  lightCount: fc.nat(50),
  colors: fc.array(
    fc.record({
      hue: fc.nat(359),
      saturation: percentArbitrary,
      brightness: percentArbitrary,
    }),
    {minLength: PALETTE_COLOR_COUNT.min, maxLength: PALETTE_COLOR_COUNT.max},
  ),
  intensity: percentArbitrary,
  speed: fc.double({min: SPEED.min, max: SPEED.max, noNaN: true}),
  reduceFlashing: fc.boolean(),
  beat: fc.option(
    fc.record({
      index: fc.nat(1e4),
      ageMs: fc.nat(2000),
      periodMs: fc.option(fc.integer({min: 200, max: 1500})),
    }),
  ),
});

const isValidState = ({hue, saturation, brightness}) =>
  Math.min(hue, saturation, brightness) >= 0 &&
  hue <= 360 &&
  Math.max(saturation, brightness) <= 100;

const getBrightnessVariation = recording =>
  getSum(recording.getBrightnessSeries().map(getTotalVariation));

function countLimiterRefusals({frames}) {
  const limiter = createFlashLimiter();
  frames[0].forEach((state, lightIndex) =>
    limiter.addLight(lightIndex, {on: true, ...state}),
  );
  const waitTimesMs = frames.flatMap((frame, frameIndex) =>
    frame.map((state, lightIndex) =>
      limiter.requestChange(
        lightIndex,
        {on: true, ...state},
        frameIndex * FRAME_MS,
      ),
    ),
  );
  return waitTimesMs.filter(waitMs => waitMs > 0).length;
}

test('has a separate effect for every preset or motion', () => {
  const effects = EFFECT_NAMES.map(name => createTestScene(name).effect);

  expect(new Set(effects).size).toBe(EFFECT_NAMES.length);
});

test.each(EVENT_EFFECT_NAMES)(
  '%s has an event within 3 s at the lowest speed',
  effectName => {
    expect(
      recordScene(effectName, {speed: SPEED.min, durationMs: 3000}).events,
    ).toHaveLength(1);
  },
);

describe.each(EFFECT_NAMES)('%s', effectName => {
  test('renders one valid state per light for any context', () => {
    const property = fc.property(contextArbitrary, overrides => {
      const {effect, context} = createTestScene(effectName, overrides);

      expect(effect.renderLights(context).filter(isValidState)).toHaveLength(
        context.lightCount,
      );
    });

    fc.assert(property, {seed: 1});
  });

  test.each([
    [1, 1],
    [2, 2],
    [4, 1],
    [4, 5],
  ])(
    'stays within the flash limit at speed %d with %d lights',
    (speed, lightCount) => {
      const recording = recordScene(effectName, {
        speed,
        lightCount,
        intensity: INTENSITY.max,
      });

      expect(countLimiterRefusals(recording)).toBe(0);
    },
  );

  test.each([
    [1, 6],
    [4, 12],
  ])(
    'with reduceFlashing at speed %d, steps by under %d points per frame',
    (speed, maxStep) => {
      const recording = recordScene(effectName, {
        speed,
        intensity: INTENSITY.max,
        reduceFlashing: true,
      });

      expect(getMaxBrightnessStep(recording)).toBeLessThan(maxStep);
    },
  );

  test('takes its hues from the palette', () => {
    const colors = getPaletteColors('forest');
    const paletteHues = colors.map(color => color.hue);

    const hues = recordScene(effectName, {colors})
      .frames.flat()
      .map(state => Math.round(state.hue));

    expect(Math.min(...hues)).toBeGreaterThanOrEqual(Math.min(...paletteHues));
    expect(Math.max(...hues)).toBeLessThanOrEqual(Math.max(...paletteHues));
  });
});

describe.each(PRESET_KEYS)('preset %s', presetKey => {
  test('has more contrast at a higher intensity', () => {
    const getContrast = intensity =>
      getRange(
        recordScene(presetKey, {
          intensity,
          lightCount: 1,
        }).getBrightnessSeries()[0],
      );

    expect(getContrast(INTENSITY.max)).toBeGreaterThan(
      1.5 * getContrast(INTENSITY.min),
    );
  });

  test('changes faster at a higher speed', () => {
    const [slow, normal, fast] = [SPEED.min, SPEED.default, SPEED.max].map(
      speed => getBrightnessVariation(recordScene(presetKey, {speed})),
    );

    expect(normal).toBeGreaterThan(2 * slow);
    expect(fast).toBeGreaterThan(1.3 * normal);
  });

  test('gives every light its own timeline', () => {
    const {frames} = recordScene(presetKey, {lightCount: 12});

    const timelines = frames[0].map((_, lightIndex) =>
      JSON.stringify(frames.map(frame => frame[lightIndex])),
    );

    expect(new Set(timelines).size).toBe(12);
  });

  test('does not repeat its first 20 s within 10 minutes', () => {
    const {frames} = recordScene(presetKey, {
      lightCount: 3,
      durationMs: 600000,
    });
    const roundedFrames = frames.map(frame =>
      frame.map(state => [state.hue, state.brightness].map(Math.round)).join(),
    );

    const opening = roundedFrames
      .slice(1000 / FRAME_MS, 20000 / FRAME_MS)
      .join(';');

    expect(roundedFrames.join(';').split(opening)).toHaveLength(2);
  });
});
