import {createRestartableTimer} from '../../../utils/timers';
import {getNextBackoffMs, isRefusalError} from './backoff';
import {createLightPolling} from './lightPolling';
import {
  getInitialState,
  getLostAttributes,
  UNKNOWN_ATTRIBUTES,
} from './sentState';

const MAX_FAILURE_COUNT = 3;
const REQUEST_TIMEOUT_MS = 2000;
const PROBE_INTERVAL_MS = 10000;
// A platform can list a bulb as reachable before it reports its power-on state.
const POWER_ON_REPORT_WINDOW_MS = 4000;

/**
 * - `connecting`: the light is being read and its snapshot persisted.
 * - `unsaved`: it responds, but storage refused its snapshot. This is retried.
 * - `connected`: it is in the scheduler.
 * - `probing`: it is not responding, and is read every PROBE_INTERVAL_MS.
 * - `verifying`: it answered a probe after a failed write. It is in the
 *   scheduler, and counts as responding once a write succeeds.
 * @typedef {'connecting'|'unsaved'|'connected'|'probing'|'verifying'} ConnectionState
 */

/**
 * Keeps one light in the scheduler for as long as it responds. The light is
 * added only once its snapshot is persisted, so it gets no write before then.
 * @param {(light, task) => Promise} options.enqueueProbe Serializes a queue's probes.
 * @param {() => boolean} options.canPowerOn Whether a snapshot may power it on.
 * @param {() => void} options.onStateChange
 */
export function openLightConnection({
  light,
  client,
  observer,
  canPowerOn,
  scheduler,
  snapshotManager,
  requestLimiter,
  logger,
  enqueueProbe,
  onStateChange,
}) {
  const retryTimer = createRestartableTimer(connectLight);
  const timeoutTimer = createRestartableTimer(checkForTimeout);
  const getLight = () => observer.applyFloor(light);
  const history = observer.getHistory(light.id);
  const polling = createLightPolling({getLight, client, observer, scheduler});
  /** @type {ConnectionState} */
  let state = 'connecting';
  let hasConnected = false;
  let reconnectedAt = -Infinity;
  let failureCount = 0;
  let hasLastWriteFailed = false;
  let backoffMs = 0;
  // Incremented to invalidate the attempt in flight.
  let attemptId = 0;

  const isResponding = () => state !== 'probing' && state !== 'verifying';

  function setState(nextState) {
    if (state !== nextState) {
      state = nextState;
      onStateChange();
    }
  }

  function disconnectLight() {
    attemptId += 1;
    retryTimer.cancelTimeout();
    timeoutTimer.cancelTimeout();
    polling.stopPolling();
    scheduler.removeLight(light.id);
  }

  function startProbing() {
    disconnectLight();
    retryTimer.startTimeout(PROBE_INTERVAL_MS);
    setState('probing');
  }

  function recordSuccess() {
    failureCount = 0;
    setState('connected');
  }

  function recordFailure(error) {
    if (!isRefusalError(error)) {
      failureCount += 1;
    }
    if (failureCount >= MAX_FAILURE_COUNT) {
      startProbing();
    }
  }

  function handleWriteSettled(error) {
    hasLastWriteFailed = error !== null;
    if (error) {
      recordFailure(error);
    } else {
      recordSuccess();
    }
  }

  // A native call can take much longer than REQUEST_TIMEOUT_MS to reject.
  function checkForTimeout() {
    timeoutTimer.startTimeout(REQUEST_TIMEOUT_MS);
    if (
      isResponding() &&
      requestLimiter.getRequestAgeMs(light) >= REQUEST_TIMEOUT_MS
    ) {
      recordFailure({code: 'timeout'});
    }
  }

  function handleConnectSuccess(lightState) {
    const initialState = getInitialState(light, lightState, history);
    const isVerifying = !isResponding() && hasLastWriteFailed;
    if (!isResponding()) {
      reconnectedAt = performance.now();
    }
    backoffMs = 0;
    hasConnected = true;
    // A platform can answer reads from a cache, so an unknown power state
    // forces a write.
    scheduler.addLight(
      getLight(),
      isVerifying ? {...initialState, on: null} : initialState,
      handleWriteSettled,
    );
    polling.startPolling();
    if (isVerifying) {
      setState('verifying');
    } else {
      recordSuccess();
    }
  }

  /**
   * Accepts a change that can be the power-on state of a bulb that lost power,
   * and returns whether it did. For a light in the scheduler, it marks the sent
   * attributes as unknown, so that they are written again.
   */
  function acceptPowerOnState() {
    const isLateReport =
      performance.now() - reconnectedAt < POWER_ON_REPORT_WINDOW_MS;
    if (isLateReport && scheduler.getSentState(light.id)) {
      scheduler.correctState(getLight(), UNKNOWN_ATTRIBUTES);
    }
    return isLateReport || state === 'probing';
  }

  /**
   * Resends the attributes of lost writes. Returns false if the light must be
   * detached because of an outside change.
   * @param {Observation} observation
   */
  function acceptObservation(observation) {
    if (observation.outsideChanges.length > 0) {
      return observation.state.on && acceptPowerOnState();
    }
    const sentState = scheduler.getSentState(light.id);
    const attributes =
      sentState && getLostAttributes(observation, sentState, history);
    if (attributes) {
      scheduler.correctState(getLight(), attributes);
    }
    return true;
  }

  function scheduleRetry() {
    backoffMs = getNextBackoffMs(backoffMs);
    retryTimer.startTimeout(backoffMs);
  }

  function handleConnectFailure(error) {
    if (error.code === 'storage_failed') {
      scheduleRetry();
      setState('unsaved');
    } else if (isResponding()) {
      logger.logError('lights.read', error);
      scheduleRetry();
      recordFailure(error);
    } else {
      // Not logged: the probes of one unpowered light would fill the log.
      startProbing();
    }
  }

  async function connectLight() {
    disconnectLight();
    timeoutTimer.startTimeout(REQUEST_TIMEOUT_MS);
    const ownAttemptId = attemptId;
    const isCanceled = () => attemptId !== ownAttemptId;
    const takeSnapshot = () =>
      snapshotManager.takeSnapshot(light, {
        isCanceled,
        canPowerOn: canPowerOn(),
      });
    try {
      const lightState = await (isResponding()
        ? takeSnapshot()
        : enqueueProbe(light, takeSnapshot));
      if (!isCanceled()) {
        handleConnectSuccess(lightState);
      }
    } catch (error) {
      if (!isCanceled()) {
        handleConnectFailure(error);
      }
    }
  }

  function updateLight(nextLight) {
    if (nextLight === light) {
      return;
    }
    const wasReachable = light.reachable;
    const hasQueueChanged = light.queueId !== nextLight.queueId;
    light = nextLight;
    if (wasReachable && !light.reachable) {
      startProbing();
    } else if (
      hasQueueChanged ||
      (!wasReachable && light.reachable && state === 'probing')
    ) {
      connectLight();
    } else {
      scheduler.updateLight(getLight());
    }
  }

  if (light.reachable) {
    connectLight();
  } else {
    startProbing();
  }

  return {
    updateLight,
    close: disconnectLight,
    getLight,
    acceptObservation,
    hasConnected: () => hasConnected,
    getState: () => state,
    isResponding,
  };
}
