export const BEAT_SYNC_MODE_ID = 'beat-sync';

export const BEAT_PATTERNS = ['auto', 'pulse', 'chase', 'alternate'];

export const MOTIONS = ['pulse', 'flicker', 'flash', 'drift', 'static'];
