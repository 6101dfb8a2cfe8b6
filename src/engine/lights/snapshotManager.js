import {getOrCreateValue} from '../../utils/maps';
import {createTaskQueue} from '../../utils/taskQueue';
import {getRestoreAttributes, writeFinalState} from './restore';

/**
 * Takes, restores and deletes snapshots. The operations on one light run in
 * call order, so a snapshot never reads a light in the middle of its restore.
 */
export function createSnapshotManager({
  lightsService,
  requestLimiter,
  snapshotStore,
}) {
  const taskQueues = new Map();
  // Lights known to be in the state of their snapshot. One that a crash left
  // behind is not among them.
  const unmodifiedLightIds = new Set();

  const enqueueTask = (light, task) =>
    getOrCreateValue(taskQueues, light.id, createTaskQueue)(task);

  const getSnapshot = light => snapshotStore.getSnapshots()[light.id];

  /**
   * Reads `light` and persists its snapshot. A stored snapshot is kept, since
   * the light may then be showing an effect.
   * @returns {Promise<?object>} The light's current state, or null if canceled.
   * @throws If the read or the storage write fails.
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

  async function restoreSnapshot(light, options) {
    if (unmodifiedLightIds.has(light.id)) {
      return true;
    }
    const attributes = getRestoreAttributes(light, getSnapshot(light));
    const isRestored = await writeFinalState({...options, attributes});
    if (isRestored) {
      unmodifiedLightIds.add(light.id);
    }
    return isRestored;
  }

  /** Returns whether the snapshot is no longer needed. */
  function applyExitAction(light, {exitAction, canRetry, isCanceled}) {
    const options = {
      lightsService,
      requestLimiter,
      light,
      canRetry,
      isCanceled,
    };
    switch (exitAction) {
      case 'restore':
        return restoreSnapshot(light, options);
      case 'powerOff':
        return writeFinalState({...options, attributes: {on: false}});
      case 'skipRestore':
        return unmodifiedLightIds.has(light.id);
      default:
        return true;
    }
  }

  async function deleteSnapshot(light) {
    unmodifiedLightIds.delete(light.id);
    // After a storage failure the restore is merely offered once more.
    await snapshotStore.deleteSnapshots([light.id]).catch(() => {});
  }

  /**
   * Brings `light` to its final state, then deletes its snapshot unless that
   * failed or `keepSnapshot` is set. Never rejects.
   * @param {ExitAction} options.exitAction
   * @returns {Promise<boolean>} Whether the light reached its final state.
   */
  const releaseLight = (light, options) =>
    enqueueTask(light, async () => {
      if (!getSnapshot(light)) {
        return true;
      }
      const isComplete = await applyExitAction(light, options);
      if (isComplete && !options.keepSnapshot) {
        await deleteSnapshot(light);
      }
      return isComplete;
    });

  return {
    takeSnapshot,
    releaseLight,
    markModified: lightId => unmodifiedLightIds.delete(lightId),
  };
}

/**
 * What happens to a light when the engine stops controlling it.
 * - `restore`: its snapshot is written back.
 * - `powerOff`: it is switched off, after a sleep fade.
 * - `keepState`: it stays as it is, because restoring is disabled.
 * - `skipRestore`: it stays as it is, but an unrestored snapshot stays stored.
 * @typedef {'restore'|'powerOff'|'keepState'|'skipRestore'} ExitAction
 */
