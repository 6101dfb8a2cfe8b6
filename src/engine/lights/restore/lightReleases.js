import {createRestartableTimer} from '../../../utils/timers';
import {pickAttributes} from '../lightStates';
import {createFinalWrite} from './finalStateWriter';

const RETRY_INTERVAL_MS = 10000;

const isRequestFailure = result =>
  result === 'refused' || result === 'unanswered';

/**
 * Gives each released light its final state, and deletes its snapshot once it
 * is there. A light that does not answer is retried while the app is open.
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
  const releases = new Map();
  const retryTimer = createRestartableTimer(retryReleases);
  // A suspended session keeps the snapshots of the lights that it did not restore.
  const keptLightIds = new Set();
  let isSuspended = false;
  let isRetryEnabled = true;

  async function completeRelease({light, finalState, isRestore}) {
    if (isRestore) {
      dimmedLights.reviewLight(light.id, finalState);
    } else if (finalState) {
      dimmedLights.recordReportedBrightness(light.id, finalState);
    }
    if (isSuspended && !isRestore) {
      keptLightIds.add(light.id);
    } else {
      await snapshotManager.deleteSnapshot(light.id, {isOwnState: isRestore});
    }
    onChange();
  }

  function planRelease(release, snapshot, getFinalState) {
    const {light} = release;
    release.finalState = getFinalState(snapshot, light);
    release.isRestore = release.finalState === snapshot;
    if (release.finalState && !release.isRestore) {
      const ownState = dimmedLights.getOwnState(snapshot);
      const finalState = pickAttributes(light, getFinalState(ownState, light));
      release.finalState = finalState;
      snapshotManager.markModified(light.id);
      // Stored, so that the next launch finishes this instead of a restore.
      snapshotManager.replaceSnapshot({...snapshot, finalState});
      dimmedLights.recordFinalState(light.id, ownState, finalState);
    }
  }

  async function makeVisibleChange(release, getFinalState, options) {
    const {light, isCanceled} = release;
    const {isResponding, restingAttributes} = options;
    const snapshot = snapshotManager.getSnapshot(light.id);
    if (!snapshot || isCanceled()) {
      return;
    }
    planRelease(release, snapshot, getFinalState);
    const {finalState, isRestore} = release;
    if (!finalState && restingAttributes) {
      await client
        .writeLight(light, restingAttributes, {isCanceled, isFinal: true})
        .catch(error => logger.logError('lights.writeRestingState', error));
    }
    if (finalState && (!isRestore || snapshotManager.isModified(light.id))) {
      const finalWrite = createFinalWrite({
        client,
        observer,
        logger,
        ...release,
      });
      release.finalWrite = finalWrite;
      // The read finds an unreported outside change. Outside the foreground
      // there is no time for it, since HomeKit soon refuses writes.
      if (isResponding && isForeground()) {
        await finalWrite.readLight();
      }
      if (isResponding || !isForeground()) {
        await finalWrite.writeState();
      }
    }
    const result = release.finalWrite?.getResult() ?? 'reached';
    if (result === 'reached' && !isCanceled()) {
      await completeRelease(release);
    } else if (!isResponding && !isCanceled()) {
      reportFailure(release, result);
    }
  }

  function reportFailure({light}, result) {
    if (isForeground() && isRetryEnabled) {
      onFailure(light, result);
      if (isRequestFailure(result) && !retryTimer.isPending()) {
        retryTimer.startTimeout(RETRY_INTERVAL_MS);
      }
    }
  }

  /** Resolves to false if the light did not reach its final state. */
  async function verifyRelease(release) {
    const {light, finalWrite, isCanceled} = release;
    release.isVerifying = true;
    const result = await finalWrite?.verifyState();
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
      reportFailure(release, result);
      return false;
    }
    return true;
  }

  /**
   * @param {GetFinalState} getFinalState
   * @param {boolean} options.isResponding
   * @param {?object} [options.restingAttributes] Written if there is no final state.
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
      makeVisibleChange(release, getFinalState, options),
    );
    return {written, verified: written.then(() => verifyRelease(release))};
  }

  async function retryRelease(release) {
    const {light, finalWrite, isCanceled} = release;
    if (isCanceled() || !isRequestFailure(finalWrite?.getResult())) {
      return;
    }
    if (!snapshotManager.hasValidSnapshot(light, null)) {
      removeRelease(light.id);
      await snapshotManager.deleteSnapshot(light.id);
      onChange();
      return;
    }
    await finalWrite.checkState();
    if (isCanceled() || release.isVerifying) {
      return;
    }
    if (isRequestFailure(finalWrite.getResult())) {
      reportFailure(release, finalWrite.getResult());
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

  /** Stops writing to a light, and leaves its snapshot as it is. */
  function cancelRelease(lightId) {
    removeRelease(lightId);
    keptLightIds.delete(lightId);
  }

  function setSuspended(nextIsSuspended) {
    isSuspended = nextIsSuspended;
    if (!isSuspended) {
      keptLightIds.forEach(lightId => snapshotManager.deleteSnapshot(lightId));
      keptLightIds.clear();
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
    hasRelease: lightId => releases.has(lightId) || keptLightIds.has(lightId),
  };
}
