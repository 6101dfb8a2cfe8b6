import {getOrCreateValue} from '../../utils/maps';
import {createTaskQueue} from '../../utils/taskQueue';
import {writeFinalState} from './restore';

/**
 * Takes, restores and deletes snapshots. The operations on one light run in
 * call order, so a snapshot never reads a light in the middle of its restore.
 */
export function createSnapshotManager({
  lightsService,
  requestLimiter,
  snapshotStore,
  logger,
}) {
  const taskQueues = new Map();
  // Lights known to be in the state of their snapshot. Excludes snapshots from
  // an earlier launch.
  const unmodifiedLightIds = new Set();

  const enqueueTask = (light, task) =>
    getOrCreateValue(taskQueues, light.id, createTaskQueue)(task);

  const getSnapshot = light => snapshotStore.getSnapshots()[light.id];

  /**
   * Reads `light` and persists its snapshot. A stored snapshot is kept, since
   * the light may then be showing an effect.
   * @returns {Promise<?LightState>} The light's current state, or null if canceled.
   * @throws The error of the read, or the store's with code `storage_failed`.
   */
  const takeSnapshot = (light, isCanceled) =>
    enqueueTask(light, async () => {
      const state = await requestLimiter.runRequest(light, () =>
        isCanceled() ? null : lightsService.read(light.id),
      );
      if (isCanceled()) {
        return null;
      }
      let snapshot = getSnapshot(light);
      if (!snapshot) {
        snapshot = {...state, lightId: light.id, takenAt: Date.now()};
        unmodifiedLightIds.add(light.id);
      }
      // A stored snapshot is saved again in case its storage write had failed.
      await snapshotStore.saveSnapshots([snapshot]);
      return state;
    });

  /**
   * Brings `light` to its final state. Never rejects.
   * @param {GetFinalState} getFinalState
   * @returns {Promise<boolean>} False if the light did not reach that state.
   */
  const releaseLight = (light, getFinalState, {canRetry, isCanceled}) =>
    enqueueTask(light, async () => {
      const snapshot = getSnapshot(light);
      const finalState = snapshot && getFinalState(snapshot, light);
      const isRestore = finalState === snapshot;
      if (!finalState || (isRestore && unmodifiedLightIds.has(light.id))) {
        return true;
      }
      unmodifiedLightIds.delete(light.id);
      const isReleased = await writeFinalState({
        lightsService,
        requestLimiter,
        logger,
        light,
        finalState,
        canRetry,
        isCanceled,
      });
      if (isReleased && isRestore) {
        unmodifiedLightIds.add(light.id);
      }
      return isReleased;
    });

  /**
   * Deletes the snapshot of `light` unless its release failed. Never rejects.
   * @param {Promise<boolean>} release The result of `releaseLight`.
   */
  const deleteReleasedSnapshot = (light, release) =>
    enqueueTask(light, async () => {
      if ((await release) && getSnapshot(light)) {
        unmodifiedLightIds.delete(light.id);
        await snapshotStore
          .deleteSnapshots([light.id])
          .catch(error => logger.logError('snapshots.delete', error));
      }
    });

  return {
    takeSnapshot,
    releaseLight,
    deleteReleasedSnapshot,
    markModified: lightId => unmodifiedLightIds.delete(lightId),
  };
}
