import {getLoopKey, listOneShotKeys} from '../constants/soundscapes';

/**
 * Returns a function that resolves to a soundscape's buffers by sound key. It
 * keeps every buffer, which any audio context can play, because an Android
 * release build decodes each sound through base64 on the JavaScript thread.
 */
export function createBufferLoader(loadAudioBuffer) {
  const buffersByKey = new Map();

  async function loadEntry(soundKey, audioContext) {
    if (!buffersByKey.has(soundKey)) {
      buffersByKey.set(soundKey, await loadAudioBuffer(soundKey, audioContext));
    }
    return [soundKey, buffersByKey.get(soundKey)];
  }

  return async (soundscapeKey, audioContext) => {
    const soundKeys = [
      getLoopKey(soundscapeKey),
      ...listOneShotKeys(soundscapeKey),
    ];
    return new Map(
      await Promise.all(
        soundKeys.map(soundKey => loadEntry(soundKey, audioContext)),
      ),
    );
  };
}
