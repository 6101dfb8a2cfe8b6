import {createRestartableTimer} from '../../../utils/timers';
import {createFinalStateWriter} from './finalStateWriter';
import {createReleasePlanner} from './releasePlanner';
import {hasFinalStateExpired} from './snapshotValidity';

const RETRY_INTERVAL_MS = 10000;
// A bridge writes this many whole final states before HomeKit refuses writes.
const MAX_BACKGROUND_LIGHT_COUNT = 5;

const isRequestFailure = result =>
  result === 'refused' || result === 'unanswered';

/**
 * One light's transition from the engine's control to its final state.
 * @typedef {object} Release
 * @property {Light} light
 * @property {() => boolean} isCanceled
 * @property {?LightAttributes} [finalState] Null for no write.
 * @property {boolean} [isRestore] Whether `finalState` is the snapshot.
 * @property {object} [writer] From `createFinalStateWriter`, if a write is needed.
 * @property {boolean} [isVerifying]
 * @property {boolean} [isRetrying]
 */

/**
 * Writes each released light's final state, and deletes its snapshot once a
 * read confirms that state. Failed requests are retried in the foreground.
 * @param {(light, result: FinalWriteResult) => void} options.onFailure
 * @param {() => void} options.onChange Runs when a light reaches its state.
 */
export function createLightReleases({
  client,
  observer,
  snapshotManager,
  dimmedLights,
  logger,
  enqueueProbe,
  isForeground,
  onFailure,
  onChange,
}) {
  const {planRelease} = createReleasePlanner({
    observer,
    snapshotManager,
    dimmedLights,
  });
  const releases = new Map();
  const retryTimer = createRestartableTimer(retryReleases);
  // A suspended session keeps the snapshots of the lights that it did not restore.
  const retainedLightIds = new Set();
  let isSuspended = false;
  let isRetryEnabled = true;

  async function completeRelease({light, finalState, isRestore}) {
    if (isRestore) {
      dimmedLights.discardStaleRecord(light.id, finalState);
    } else if (finalState) {
      dimmedLights.recordReportedBrightness(light.id, finalState);
    }
    if (isSuspended && !isRestore) {
      retainedLightIds.add(light.id);
    } else {
      await snapshotManager.deleteSnapshot(light.id, {isRestored: isRestore});
    }
    onChange();
  }

  async function writeFinalState(release, getFinalState, options) {
    const {light, isCanceled} = release;
    const {isResponding, pauseAttributes, queueLightCount = 1} = options;
    const snapshot = snapshotManager.getSnapshot(light.id);
    if (!snapshot || isCanceled()) {
      return;
    }
    planRelease(release, snapshot, getFinalState, {
      isTimeLimited:
        !isForeground() && queueLightCount > MAX_BACKGROUND_LIGHT_COUNT,
    });
    const {finalState, isRestore} = release;
    if (!finalState && pauseAttributes) {
      await client
        .writeLight(light, pauseAttributes, {isCanceled, isFinal: true})
        .catch(error => logger.logError('lights.writeRestingState', error));
    }
    if (finalState && (!isRestore || snapshotManager.isModified(light.id))) {
      const writer = createFinalStateWriter({
        client,
        observer,
        logger,
        ...release,
      });
      release.writer = writer;
      // The read finds an unreported outside change. Outside the foreground
      // there is no time for it, since HomeKit soon refuses writes.
      if (isResponding && isForeground()) {
        await writer.readLight();
      }
      if (isResponding || !isForeground()) {
        await writer.writeState();
      }
    }
    const result = release.writer?.getResult() ?? 'reached';
    if (result === 'reached' && !isCanceled()) {
      await completeRelease(release);
    } else if (!isResponding && !isCanceled()) {
      handleFailure(release, result);
    }
  }

  function handleFailure({light}, result) {
    if (isForeground() && isRetryEnabled) {
      onFailure(light, result);
      if (isRequestFailure(result) && !retryTimer.isPending()) {
        retryTimer.startTimeout(RETRY_INTERVAL_MS);
      }
    }
  }

  /** Resolves to false if the light did not reach its final state. */
  async function verifyRelease(release) {
    const {light, writer, isCanceled} = release;
    release.isVerifying = true;
    const result = await writer?.verifyState();
    release.isVerifying = false;
    if (isCanceled()) {
      return true;
    }
    if (!isRequestFailure(result)) {
      removeRelease(light.id);
    }
    if (result === 'reached') {
      await completeRelease(release);
    } else if (result) {
      handleFailure(release, result);
      return false;
    }
    return true;
  }

  /**
   * @param {GetFinalState} getFinalState
   * @param {boolean} options.isResponding
   * @param {?object} [options.pauseAttributes] Written if there is no final state.
   * @param {number} [options.queueLightCount] Lights of its queue released at once.
   * @returns {{written: Promise, verified: Promise<boolean>}} Neither rejects.
   *   `written` involves no delay. A canceled release counts as verified.
   */
  function startRelease(light, getFinalState, options) {
    const release = {
      light,
      isCanceled: () => releases.get(light.id) !== release,
    };
    releases.set(light.id, release);
    const written = snapshotManager.enqueueTask(light.id, () =>
      writeFinalState(release, getFinalState, options),
    );
    return {written, verified: written.then(() => verifyRelease(release))};
  }

  async function retryRelease(release) {
    const {light, writer, isCanceled} = release;
    if (isCanceled() || !isRequestFailure(writer?.getResult())) {
      return;
    }
    if (!snapshotManager.hasValidSnapshot(light, null)) {
      removeRelease(light.id);
      await snapshotManager.deleteSnapshot(light.id);
      onChange();
      return;
    }
    if (hasFinalStateExpired(snapshotManager.getSnapshot(light.id))) {
      removeRelease(light.id);
      onFailure(light, writer.getResult());
      return;
    }
    await writer.checkState();
    if (isCanceled() || release.isVerifying) {
      return;
    }
    if (isRequestFailure(writer.getResult())) {
      handleFailure(release, writer.getResult());
    } else {
      verifyRelease(release);
    }
  }

  /** Retries each release whose last request failed. */
  function retryReleases() {
    retryTimer.cancelTimeout();
    releases.forEach(async release => {
      if (isForeground() && !release.isRetrying) {
        release.isRetrying = true;
        await enqueueProbe(release.light, () => retryRelease(release));
        release.isRetrying = false;
      }
    });
  }

  function removeRelease(lightId) {
    releases.delete(lightId);
    if (releases.size === 0) {
      retryTimer.cancelTimeout();
    }
  }

  /** Stops writing to a light, and keeps its snapshot. */
  function cancelRelease(lightId) {
    removeRelease(lightId);
    retainedLightIds.delete(lightId);
  }

  function setSuspended(nextIsSuspended) {
    isSuspended = nextIsSuspended;
    if (!isSuspended) {
      retainedLightIds.forEach(lightId =>
        snapshotManager.deleteSnapshot(lightId),
      );
      retainedLightIds.clear();
    }
  }

  return {
    startRelease,
    retryReleases,
    cancelRelease,
    setSuspended,
    stopRetrying() {
      isRetryEnabled = false;
      retryTimer.cancelTimeout();
    },
    hasRelease: lightId =>
      releases.has(lightId) || retainedLightIds.has(lightId),
  };
}
