import alea from 'alea';
import {
  getLoopKey,
  ONE_SHOT_KEYS,
  SOUNDSCAPES,
  WHISTLE_DURATION_MS,
} from '../../src/constants/soundscapes';
import {masterLoop, masterOneShot} from './dsp/mastering';
import {synthesizeCity} from './loops/city';
import {synthesizeFire} from './loops/fire';
import {synthesizeFireworks} from './loops/fireworks';
import {synthesizeHaunted} from './loops/haunted';
import {synthesizeProjector} from './loops/projector';
import {synthesizeRain} from './loops/rain';
import {synthesizeStorm} from './loops/storm';
import {synthesizeWaves} from './loops/waves';
import {synthesizeWind} from './loops/wind';
import {synthesizeBang} from './oneShots/bang';
import {synthesizeCrackle} from './oneShots/crackle';
import {synthesizeCreak} from './oneShots/creak';
import {synthesizeGust} from './oneShots/gust';
import {synthesizeSparkle} from './oneShots/sparkle';
import {synthesizeSurf} from './oneShots/surf';
import {synthesizeFarThunder, synthesizeNearThunder} from './oneShots/thunder';
import {synthesizeWhistle} from './oneShots/whistle';

// `lufs` is the mean loudness of all copies of the loop together. A loop under
// frequent one-shots is quieter, so that the complete scenes match.
const LOOP_DEFINITIONS = {
  storm: {synthesize: synthesizeStorm, durationSeconds: 12, lufs: -26},
  fire: {synthesize: synthesizeFire, durationSeconds: 14, lufs: -25},
  haunted: {synthesize: synthesizeHaunted, durationSeconds: 14, lufs: -24},
  fireworks: {synthesize: synthesizeFireworks, durationSeconds: 9, lufs: -28},
  rain: {synthesize: synthesizeRain, durationSeconds: 16, lufs: -24},
  wind: {synthesize: synthesizeWind, durationSeconds: 15, lufs: -24},
  waves: {synthesize: synthesizeWaves, durationSeconds: 12, lufs: -27},
  projector: {synthesize: synthesizeProjector, durationSeconds: 4, lufs: -25},
  city: {synthesize: synthesizeCity, durationSeconds: 16, lufs: -24},
};

// `lufs` is the maximum momentary loudness.
const ONE_SHOT_DEFINITIONS = {
  nearThunder: {
    synthesize: synthesizeNearThunder,
    durationSeconds: 6,
    lufs: -14,
  },
  farThunder: {synthesize: synthesizeFarThunder, durationSeconds: 6, lufs: -15},
  crackle: {synthesize: synthesizeCrackle, durationSeconds: 0.9, lufs: -20},
  creak: {synthesize: synthesizeCreak, durationSeconds: 2, lufs: -18},
  gust: {synthesize: synthesizeGust, durationSeconds: 4, lufs: -18},
  whistle: {
    synthesize: synthesizeWhistle,
    durationSeconds: WHISTLE_DURATION_MS / 1000,
    lufs: -20,
  },
  bang: {synthesize: synthesizeBang, durationSeconds: 2.2, lufs: -15},
  sparkle: {synthesize: synthesizeSparkle, durationSeconds: 1.7, lufs: -21},
  surf: {synthesize: synthesizeSurf, durationSeconds: 6, lufs: -15},
};

// The sound key is the seed, so editing one sound leaves the others unchanged.
const synthesizeSignal = (soundKey, {synthesize, durationSeconds}) =>
  synthesize({random: alea(soundKey), durationSeconds});

function describeLoop(soundscapeKey) {
  const soundKey = getLoopKey(soundscapeKey);
  const definition = LOOP_DEFINITIONS[soundscapeKey];
  const copyCount = SOUNDSCAPES[soundscapeKey].loopPlaybackRates.length;
  const copyLufs = definition.lufs - 10 * Math.log10(copyCount);
  return {
    soundKey,
    renderSignal: () =>
      masterLoop(synthesizeSignal(soundKey, definition), copyLufs),
  };
}

function describeOneShots(oneShotName) {
  const definition = ONE_SHOT_DEFINITIONS[oneShotName];
  return ONE_SHOT_KEYS[oneShotName].map(soundKey => ({
    soundKey,
    renderSignal: () =>
      masterOneShot(synthesizeSignal(soundKey, definition), definition.lufs),
  }));
}

/** Lists `{soundKey, renderSignal}` for every sound that the app ships. */
export const listSounds = () => [
  ...Object.keys(SOUNDSCAPES).map(describeLoop),
  ...Object.keys(ONE_SHOT_KEYS).flatMap(describeOneShots),
];
