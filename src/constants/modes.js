export const BEAT_SYNC_MODE_ID = 'beat-sync';

export const BEAT_PATTERNS = [
  'auto',
  'pulse',
  'chase',
  'alternate',
  'wave',
  'sparkle',
  'colorOnly',
];

export const PACES = ['half', 'normal', 'double'];

export const MOTIONS = ['pulse', 'flicker', 'flash', 'drift', 'static'];

/** The loop that the soundscape toggle offers for a scene saved without one. */
export const SOUNDSCAPE_BY_MOTION = {
  pulse: 'waves',
  flicker: 'fire',
  flash: 'rain',
  drift: 'wind',
  static: 'rain',
};
