import {createRestartableTimer} from '../../../utils/timers';

const STALL_TIMEOUT_MS = 2000;

/**
 * Runs the microphone and watches for frames that stop without an event.
 * @param {() => void} options.onReset The audio clock will restart.
 * @param {(isStalled: boolean) => void} options.onStallChange
 * @param {() => void} options.onRestartNeeded Runs every 2 s during a stall.
 * @param {() => void} options.onError Runs once per series of failed starts.
 */
export function createMicrophoneCapture({
  microphone,
  logger,
  onFrame,
  onReset,
  onStallChange,
  onRestartNeeded,
  onError,
}) {
  const watchdogTimer = createRestartableTimer(checkForStall);
  let state = 'stopped';
  let lastActivityAt = 0;
  let hasReportedError = false;
  let pendingStartCount = 0;
  // Incremented to invalidate the frames and errors of the previous capture.
  let captureId = 0;

  /** @param {'stopped'|'starting'|'receiving'|'stalled'} nextState */
  function setState(nextState) {
    const wasStalled = state === 'stalled';
    state = nextState;
    if (wasStalled !== (state === 'stalled')) {
      onStallChange(!wasStalled);
    }
  }

  function checkForStall() {
    const remainingMs = lastActivityAt + STALL_TIMEOUT_MS - performance.now();
    watchdogTimer.startTimeout(
      remainingMs > 0 ? remainingMs : STALL_TIMEOUT_MS,
    );
    if (remainingMs > 0) {
      return;
    }
    setState('stalled');
    // A restart would abort a start that is merely slow.
    if (pendingStartCount === 0) {
      onRestartNeeded();
    }
  }

  function handleFrame(frame) {
    lastActivityAt = performance.now();
    hasReportedError = false;
    setState('receiving');
    onFrame(frame);
  }

  /** Starts capture, or restarts it if it has stalled. Never rejects. */
  async function startCapture() {
    if (state === 'starting' || state === 'receiving') {
      return;
    }
    if (state === 'stopped') {
      state = 'starting';
      lastActivityAt = performance.now();
      watchdogTimer.startTimeout(STALL_TIMEOUT_MS);
    }
    captureId += 1;
    const ownCaptureId = captureId;
    onReset();
    pendingStartCount += 1;
    try {
      await microphone.startCapture(frame => {
        if (captureId === ownCaptureId) {
          handleFrame(frame);
        }
      });
    } catch (error) {
      if (captureId === ownCaptureId && !hasReportedError) {
        hasReportedError = true;
        logger.logError('microphone.startCapture', error);
        onError();
      }
    }
    pendingStartCount -= 1;
  }

  async function stopCapture() {
    if (state === 'stopped') {
      return;
    }
    captureId += 1;
    hasReportedError = false;
    watchdogTimer.cancelTimeout();
    setState('stopped');
    onReset();
    // A recorder that fails to stop has already been stopped by the system.
    await microphone
      .stopCapture()
      .catch(error => logger.logError('microphone.stopCapture', error));
  }

  return {
    startCapture,
    stopCapture,
    isReceivingFrames: () => state === 'receiving',
  };
}
