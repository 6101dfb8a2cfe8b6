import {
  getLoopKey,
  SOUND_SAMPLE_RATE,
  SOUNDSCAPES,
} from '../constants/soundscapes';
import {createBufferLoader} from './soundBuffers';
import {createFader} from './soundscapeFader';

const FULL_VOLUME = 1;
const CROSSFADE_MS = 600;
const STOP_FADE_MS = 80;
const MIN_FADE_MS = 20;
// Longer than STOP_FADE_MS, so that buffered output plays before the close.
const CLOSE_DELAY_MS = 250;

function createSource(audioContext, buffer, destination) {
  const source = audioContext.createBufferSource();
  source.buffer = buffer;
  source.connect(destination);
  return source;
}

/** Fades in a soundscape's loop. Its one-shots share the returned fader. */
function startTrack({audioContext, masterFader}, soundscapeKey, buffers) {
  const fader = createFader(audioContext, masterFader.node, 0);
  fader.rampVolume(FULL_VOLUME, CROSSFADE_MS);
  const loopBuffer = buffers.get(getLoopKey(soundscapeKey));
  const loopSources = SOUNDSCAPES[soundscapeKey].loopPlaybackRates.map(
    playbackRate => {
      const source = createSource(audioContext, loopBuffer, fader.node);
      source.loop = true;
      source.playbackRate.value = playbackRate;
      // Copies that start at one offset comb-filter each other.
      source.start(0, Math.random() * loopBuffer.duration);
      return source;
    },
  );
  return {fader, buffers, loopSources};
}

function waitForStopFade(loopSource) {
  return new Promise(resolve => {
    setTimeout(resolve, CLOSE_DELAY_MS);
    if (loopSource) {
      // Android suspends timers in the background, but react-native-audio-api
      // still delivers this event.
      loopSource.onEnded = resolve;
    }
  });
}

/**
 * Plays soundscapes through the Web Audio interface. An audio context exists
 * only from `playLoop` until `stopAllSounds`.
 * @param {object} dependencies
 * @param {(options: {sampleRate: number}) => AudioContext} dependencies.createAudioContext
 * @param {(soundKey: string, audioContext: AudioContext) => Promise<AudioBuffer>} dependencies.loadAudioBuffer
 *   Must decode at `audioContext.sampleRate`: react-native-audio-api does not
 *   resample a buffer during playback.
 */
export function createSoundscapeService({
  createAudioContext,
  loadAudioBuffer,
  logger,
}) {
  const loadBuffers = createBufferLoader(loadAudioBuffer);
  let output = null;
  let track = null;
  let masterVolume = FULL_VOLUME;
  let latestRequestId = 0;

  function createOutput() {
    // Resampling at decode time would leave a discontinuity at the loop point.
    const audioContext = createAudioContext({sampleRate: SOUND_SAMPLE_RATE});
    const masterFader = createFader(
      audioContext,
      audioContext.destination,
      masterVolume,
    );
    return {audioContext, masterFader};
  }

  function stopTrack(fadeMs) {
    if (!track) {
      return;
    }
    const endSeconds = track.fader.rampVolume(0, fadeMs);
    track.loopSources.forEach(source => source.stop(endSeconds));
    track = null;
  }

  /**
   * Stops every sound, cancels loads in flight and resets the volume. Resolves
   * when the audio context is closed; never rejects.
   */
  async function stopAllSounds() {
    latestRequestId += 1;
    masterVolume = FULL_VOLUME;
    if (!output) {
      return;
    }
    const {audioContext, masterFader} = output;
    const loopSource = track?.loopSources[0];
    output = null;
    // The master fade also covers a previous track that is still fading out.
    masterFader.rampVolume(0, STOP_FADE_MS);
    stopTrack(STOP_FADE_MS);
    await waitForStopFade(loopSource);
    // The context is already silent, so a failed close needs no recovery.
    await audioContext
      .close()
      .catch(error => logger.logError('soundscape.closeOutput', error));
  }

  /**
   * Replaces the current loop and preloads the new one's one-shots. Rejects if
   * a sound fails to load or the output fails to start, unless a later call
   * has superseded this one.
   */
  async function playLoop(soundscapeKey) {
    latestRequestId += 1;
    const requestId = latestRequestId;
    const isCurrentRequest = () => requestId === latestRequestId;
    stopTrack(CROSSFADE_MS);
    try {
      output ??= createOutput();
      const buffers = await loadBuffers(soundscapeKey, output.audioContext);
      if (isCurrentRequest()) {
        await output.audioContext.resume();
      }
      if (isCurrentRequest()) {
        track = startTrack(output, soundscapeKey, buffers);
      }
    } catch (error) {
      if (isCurrentRequest()) {
        stopAllSounds();
        throw error;
      }
    }
  }

  /**
   * Plays one of the current soundscape's one-shots. It is dropped if it is not
   * loaded or the output is suspended, since it would sound after its light.
   */
  async function playOneShot(soundKey, {volume = FULL_VOLUME} = {}) {
    const buffer = track?.buffers.get(soundKey);
    if (!buffer || output.audioContext.state !== 'running') {
      return;
    }
    const fader = createFader(output.audioContext, track.fader.node, volume);
    createSource(output.audioContext, buffer, fader.node).start();
  }

  /** Ramps the volume of all sounds linearly to `targetVolume`, 0-1. */
  function fadeVolume(targetVolume, durationMs) {
    masterVolume = targetVolume;
    output?.masterFader.rampVolume(
      targetVolume,
      Math.max(durationMs, MIN_FADE_MS),
    );
  }

  return {playLoop, playOneShot, fadeVolume, stopAllSounds};
}
