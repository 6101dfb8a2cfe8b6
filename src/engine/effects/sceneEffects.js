import {driftMotion} from './motions/drift';
import {flashMotion} from './motions/flash';
import {flickerMotion} from './motions/flicker';
import {pulseMotion} from './motions/pulse';
import {staticMotion} from './motions/static';
import {auroraEffect} from './presets/aurora';
import {campfireEffect} from './presets/campfire';
import {candlelightEffect} from './presets/candlelight';
import {christmasEffect} from './presets/christmas';
import {fireworksEffect} from './presets/fireworks';
import {hauntedHouseEffect} from './presets/hauntedHouse';
import {movieNightEffect} from './presets/movieNight';
import {neonCityEffect} from './presets/neonCity';
import {nightLightEffect} from './presets/nightLight';
import {oceanWavesEffect} from './presets/oceanWaves';
import {rainyNightEffect} from './presets/rainyNight';
import {stormEffect} from './presets/storm';

const MOTION_EFFECTS = {
  pulse: pulseMotion,
  flicker: flickerMotion,
  flash: flashMotion,
  drift: driftMotion,
  static: staticMotion,
};

const PRESET_EFFECTS = {
  aurora: auroraEffect,
  campfire: campfireEffect,
  candlelight: candlelightEffect,
  christmas: christmasEffect,
  fireworks: fireworksEffect,
  'haunted-house': hauntedHouseEffect,
  'movie-night': movieNightEffect,
  'neon-city': neonCityEffect,
  'night-light': nightLightEffect,
  'ocean-waves': oceanWavesEffect,
  'rainy-night': rainyNightEffect,
  storm: stormEffect,
};

/**
 * @typedef {object} EffectContext
 * @property {number} timeMs Scene time: from 0, advancing at `speed` times real time.
 * @property {object} noise From `createNoiseSource`.
 * @property {Light[]} lights From left to right.
 * @property {number} lightCount At least 1, also when `lights` is empty.
 * @property {object[]} colors From `parsePalette`; 2-6 colors.
 * @property {number} intensity 0-100; sets contrast and event size.
 * @property {number} speed 0.25-4.
 * @property {boolean} reduceFlashing Replaces flashes with slow swells.
 * @property {?{index: number, ageMs: number, periodMs: ?number, steps?: Map}} beat
 *   The latest beat. `steps` is from `planSceneSteps`.
 * @property {{index: number, timeMs: number}[]} triggeredEvents Fired by the user.
 * @property {?string} soundscape Selects the sounds of a motion's events.
 */

/**
 * Returns the preset's effect, or the motion's when `presetKey` is null. An
 * effect is two pure functions of an EffectContext:
 * - `renderLights(context)` returns one `{hue, saturation, brightness}` per light.
 * - `listEvents(context, previousTimeMs)` returns the events with scene time in
 *   (previousTimeMs, timeMs], as `{type, strength, sounds}`. A sound is
 *   `{soundKey, delayMs, volume}`, with `delayMs` in real time.
 */
export function getSceneEffect({presetKey, motion}) {
  return PRESET_EFFECTS[presetKey] ?? MOTION_EFFECTS[motion];
}
