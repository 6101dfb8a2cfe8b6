import {isShallowEqual} from '../../utils/equality';
import {getOrCreateValue} from '../../utils/maps';
import {createTaskQueue} from '../../utils/taskQueue';
import {createCommandScheduler} from './commandScheduler';
import {getSnapshotState} from './finalStates';
import {openLightConnection} from './lightConnection';
import {createRequestLimiter} from './requestLimiter';
import {createSnapshotManager} from './snapshotManager';

/**
 * Owns the set of lights under the engine's control. Every method is
 * idempotent and may be called while an earlier call is still in progress.
 * @param {({unresponsiveLightIds, isBlockedByStorage}) => void} options.onConnectionsChange
 *   `isBlockedByStorage`: no light can play until a snapshot is persisted.
 */
export function createLightController({
  lightsService,
  snapshotStore,
  logger,
  onStateSent,
  onConnectionsChange,
}) {
  const requestLimiter = createRequestLimiter();
  const snapshotManager = createSnapshotManager({
    lightsService,
    requestLimiter,
    snapshotStore,
    logger,
  });
  const scheduler = createCommandScheduler({
    lightsService,
    requestLimiter,
    logger,
    onStateSent(light, state) {
      snapshotManager.markModified(light.id);
      onStateSent(light, state);
    },
  });
  const connections = new Map();
  // The `{connection, release}` of each light that has been given its final
  // state and still has its snapshot, by light id.
  const suspendedLights = new Map();
  // Concurrent probes that time out would take all of a queue's capacity.
  const probeQueues = new Map();
  const pendingReleases = new Set();
  let unresponsiveLightIds = [];

  function reportConnections() {
    const lightIds = [...connections.keys()].filter(
      id => !connections.get(id).isResponding(),
    );
    if (!isShallowEqual(unresponsiveLightIds, lightIds)) {
      unresponsiveLightIds = lightIds;
    }
    const states = [...connections.values()].map(connection =>
      connection.getState(),
    );
    onConnectionsChange({
      unresponsiveLightIds,
      isBlockedByStorage:
        states.includes('unsaved') && !states.includes('connected'),
    });
  }

  function openConnection(light) {
    suspendedLights.delete(light.id);
    connections.set(
      light.id,
      openLightConnection({
        light,
        scheduler,
        snapshotManager,
        requestLimiter,
        logger,
        enqueueProbe: getOrCreateValue(
          probeQueues,
          light.queueId,
          createTaskQueue,
        ),
        onStateChange: reportConnections,
      }),
    );
    reportConnections();
  }

  const startRelease = (light, getFinalState, {canRetry}) =>
    snapshotManager.releaseLight(light, getFinalState, {
      canRetry,
      // A light that is controlled again keeps its snapshot instead.
      isCanceled: () => connections.has(light.id),
    });

  function closeConnections(closingConnections, getFinalState) {
    // Responding lights come first, so that timeouts do not delay their restore.
    const sortedConnections = [...closingConnections].sort(
      (first, second) =>
        Number(second.isResponding()) - Number(first.isResponding()),
    );
    for (const connection of sortedConnections) {
      const light = connection.getLight();
      connection.close();
      connections.delete(light.id);
      const release = startRelease(light, getFinalState, {
        canRetry: connection.isResponding(),
      });
      suspendedLights.set(light.id, {connection, release});
    }
    reportConnections();
  }

  function deleteSuspendedSnapshots() {
    for (const {connection, release} of suspendedLights.values()) {
      const deletion = snapshotManager.deleteReleasedSnapshot(
        connection.getLight(),
        release,
      );
      // A session does not wait for the timeout of a light that is not responding.
      if (connection.isResponding()) {
        pendingReleases.add(deletion);
        deletion.then(() => pendingReleases.delete(deletion));
      }
    }
    suspendedLights.clear();
  }

  /** Takes control of exactly `lights`. Any other controlled light is restored. */
  function controlLights(lights) {
    const lightIds = new Set(lights.map(light => light.id));
    const removedConnections = [...connections.values()].filter(
      connection => !lightIds.has(connection.getLight().id),
    );
    closeConnections(removedConnections, getSnapshotState);
    for (const light of lights) {
      const connection = connections.get(light.id);
      if (!connection) {
        openConnection(light);
      } else if (connection.getLight() !== light) {
        connection.updateLight(light);
      }
    }
    deleteSuspendedSnapshots();
  }

  /**
   * Gives each controlled light its final state, and keeps its snapshot for a resume.
   * @param {GetFinalState} getFinalState
   */
  const suspendLights = getFinalState =>
    closeConnections(connections.values(), getFinalState);

  /**
   * Suspends the controlled lights, then deletes the snapshot of each suspended
   * light that reaches its final state. Resolves when each is done or failed.
   * @param {GetFinalState} getFinalState
   */
  async function releaseLights(getFinalState) {
    suspendLights(getFinalState);
    deleteSuspendedSnapshots();
    await Promise.all(pendingReleases);
  }

  async function restoreStoredSnapshot(light) {
    const release = startRelease(light, getSnapshotState, {canRetry: true});
    await snapshotManager.deleteReleasedSnapshot(light, release);
    return release;
  }

  /** Restores the snapshots that a crash or a failed write left behind. */
  async function restoreStoredSnapshots() {
    // These lights may no longer be selected, so the whole home is listed.
    const homeLights = await lightsService.list().catch(error => {
      logger.logError('lights.list', error);
      return [];
    });
    const lightIds = Object.keys(snapshotStore.getSnapshots()).filter(
      id => !connections.has(id) && !suspendedLights.has(id),
    );
    const results = await Promise.all(
      lightIds.map(id => {
        const light = homeLights.find(homeLight => homeLight.id === id);
        return light ? restoreStoredSnapshot(light) : false;
      }),
    );
    return {failedLightIds: lightIds.filter((id, index) => !results[index])};
  }

  return {
    scheduler,
    controlLights,
    suspendLights,
    releaseLights,
    restoreStoredSnapshots,
  };
}
