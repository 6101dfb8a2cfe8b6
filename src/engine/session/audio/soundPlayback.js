import {VOLUME} from '../../../constants/limits';

export const SOUND_FADE_MS = 10000;
// Long enough that the steps of a slider drag do not click.
const VOLUME_RAMP_MS = 100;

// A square law approximates perceived loudness: 50% is 12 dB below 100%.
const convertVolumeToGain = volume => (volume / VOLUME.max) ** 2;

/** Plays a soundscape. `onError` runs at most once per loop. */
export function createSoundPlayback({soundscape, logger, onError}) {
  let currentLoop = null;
  let masterVolume = VOLUME.max;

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

  /** Sets the volume of the loop and its one-shots, in percent. */
  function setVolume(volume = VOLUME.default) {
    if (volume !== masterVolume) {
      masterVolume = volume;
      soundscape.fadeVolume(convertVolumeToGain(volume), VOLUME_RAMP_MS);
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
      // `stopAllSounds` resets the service's volume.
      masterVolume = VOLUME.max;
      await soundscape.stopAllSounds();
    }
  }

  return {
    playLoop,
    playSound,
    setVolume,
    stopSounds,
    hasFailed: () => currentLoop?.hasFailed === true,
    fadeOut: () => soundscape.fadeVolume(0, SOUND_FADE_MS),
  };
}
