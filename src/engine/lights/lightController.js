import {isShallowEqual} from '../../utils/equality';
import {getOrCreateValue} from '../../utils/maps';
import {createTaskQueue} from '../../utils/taskQueue';
import {createCommandScheduler} from './commandScheduler';
import {openLightConnection} from './lightConnection';
import {createRequestLimiter} from './requestLimiter';
import {createSnapshotManager} from './snapshotManager';

/**
 * Owns the set of lights under the engine's control. Every method is
 * idempotent and may be called while an earlier call is still in progress.
 */
export function createLightController({
  lightsService,
  snapshotStore,
  onStateSent,
  onUnresponsiveLightsChange,
}) {
  const requestLimiter = createRequestLimiter();
  const snapshotManager = createSnapshotManager({
    lightsService,
    requestLimiter,
    snapshotStore,
  });
  const scheduler = createCommandScheduler({
    lightsService,
    requestLimiter,
    onStateSent(light, state) {
      snapshotManager.markModified(light.id);
      onStateSent(light, state);
    },
  });
  const connections = new Map();
  // Closed connections whose snapshots are kept for a resume.
  const suspendedConnections = new Map();
  // Concurrent probes that time out would take all of a queue's capacity.
  const probeQueues = new Map();
  const pendingReleases = new Set();
  let unresponsiveLightIds = [];

  function reportUnresponsiveLights() {
    const lightIds = [...connections.keys()].filter(
      id => !connections.get(id).isResponding(),
    );
    if (!isShallowEqual(unresponsiveLightIds, lightIds)) {
      unresponsiveLightIds = lightIds;
      onUnresponsiveLightsChange(lightIds);
    }
  }

  const startRelease = (light, options) =>
    snapshotManager.releaseLight(light, {
      ...options,
      // A light that is controlled again keeps its snapshot instead.
      isCanceled: () => connections.has(light.id),
    });

  function closeConnection(connection, {exitAction, keepSnapshot = false}) {
    const light = connection.getLight();
    connection.close();
    connections.delete(light.id);
    const wasSuspended = suspendedConnections.delete(light.id);
    if (keepSnapshot) {
      suspendedConnections.set(light.id, connection);
    }
    // A suspended light has had its restore attempts already.
    const isRepeatedRestore = wasSuspended && exitAction === 'restore';
    const release = startRelease(light, {
      exitAction: isRepeatedRestore ? 'skipRestore' : exitAction,
      keepSnapshot,
      canRetry: connection.isResponding(),
    });
    // A session does not wait for the timeout of a light that is not responding.
    if (connection.isResponding()) {
      pendingReleases.add(release);
      release.then(() => pendingReleases.delete(release));
    }
    reportUnresponsiveLights();
  }

  function openConnection(light) {
    suspendedConnections.delete(light.id);
    connections.set(
      light.id,
      openLightConnection({
        light,
        scheduler,
        snapshotManager,
        requestLimiter,
        enqueueProbe: getOrCreateValue(
          probeQueues,
          light.queueId,
          createTaskQueue,
        ),
        onResponsivenessChange: reportUnresponsiveLights,
      }),
    );
    reportUnresponsiveLights();
  }

  // Responding lights come first, so that timeouts do not delay their restore.
  const sortConnections = unsortedConnections =>
    [...unsortedConnections].sort(
      (first, second) =>
        Number(second.isResponding()) - Number(first.isResponding()),
    );

  const listAllConnections = () =>
    sortConnections([
      ...connections.values(),
      ...suspendedConnections.values(),
    ]);

  /** Takes control of exactly `lights`. Any other controlled light is restored. */
  function controlLights(lights) {
    const lightIds = new Set(lights.map(light => light.id));
    for (const connection of listAllConnections()) {
      if (!lightIds.has(connection.getLight().id)) {
        closeConnection(connection, {exitAction: 'restore'});
      }
    }
    for (const light of lights) {
      const connection = connections.get(light.id);
      if (!connection) {
        openConnection(light);
      } else if (connection.getLight() !== light) {
        connection.updateLight(light);
      }
    }
  }

  /** Applies `exitAction` to every light, but keeps the snapshots. */
  function suspendLights(exitAction) {
    for (const connection of sortConnections(connections.values())) {
      closeConnection(connection, {exitAction, keepSnapshot: true});
    }
  }

  /** Applies `exitAction` to every light. Resolves when each is done or failed. */
  async function releaseLights(exitAction) {
    for (const connection of listAllConnections()) {
      closeConnection(connection, {exitAction});
    }
    await Promise.all(pendingReleases);
  }

  /** Restores the snapshots that a crash or a failed write left behind. */
  async function restoreStoredSnapshots() {
    // These lights may no longer be selected, so the whole home is listed.
    const homeLights = await lightsService.list().catch(() => []);
    const lightIds = Object.keys(snapshotStore.getSnapshots()).filter(
      id => !connections.has(id) && !suspendedConnections.has(id),
    );
    const results = await Promise.all(
      lightIds.map(id => {
        const light = homeLights.find(homeLight => homeLight.id === id);
        return light
          ? startRelease(light, {exitAction: 'restore', canRetry: true})
          : false;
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
