import {openLightConnection} from './connection/lightConnection';
import {createLightComponents} from './lightComponents';
import {createStatusPublisher} from './lightStatus';
import {createDetachedLights} from './observation/detachedLights';
import {getSnapshotState} from './restore/finalStates';
import {getRestingAttributes} from './restore/finalWrites';
import {createIdleLights} from './restore/idleLights';
import {createLightReleases} from './restore/lightReleases';

/**
 * Owns the set of lights under the engine's control. Every method is
 * idempotent and may be called while an earlier call is still in progress.
 * @param {(status) => void} options.onConnectionsChange Receives the fields of
 *   INITIAL_LIGHT_STATUS.
 * @param {() => void} options.onRestoreFailure Runs once for each failed light.
 */
export function createLightController({
  onConnectionsChange,
  onRestoreFailure,
  ...options
}) {
  const components = createLightComponents({
    ...options,
    onObservation: handleObservation,
    onRefusalChange: reportStatus,
  });
  const {client, snapshotManager, scheduler} = components;
  const connections = new Map();
  const pendingWrites = new Set();
  let request = {lights: []};
  let isForeground = true;

  const releases = createLightReleases({
    ...components,
    isForeground: () => isForeground,
    onFailure: handleReleaseFailure,
    onChange: reportStatus,
  });
  const idleLights = createIdleLights({
    ...components,
    releases,
    isControlled: lightId => connections.has(lightId),
    onChange: reportStatus,
  });
  const detachedLights = createDetachedLights({
    ...components,
    onFalseAlarm: attachLight,
  });
  const publishStatus = createStatusPublisher({
    ...components,
    connections,
    detachedLights,
    idleLights,
    onChange: onConnectionsChange,
  });
  const removeChangeListener = options.lightsService.addChangeListener(
    () => isForeground && idleLights.checkLights(),
  );

  function reportStatus() {
    const lightIds = request.lights.map(light => light.id);
    client.observeLights([...lightIds, ...idleLights.listLightIds()]);
    publishStatus();
  }

  function handleReleaseFailure(light, result) {
    const isNewFailure = idleLights.markUnrestored(light.id);
    if (result === 'unanswered') {
      idleLights.markTimedOut(light.id);
    }
    reportStatus();
    if (isNewFailure) {
      onRestoreFailure?.();
    }
  }

  function handleObservation(observation) {
    const {light, outsideChanges} = observation;
    const connection = connections.get(light.id);
    if (connection?.hasPlayed()) {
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
    reportStatus();
  }

  function openConnection(light) {
    releases.cancelRelease(light.id);
    idleLights.markControlled(light.id);
    const connection = openLightConnection({
      ...components,
      light,
      canPowerOn: () => request.canPowerOn,
      onStateChange: reportStatus,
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
      const restingAttributes = getRestingAttributes(
        light,
        scheduler.getSentState(light.id),
        pauseCommands.find(command => command.lightId === light.id),
      );
      connection.close();
      connections.delete(light.id);
      const {written} = releases.startRelease(light, getFinalState, {
        isResponding,
        restingAttributes,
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
   * Takes control of exactly `lights`, apart from the detached ones. Any other
   * controlled light is restored.
   * @param {string} [options.previewLightId] Controlled even if it is detached.
   * @param {boolean} [options.canPowerOn] False if lights that are off stay off.
   */
  function controlLights(lights, {previewLightId, canPowerOn = true} = {}) {
    request = {lights, previewLightId, canPowerOn};
    detachedLights.retainLights(lights.map(light => light.id));
    const playingLights = lights.filter(
      ({id}) => id === previewLightId || !detachedLights.hasLight(id),
    );
    const removedConnections = [...connections.values()].filter(
      connection =>
        !playingLights.some(light => light.id === connection.getLight().id),
    );
    closeConnections(removedConnections, getSnapshotState);
    for (const light of playingLights) {
      if (connections.has(light.id)) {
        connections.get(light.id).updateLight(light);
      } else {
        openConnection(light);
      }
    }
    releases.setSuspended(false);
    reportStatus();
  }

  function attachLight(snapshot) {
    snapshotManager.replaceSnapshot(snapshot);
    detachedLights.removeLight(snapshot.lightId);
    if (request.lights.length > 0) {
      controlLights(request.lights, request);
    }
    reportStatus();
  }

  /**
   * Gives each controlled light its final state, for a session that may resume.
   * @param {GetFinalState} getFinalState
   * @param {Command[]} [pauseCommands] End a flash on a light with no final state.
   */
  function suspendLights(getFinalState, pauseCommands) {
    request = {lights: []};
    releases.setSuspended(true);
    closeConnections(connections.values(), getFinalState, pauseCommands);
    reportStatus();
  }

  /** Like `suspendLights`, but final. Resolves once the writes are made. */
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
        attachLight(detachedLights.getOwnState(lightId));
      }
    },
    suspendLights,
    releaseLights,
    setForeground,
    checkStoredSnapshots: idleLights.checkLights,
    restoreStoredSnapshots: idleLights.restoreLights,
    dismissStoredSnapshots: idleLights.dismissLights,
    dispose,
  };
}
