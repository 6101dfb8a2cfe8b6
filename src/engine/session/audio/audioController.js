import {isShallowEqual} from '../../../utils/equality';
import {createTaskQueue} from '../../../utils/taskQueue';
import {createMicrophoneCapture} from './microphoneCapture';
import {createSoundPlayback} from './soundPlayback';

const NO_AUDIO = {
  captureMode: null,
  loopKey: null,
  volume: undefined,
  sessionId: null,
  isFading: false,
  isPaused: false,
};

/**
 * Brings the audio session, the microphone and the soundscape to a target:
 * - `captureMode`: 'required', 'optional' (only with permission) or null.
 * - `loopKey`: the soundscape, or null. `isFading` fades it out.
 * - `volume`: the soundscape's, in percent.
 * - `sessionId`: a change reloads a soundscape that has failed.
 * - `isPaused`: stops both, but keeps the audio session active, because iOS
 *   reports a call only to an active session.
 */
export function createAudioController({
  services,
  onFrame,
  onCaptureReset,
  onStallChange,
  onError,
}) {
  const {audioSession, logger, microphone, soundscape} = services;
  const enqueueTask = createTaskQueue();
  const playback = createSoundPlayback({
    soundscape,
    logger,
    onError: () => onError('sound_failed'),
  });
  const capture = createMicrophoneCapture({
    microphone,
    logger,
    onFrame,
    onReset: onCaptureReset,
    onStallChange,
    onRestartNeeded: reactivateAudio,
    onError() {
      if (target.captureMode === 'required') {
        onError('microphone_failed');
      }
    },
  });
  let target = NO_AUDIO;
  // Null when the system may have deactivated the audio session.
  let activeCategory = 'none';

  async function isCaptureAllowed(captureMode) {
    if (captureMode !== 'optional') {
      return captureMode === 'required';
    }
    const status = await microphone
      .getPermissionStatus()
      .catch(error => logger.logError('microphone.getPermissionStatus', error));
    return status === 'granted';
  }

  async function activateCategory(category) {
    if (category === activeCategory) {
      return;
    }
    activeCategory = category;
    try {
      await audioSession.setAudioCategory(category);
    } catch (error) {
      logger.logError('audioSession.setAudioCategory', error);
      // Capture and playback fail next, and report it.
      activeCategory = null;
    }
  }

  // Each change of the target enqueues this again, so a stale run returns early.
  async function applyTarget() {
    const ownTarget = target;
    const {captureMode, loopKey, volume, isFading, isPaused} = ownTarget;
    const shouldCapture = await isCaptureAllowed(captureMode);
    const playbackCategory = loopKey ? 'playback' : 'none';
    await activateCategory(shouldCapture ? 'record' : playbackCategory);
    if (target !== ownTarget || isPaused) {
      return;
    }
    if (loopKey && !isFading) {
      playback.setVolume(volume);
      playback.playLoop(loopKey);
    }
    if (shouldCapture) {
      capture.startCapture();
    }
  }

  // The audio session may change only after its streams have stopped.
  const blockQueueUntil = promise => enqueueTask(() => promise);

  function reactivateAudio() {
    activeCategory = null;
    enqueueTask(applyTarget);
  }

  /** Stops the streams that `nextTarget` excludes, and enqueues the other changes. */
  function updateTarget(nextTarget) {
    if (isShallowEqual(target, nextTarget)) {
      return;
    }
    const previousTarget = target;
    target = nextTarget;
    if (target.isPaused || target.captureMode === null) {
      blockQueueUntil(capture.stopCapture());
    }
    // Only a stop resets the volume after a fade.
    const hasFadeEnded = previousTarget.isFading && !target.isFading;
    const shouldReload =
      playback.hasFailed() && target.sessionId !== previousTarget.sessionId;
    if (target.isPaused || !target.loopKey || hasFadeEnded || shouldReload) {
      blockQueueUntil(playback.stopSounds());
    } else if (target.isFading && !previousTarget.isFading) {
      playback.fadeOut();
    }
    if (previousTarget.isPaused && activeCategory !== 'none') {
      activeCategory = null;
    }
    enqueueTask(applyTarget);
  }

  return {
    updateTarget,
    playSound: playback.playSound,
    isReceivingFrames: capture.isReceivingFrames,
    /** Resolves once the latest target has been applied. */
    waitUntilApplied: () => enqueueTask(() => {}),
  };
}
