import {RADII} from './theme';

const RAIN = {
  particleCount: 14,
  area: {left: 0, top: -25, width: 115, height: 100},
  travel: {x: -48, y: 270},
  swayDistance: 0,
  durationMs: 900,
  particleStyle: {
    width: 1.5,
    height: 26,
    borderRadius: RADII.round,
    backgroundColor: '#CFE2FF80',
  },
};

const SPARKS = {
  particleCount: 6,
  area: {left: 28, top: 42, width: 44, height: 26},
  travel: {x: 18, y: -210},
  swayDistance: 12,
  durationMs: 3600,
  particleStyle: {
    width: 4,
    height: 5,
    borderRadius: RADII.round,
    backgroundColor: '#FFDF8A',
    boxShadow: '0 0 6px 2px #FF7A1AB3',
  },
};

const SNOW = {
  particleCount: 10,
  area: {left: -5, top: -5, width: 105, height: 75},
  travel: {x: 20, y: 170},
  swayDistance: 14,
  durationMs: 7000,
  particleStyle: {
    width: 6,
    height: 6,
    borderRadius: RADII.round,
    backgroundColor: '#FFFFFFD9',
  },
};

const STARS = {
  particleCount: 5,
  area: {left: 4, top: 14, width: 92, height: 46},
  travel: {x: 0, y: -16},
  swayDistance: 3,
  durationMs: 10000,
  particleStyle: {
    width: 4,
    height: 4,
    borderRadius: RADII.round,
    backgroundColor: '#FFE9B8',
    boxShadow: '0 0 8px 3px #FFB86680',
  },
};

/**
 * The particle effects over the presets' artwork, by presetKey. Each layer's
 * `particleCount` particles start in `area` (percent of the artwork) and move
 * by `travel` (points) in `durationMs`.
 */
export const PARTICLE_EFFECTS = {
  storm: {
    ...RAIN,
    travel: {x: 96, y: 300},
    durationMs: 620,
    area: {...RAIN.area, left: -25, width: 125},
  },
  'rainy-night': RAIN,
  campfire: SPARKS,
  candlelight: {
    ...SPARKS,
    particleCount: 3,
    area: {left: 18, top: 34, width: 64, height: 18},
    travel: {x: 0, y: -130},
    durationMs: 6500,
  },
  christmas: SNOW,
  'night-light': STARS,
};
