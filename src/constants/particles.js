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
};
