import {INTENSITY, SPEED} from '../../src/constants/limits';
import {MOTIONS} from '../../src/constants/modes';
import {
  BUILT_IN_PALETTES,
  DEFAULT_BEAT_PALETTE_ID,
} from '../../src/constants/palettes';
import {PRESETS} from '../../src/constants/presets';
import {createNoiseSource} from '../../src/engine/effects/noiseSource';
import {getSceneEffect} from '../../src/engine/effects/sceneEffects';
import {parsePalette} from '../../src/utils/palette';
import {getSum} from '../../src/utils/statistics';

export const FRAME_MS = 50;
export const PRESET_KEYS = PRESETS.map(preset => preset.presetKey);
export const EFFECT_NAMES = [...PRESET_KEYS, ...MOTIONS];

export const getPaletteColors = paletteId =>
  parsePalette(BUILT_IN_PALETTES.find(({id}) => id === paletteId).colors);

/** Returns the effect of a preset key or motion, and its default context. */
export function createTestScene(effectName, {seed = 1, ...overrides} = {}) {
  const preset = PRESETS.find(({presetKey}) => presetKey === effectName);
  return {
    effect: getSceneEffect(preset ?? {presetKey: null, motion: effectName}),
    context: {
      timeMs: 0,
      noise: createNoiseSource(seed),
      lights: [],
      lightCount: 6,
      colors: getPaletteColors(preset?.paletteId ?? DEFAULT_BEAT_PALETTE_ID),
      intensity: preset?.intensity ?? INTENSITY.default,
      speed: SPEED.default,
      reduceFlashing: false,
      beat: null,
      triggeredEvents: [],
      soundscape: preset?.soundscape ?? null,
      ...overrides,
    },
  };
}

/**
 * Renders an effect every FRAME_MS. Every returned time is real time.
 * @param {object} [options] `durationMs`, `beatPeriodMs`, `seed` and overrides
 *   of the effect context.
 */
export function recordScene(
  effectName,
  {durationMs = 60000, beatPeriodMs, ...overrides} = {},
) {
  const {effect, context} = createTestScene(effectName, overrides);
  const frames = [];
  const events = [];
  for (let timeMs = 0; timeMs <= durationMs; timeMs += FRAME_MS) {
    const previousTimeMs = context.timeMs;
    context.timeMs = timeMs * context.speed;
    if (beatPeriodMs) {
      context.beat = {
        index: Math.floor(timeMs / beatPeriodMs),
        ageMs: timeMs % beatPeriodMs,
        periodMs: beatPeriodMs,
      };
    }
    frames.push(effect.renderLights(context));
    for (const event of effect.listEvents(context, previousTimeMs)) {
      events.push({...event, timeMs});
    }
  }

  const getFrame = timeMs => frames[Math.round(timeMs / FRAME_MS)];
  /** Returns one brightness series per light, for [fromMs, toMs). */
  const getBrightnessSeries = (fromMs = 0, toMs = durationMs) =>
    frames[0].map((_, lightIndex) =>
      frames
        .slice(fromMs / FRAME_MS, toMs / FRAME_MS)
        .map(frame => frame[lightIndex].brightness),
    );
  const getBrightnessValues = timeMs =>
    getFrame(timeMs).map(state => state.brightness);
  return {frames, events, getFrame, getBrightnessSeries, getBrightnessValues};
}

export const getRange = values => Math.max(...values) - Math.min(...values);

export const getIndexOfMax = values => values.indexOf(Math.max(...values));

export const listDifferences = values =>
  values.slice(1).map((value, index) => value - values[index]);

export const getTotalVariation = values =>
  getSum(listDifferences(values).map(Math.abs));

/** Returns the largest brightness change of any light between two frames. */
export const getMaxBrightnessStep = recording =>
  Math.max(
    ...recording.getBrightnessSeries().flatMap(listDifferences).map(Math.abs),
  );
