import {STEP_MS} from '../tracker/resampler';

// Music with drums typically measures -22 to -12 dB.
const MAX_PERCUSSION_DB = -24;
// Music that has no drums after this long is an acoustic song.
const MAX_DURATION_MS = 20000;
// Music that follows a longer time without any is a new song.
const MAX_NON_MUSIC_MS = 5000;

/**
 * Finds an intro, which has no louder music to be compared with: the start of a
 * song, until its drums enter.
 */
export function createIntroDetector() {
  let musicMs = 0;
  let nonMusicMs = 0;
  let hasEnded = false;

  /** Call once per step. */
  function addLevels({percussionDb}, isMusic) {
    nonMusicMs = isMusic ? 0 : nonMusicMs + STEP_MS;
    if (isMusic) {
      musicMs += STEP_MS;
      hasEnded ||=
        percussionDb > MAX_PERCUSSION_DB || musicMs > MAX_DURATION_MS;
    } else if (nonMusicMs > MAX_NON_MUSIC_MS) {
      musicMs = 0;
      hasEnded = false;
    }
  }

  function endIntro() {
    hasEnded = true;
  }

  return {addLevels, endIntro, isIntro: () => musicMs > 0 && !hasEnded};
}
