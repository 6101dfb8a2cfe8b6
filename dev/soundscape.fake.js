const MAX_RECORDED_ONE_SHOT_COUNT = 1000;

/** The `soundscape` service, which records what would be audible. */
export function createFakeSoundscape() {
  let loopKey = null;
  let fade = null;
  let oneShots = [];
  let isLoadFailing = false;

  function loadSound(key) {
    if (isLoadFailing) {
      throw new Error(`Failed to load sound ${key}`);
    }
  }

  return {
    async playLoop(soundscapeKey) {
      loadSound(soundscapeKey);
      loopKey = soundscapeKey;
    },
    async playOneShot(soundKey, {volume = 1} = {}) {
      loadSound(soundKey);
      oneShots.push({soundKey, volume, playedAt: performance.now()});
      oneShots = oneShots.slice(-MAX_RECORDED_ONE_SHOT_COUNT);
    },
    fadeVolume(targetVolume, durationMs) {
      fade = {targetVolume, durationMs};
    },
    async stopAllSounds() {
      loopKey = null;
      fade = null;
    },

    getLoopKey: () => loopKey,
    getFade: () => fade,
    getOneShots: () => [...oneShots],
    setLoadFailing(nextIsLoadFailing) {
      isLoadFailing = nextIsLoadFailing;
    },
  };
}
