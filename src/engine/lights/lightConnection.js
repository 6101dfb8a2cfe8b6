import {createRestartableTimer} from '../../utils/timers';
import {getNextBackoffMs, isBackoffError} from './lightErrors';

const MAX_FAILURE_COUNT = 3;
const REQUEST_TIMEOUT_MS = 2000;
const PROBE_INTERVAL_MS = 10000;

/**
 * Keeps one light in the scheduler for as long as it responds. The light is
 * added only once its snapshot is persisted, so it gets no write before then.
 * A light that stops responding is removed, probed, and added again.
 * @param {(task) => Promise} options.enqueueProbe Serializes a queue's probes.
 * @param {() => void} options.onResponsivenessChange
 */
export function openLightConnection({
  light,
  scheduler,
  snapshotManager,
  requestLimiter,
  enqueueProbe,
  onResponsivenessChange,
}) {
  const retryTimer = createRestartableTimer(connectLight);
  const timeoutTimer = createRestartableTimer(checkForTimeout);
  let isResponding = true;
  let failureCount = 0;
  let hasLastWriteFailed = false;
  let backoffMs = 0;
  // Incremented to invalidate the attempt in flight.
  let attemptId = 0;

  function disconnectLight() {
    attemptId += 1;
    retryTimer.cancelTimeout();
    timeoutTimer.cancelTimeout();
    scheduler.removeLight(light.id);
  }

  function setResponding(nextIsResponding) {
    if (isResponding !== nextIsResponding) {
      isResponding = nextIsResponding;
      onResponsivenessChange();
    }
  }

  function markNotResponding() {
    disconnectLight();
    retryTimer.startTimeout(PROBE_INTERVAL_MS);
    setResponding(false);
  }

  function recordSuccess() {
    failureCount = 0;
    setResponding(true);
  }

  function recordFailure(error) {
    if (!isBackoffError(error)) {
      failureCount += 1;
    }
    if (failureCount >= MAX_FAILURE_COUNT) {
      markNotResponding();
    }
  }

  function handleWriteSettled(error) {
    if (error) {
      hasLastWriteFailed = true;
      recordFailure(error);
    } else {
      hasLastWriteFailed = false;
      recordSuccess();
    }
  }

  // A native call can take much longer than 2 s to time out by itself.
  function checkForTimeout() {
    timeoutTimer.startTimeout(REQUEST_TIMEOUT_MS);
    if (
      isResponding &&
      requestLimiter.getRequestAgeMs(light) >= REQUEST_TIMEOUT_MS
    ) {
      recordFailure({code: 'timeout'});
    }
  }

  function handleConnectSuccess(state) {
    backoffMs = 0;
    if (hasLastWriteFailed) {
      // A platform can answer reads from a cache, so only a write shows that the
      // light is back. An unknown power state forces one.
      scheduler.addLight(light, {...state, on: null}, handleWriteSettled);
    } else {
      scheduler.addLight(light, state, handleWriteSettled);
      recordSuccess();
    }
  }

  function handleConnectFailure(error) {
    backoffMs = getNextBackoffMs(backoffMs);
    retryTimer.startTimeout(isResponding ? backoffMs : PROBE_INTERVAL_MS);
    recordFailure(error);
  }

  async function connectLight() {
    disconnectLight();
    timeoutTimer.startTimeout(REQUEST_TIMEOUT_MS);
    const ownAttemptId = attemptId;
    const isCanceled = () => attemptId !== ownAttemptId;
    const takeSnapshot = () => snapshotManager.takeSnapshot(light, isCanceled);
    try {
      const state = await (isResponding
        ? takeSnapshot()
        : enqueueProbe(takeSnapshot));
      if (!isCanceled()) {
        handleConnectSuccess(state);
      }
    } catch (error) {
      if (!isCanceled()) {
        handleConnectFailure(error);
      }
    }
  }

  function updateLight(nextLight) {
    const wasReachable = light.reachable;
    light = nextLight;
    if (light.reachable === wasReachable) {
      scheduler.updateLight(light);
    } else if (light.reachable) {
      connectLight();
    } else {
      markNotResponding();
    }
  }

  if (light.reachable) {
    connectLight();
  } else {
    markNotResponding();
  }

  return {
    updateLight,
    close: disconnectLight,
    getLight: () => light,
    isResponding: () => isResponding,
  };
}
