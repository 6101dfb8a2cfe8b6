export const SOUND_FADE_MS = 10000;

/** Plays a soundscape. `onError` runs at most once per loop. */
export function createSoundPlayback({soundscape, logger, onError}) {
  let currentLoop = null;

  function reportFailure(loop, error) {
    if (loop === currentLoop && !loop.hasFailed) {
      loop.hasFailed = true;
      logger.logError('soundscape.play', error);
      onError();
    }
  }

  function playLoop(key) {
    if (currentLoop?.key !== key) {
      const loop = {key, hasFailed: false};
      currentLoop = loop;
      soundscape.playLoop(key).catch(error => reportFailure(loop, error));
    }
  }

  /** Plays a scene event's sound, unless the soundscape is off or paused. */
  function playSound({soundKey, volume}) {
    const loop = currentLoop;
    if (loop) {
      soundscape
        .playOneShot(soundKey, {volume})
        .catch(error => reportFailure(loop, error));
    }
  }

  async function stopSounds() {
    if (currentLoop) {
      currentLoop = null;
      await soundscape.stopAllSounds();
    }
  }

  return {
    playLoop,
    playSound,
    stopSounds,
    fadeOut: () => soundscape.fadeVolume(0, SOUND_FADE_MS),
  };
}
