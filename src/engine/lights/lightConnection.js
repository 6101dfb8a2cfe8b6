import {createRestartableTimer} from '../../utils/timers';
import {getNextBackoffMs, isBackoffError} from './lightErrors';

const MAX_FAILURE_COUNT = 3;
const PROBE_INTERVAL_MS = 10000;

/**
 * Keeps one light in the scheduler for as long as it responds. The light is
 * added only once its snapshot is persisted, so it gets no write before then.
 * A light that stops responding is removed, probed, and added again.
 * @param {(task) => Promise} options.enqueueProbe Serializes a bridge's probes.
 * @param {() => void} options.onResponsivenessChange
 */
export function openLightConnection({
  light,
  scheduler,
  snapshotManager,
  enqueueProbe,
  onResponsivenessChange,
}) {
  const retryTimer = createRestartableTimer(connectLight);
  let isResponding = true;
  let failureCount = 0;
  let backoffMs = 0;
  // Incremented to invalidate the attempt in flight.
  let attemptId = 0;

  function disconnectLight() {
    attemptId += 1;
    retryTimer.cancel();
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
    retryTimer.start(PROBE_INTERVAL_MS);
    setResponding(false);
  }

  function recordResult(error) {
    if (!error) {
      failureCount = 0;
    } else if (!isBackoffError(error)) {
      failureCount += 1;
    }
    if (failureCount >= MAX_FAILURE_COUNT) {
      markNotResponding();
    }
  }

  function handleConnectSuccess(state) {
    failureCount = 0;
    backoffMs = 0;
    scheduler.addLight(light, state, recordResult);
    setResponding(true);
  }

  function handleConnectFailure(error) {
    backoffMs = getNextBackoffMs(backoffMs);
    retryTimer.start(isResponding ? backoffMs : PROBE_INTERVAL_MS);
    recordResult(error);
  }

  async function connectLight() {
    disconnectLight();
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
