import {isMatchingState, pickAttributes} from '../lightStates';
import {hasFinalStateExpired} from './snapshotValidity';

/**
 * Tracks the lights that have no connection or Release, but still have a stored
 * snapshot, a DimmedRecord or a timeout.
 * @param {(lightId) => boolean} options.isControlled
 * @param {() => void} options.onChange
 */
export function createIdleLights({
  client,
  snapshotManager,
  releases,
  dimmedLights,
  isControlled,
  onChange,
}) {
  const unrestoredLightIds = new Set();
  const timedOutLightIds = new Set();

  const isIdle = lightId =>
    !isControlled(lightId) && !releases.hasRelease(lightId);

  const listLightIds = () => [
    ...new Set([
      ...snapshotManager.listLightIds(),
      ...dimmedLights.listLightIds(),
      ...timedOutLightIds,
    ]),
  ];

  const listUnrestoredLightIds = () =>
    snapshotManager
      .listLightIds()
      .filter(lightId => unrestoredLightIds.has(lightId));

  function discardExpiredFinalState(lightId) {
    const snapshot = snapshotManager.getSnapshot(lightId);
    if (hasFinalStateExpired(snapshot)) {
      snapshotManager.replaceSnapshot({...snapshot, finalState: undefined});
    }
  }

  /** Returns whether the light was not already listed as unrestored. */
  function markUnrestored(lightId) {
    discardExpiredFinalState(lightId);
    const snapshot = snapshotManager.getSnapshot(lightId);
    const isNew =
      snapshot && !snapshot.finalState && !unrestoredLightIds.has(lightId);
    if (isNew) {
      unrestoredLightIds.add(lightId);
    }
    return isNew;
  }

  /** @param {?LightState} state Null if the light cannot be read. */
  function validateSnapshot(light, state) {
    const snapshot = snapshotManager.getSnapshot(light.id);
    if (!snapshot || !isIdle(light.id)) {
      return;
    }
    const expected = pickAttributes(light, snapshot.finalState ?? snapshot);
    const isReached =
      state && isMatchingState(expected, pickAttributes(light, state));
    if (isReached || !snapshotManager.hasValidSnapshot(light, state)) {
      snapshotManager.deleteSnapshot(light.id);
    } else {
      markUnrestored(light.id);
    }
  }

  /** @param {Observation} observation */
  function handleObservation({light, state}) {
    timedOutLightIds.delete(light.id);
    validateSnapshot(light, state);
    if (!snapshotManager.getSnapshot(light.id)) {
      dimmedLights.discardStaleRecord(light.id, state);
    }
  }

  const readLight = light =>
    client
      .readLight(light, () => isControlled(light.id))
      .catch(() => validateSnapshot(light, null));

  async function checkLight(light) {
    await readLight(light);
    const {finalState} = snapshotManager.getSnapshot(light.id) ?? {};
    // Unlike a restore, a sleep timer's final state is written without a prompt.
    if (finalState && isIdle(light.id)) {
      releases.startRelease(light, () => finalState, {isResponding: false});
    }
    onChange();
  }

  /** Reads each idle light, and deletes its records if they are no longer valid. */
  async function checkLights() {
    snapshotManager
      .listLightIds()
      .filter(id => hasFinalStateExpired(snapshotManager.getSnapshot(id)))
      .forEach(id => releases.cancelRelease(id));
    releases.retryReleases();
    // Expires the snapshots of unlisted lights, which are never read.
    snapshotManager
      .listLightIds()
      .filter(id => isIdle(id) && !snapshotManager.hasValidSnapshot({id}, null))
      .forEach(id => snapshotManager.deleteSnapshot(id));
    const lights = await client.findLights(listLightIds().filter(isIdle));
    await Promise.all(lights.map(checkLight));
  }

  return {
    handleObservation,
    checkLights,
    readLight,
    markUnrestored,
    markControlled: lightId => unrestoredLightIds.delete(lightId),
    markTimedOut: lightId => timedOutLightIds.add(lightId),
    listLightIds,
    listUnrestoredLightIds,
    listTimedOutLightIds: () => [...timedOutLightIds],
  };
}
