import {openLightConnection} from './connection/lightConnection';
import {createLightComponents} from './lightComponents';
import {createStatusPublisher} from './lightStatus';
import {createDetachedLights} from './observation/detachedLights';
import {getSnapshotState} from './restore/finalStates';
import {getPauseAttributes} from './restore/finalWrites';
import {createIdleLights} from './restore/idleLights';
import {createLightReleases} from './restore/lightReleases';
import {createManualRestore} from './restore/manualRestore';

/**
 * Owns the set of lights under the engine's control. Every method is
 * idempotent and may be called while an earlier call is still in progress.
 * @param {(status) => void} options.onStatusChange Receives the fields of
 *   INITIAL_LIGHT_STATUS.
 * @param {() => void} options.onRestoreFailure Runs once for each failed light.
 */
export function createLightController({
  onStatusChange,
  onRestoreFailure,
  ...options
}) {
  const components = createLightComponents({
    ...options,
    onObservation: handleObservation,
    onRefusalChange: updateStatus,
  });
  const {client, snapshotManager, scheduler} = components;
  const connections = new Map();
  const pendingWrites = new Set();
  // The arguments of the latest `controlLights` call.
  let selection = {lights: []};
  let isForeground = true;

  const releases = createLightReleases({
    ...components,
    isForeground: () => isForeground,
    onFailure: handleReleaseFailure,
    onChange: updateStatus,
  });
  const idleOptions = {
    ...components,
    releases,
    isControlled: lightId => connections.has(lightId),
    onChange: updateStatus,
  };
  const idleLights = createIdleLights(idleOptions);
  const manualRestore = createManualRestore({...idleOptions, idleLights});
  const detachedLights = createDetachedLights({
    ...components,
    onFalsePositive: attachLight,
  });
  const publishStatus = createStatusPublisher({
    ...components,
    connections,
    detachedLights,
    idleLights,
    onChange: onStatusChange,
  });
  const removeChangeListener = options.lightsService.addChangeListener(
    () => isForeground && idleLights.checkLights(),
  );

  function updateStatus() {
    const lightIds = selection.lights.map(light => light.id);
    client.observeLights([...lightIds, ...idleLights.listLightIds()]);
    publishStatus();
  }

  function handleReleaseFailure(light, result) {
    const isNewFailure = idleLights.markUnrestored(light.id);
    if (result === 'unanswered') {
      idleLights.markTimedOut(light.id);
    }
    updateStatus();
    if (isNewFailure) {
      onRestoreFailure?.();
    }
  }

  function handleObservation(observation) {
    const {light, outsideChanges} = observation;
    const connection = connections.get(light.id);
    if (connection?.hasConnected()) {
      if (connection.acceptObservation(observation)) {
        return;
      }
      connection.close();
      connections.delete(light.id);
      detachedLights.detachLight(
        observation,
        snapshotManager.getSnapshot(light.id),
      );
    } else if (detachedLights.hasLight(light.id)) {
      detachedLights.handleObservation(observation);
    }
    if (outsideChanges.length > 0) {
      releases.cancelRelease(light.id);
      snapshotManager.deleteSnapshot(light.id);
    }
    idleLights.handleObservation(observation);
    updateStatus();
  }

  function openConnection(light) {
    releases.cancelRelease(light.id);
    idleLights.markControlled(light.id);
    const connection = openLightConnection({
      ...components,
      light,
      canPowerOn: () => selection.canPowerOn,
      onStateChange: updateStatus,
    });
    connections.set(light.id, connection);
  }

  function closeConnections(
    closingConnections,
    getFinalState,
    pauseCommands = [],
  ) {
    // Responding lights come first, so that timeouts do not delay their restore.
    const sortedConnections = [...closingConnections].sort(
      (first, second) =>
        Number(second.isResponding()) - Number(first.isResponding()),
    );
    for (const connection of sortedConnections) {
      const light = connection.getLight();
      const isResponding = connection.isResponding();
      const pauseAttributes = getPauseAttributes(
        light,
        scheduler.getSentState(light.id),
        pauseCommands.find(command => command.lightId === light.id),
      );
      connection.close();
      connections.delete(light.id);
      const {written} = releases.startRelease(light, getFinalState, {
        isResponding,
        pauseAttributes,
        queueLightCount: sortedConnections.filter(
          other => other.getLight().queueId === light.queueId,
        ).length,
      });
      // A session does not wait for the timeout of a light that is not responding.
      if (isResponding) {
        pendingWrites.add(written);
        written.then(() => pendingWrites.delete(written));
      } else {
        idleLights.markTimedOut(light.id);
      }
    }
  }

  /**
   * Connects each of `lights` that is not detached, and restores every other
   * controlled light.
   * @param {string} [options.previewLightId] Controlled even if it is detached.
   * @param {boolean} [options.canPowerOn] False if lights that are off stay off.
   */
  function controlLights(lights, {previewLightId, canPowerOn = true} = {}) {
    selection = {lights, previewLightId, canPowerOn};
    detachedLights.retainLights(lights.map(light => light.id));
    const attachedLights = lights.filter(
      ({id}) => id === previewLightId || !detachedLights.hasLight(id),
    );
    const removedConnections = [...connections.values()].filter(
      connection =>
        !attachedLights.some(light => light.id === connection.getLight().id),
    );
    closeConnections(removedConnections, getSnapshotState);
    for (const light of attachedLights) {
      if (connections.has(light.id)) {
        connections.get(light.id).updateLight(light);
      } else {
        openConnection(light);
      }
    }
    releases.setSuspended(false);
    updateStatus();
  }

  function attachLight(snapshot) {
    snapshotManager.replaceSnapshot(snapshot);
    detachedLights.removeLight(snapshot.lightId);
    if (selection.lights.length > 0) {
      controlLights(selection.lights, selection);
    }
    updateStatus();
  }

  /**
   * Releases each controlled light, for a session that may resume.
   * @param {GetFinalState} getFinalState
   * @param {Command[]} [pauseCommands] End a flash if the final state is null.
   */
  function suspendLights(getFinalState, pauseCommands) {
    selection = {lights: []};
    releases.setSuspended(true);
    closeConnections(connections.values(), getFinalState, pauseCommands);
    updateStatus();
  }

  /** Like `suspendLights`, for a session that ends. Resolves after the writes. */
  async function releaseLights(getFinalState, pauseCommands) {
    detachedLights.retainLights([]);
    suspendLights(getFinalState, pauseCommands);
    releases.setSuspended(false);
    await Promise.all(pendingWrites);
  }

  function setForeground(nextIsForeground) {
    const hasReturned = nextIsForeground && !isForeground;
    isForeground = nextIsForeground;
    if (hasReturned) {
      idleLights.checkLights();
    }
  }

  /** Stops observing and retrying. A release in progress still finishes. */
  function dispose() {
    removeChangeListener();
    client.dispose();
    releases.stopRetrying();
  }

  return {
    scheduler,
    controlLights,
    rejoinLight(lightId) {
      if (detachedLights.hasLight(lightId)) {
        attachLight(detachedLights.getOriginalState(lightId));
      }
    },
    suspendLights,
    releaseLights,
    setForeground,
    checkStoredSnapshots: idleLights.checkLights,
    restoreStoredSnapshots: manualRestore.restoreLights,
    dismissStoredSnapshots: manualRestore.dismissLights,
    dispose,
  };
}
