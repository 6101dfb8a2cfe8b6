/** The sample rate of every sound asset and of the playback context, in Hz. */
export const SOUND_SAMPLE_RATE = 24000;

const listVariantKeys = (name, variantCount) =>
  Array.from({length: variantCount}, (_, index) => `${name}_${index + 1}`);

/** The sound keys of each one-shot's variants. A key is also a file name. */
export const ONE_SHOT_KEYS = {
  nearThunder: listVariantKeys('near_thunder', 3),
  farThunder: listVariantKeys('far_thunder', 3),
  crackle: listVariantKeys('crackle', 4),
  creak: listVariantKeys('creak', 4),
  gust: listVariantKeys('gust', 2),
  whistle: listVariantKeys('whistle', 3),
  bang: listVariantKeys('bang', 3),
  sparkle: listVariantKeys('sparkle', 2),
  surf: listVariantKeys('surf', 3),
};

// Effects and the synthesis script share these, to align sound with light.
export const WHISTLE_DURATION_MS = 1200;
export const SURF_ATTACK_MS = 900;

// Two copies of a loop at different rates drift apart, so their sum does not
// repeat with the file. A rhythmic loop has one copy.
const LAYERED_RATES = [1, 0.87];
const SINGLE_RATE = [1];

/**
 * The looping soundscapes, by the key that `Scene.soundscape` stores.
 * `oneShotNames` are keys of ONE_SHOT_KEYS; the first accompanies the events
 * of a scene that is not a preset.
 */
export const SOUNDSCAPES = {
  storm: {
    name: 'Storm',
    icon: 'weather-lightning',
    description: 'Rain and thunder',
    loopPlaybackRates: LAYERED_RATES,
    oneShotNames: ['nearThunder', 'farThunder'],
  },
  fire: {
    name: 'Fire',
    icon: 'fire',
    description: 'A crackling fire',
    loopPlaybackRates: LAYERED_RATES,
    oneShotNames: ['crackle'],
  },
  haunted: {
    name: 'Eerie',
    icon: 'ghost',
    description: 'Wind, a low drone and creaks',
    loopPlaybackRates: LAYERED_RATES,
    oneShotNames: ['creak', 'gust'],
  },
  fireworks: {
    name: 'Fireworks',
    icon: 'firework',
    description: 'Whistles, bangs and crackles',
    loopPlaybackRates: LAYERED_RATES,
    oneShotNames: ['bang', 'whistle', 'sparkle'],
  },
  rain: {
    name: 'Rain',
    icon: 'weather-pouring',
    description: 'Soft rain',
    loopPlaybackRates: LAYERED_RATES,
    oneShotNames: [],
  },
  wind: {
    name: 'Wind',
    icon: 'weather-windy',
    description: 'Soft wind',
    loopPlaybackRates: LAYERED_RATES,
    oneShotNames: [],
  },
  waves: {
    name: 'Waves',
    icon: 'waves',
    description: 'Surf on the shore',
    loopPlaybackRates: LAYERED_RATES,
    oneShotNames: ['surf'],
  },
  projector: {
    name: 'Projector',
    icon: 'filmstrip',
    description: 'A whirring projector',
    loopPlaybackRates: SINGLE_RATE,
    oneShotNames: [],
  },
  city: {
    name: 'City',
    icon: 'city-variant',
    description: 'A city at night',
    loopPlaybackRates: LAYERED_RATES,
    oneShotNames: [],
  },
};

export const getLoopKey = soundscapeKey => `${soundscapeKey}_loop`;

export const listOneShotKeys = soundscapeKey =>
  SOUNDSCAPES[soundscapeKey].oneShotNames.flatMap(name => ONE_SHOT_KEYS[name]);
