import {isMatchingState, pickAttributes} from '../lightStates';
import {getSnapshotState} from './finalStates';

/**
 * Looks after the lights that no session controls, but for which one has left
 * something open: a stored snapshot, a sleep timer's dim state, or a timeout.
 * @param {(lightId) => boolean} options.isControlled
 * @param {() => void} options.onChange
 */
export function createIdleLights({
  client,
  snapshotStore,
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

  const listStoredLightIds = () => Object.keys(snapshotStore.getSnapshots());

  const listLightIds = () => [
    ...new Set([
      ...listStoredLightIds(),
      ...dimmedLights.listLightIds(),
      ...timedOutLightIds,
    ]),
  ];

  const listUnrestoredLightIds = () =>
    listStoredLightIds().filter(lightId => unrestoredLightIds.has(lightId));

  /** Returns whether the light was not already listed as unrestored. */
  function markUnrestored(lightId) {
    const snapshot = snapshotManager.getSnapshot(lightId);
    const isNew =
      snapshot && !snapshot.finalState && !unrestoredLightIds.has(lightId);
    if (isNew) {
      unrestoredLightIds.add(lightId);
    }
    return isNew;
  }

  /** @param {?LightState} state Null if the light cannot be read. */
  function reviewSnapshot(light, state) {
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
    reviewSnapshot(light, state);
    if (!snapshotManager.getSnapshot(light.id)) {
      dimmedLights.reviewLight(light.id, state);
    }
  }

  const readLight = light =>
    client
      .readLight(light, () => isControlled(light.id))
      .catch(() => reviewSnapshot(light, null));

  async function checkLight(light) {
    await readLight(light);
    const {finalState} = snapshotManager.getSnapshot(light.id) ?? {};
    // The user asked for the end of a sleep timer, so it needs no prompt.
    if (finalState && isIdle(light.id)) {
      releases.startRelease(light, () => finalState, {isResponding: false});
    }
    onChange();
  }

  /** Reads each such light, and drops whatever no longer applies to it. */
  async function checkLights() {
    releases.retryReleases();
    // Covers the lights that have left the home, which are never read.
    listStoredLightIds()
      .filter(id => isIdle(id) && !snapshotManager.hasValidSnapshot({id}, null))
      .forEach(id => snapshotManager.deleteSnapshot(id));
    const lights = await client.findLights(listLightIds().filter(isIdle));
    await Promise.all(lights.map(checkLight));
  }

  /** Resolves to false if the light did not reach its own state. */
  async function restoreLight(light) {
    const state = await readLight(light);
    if (isControlled(light.id)) {
      return true;
    }
    if (dimmedLights.listOfferedLightIds().includes(light.id)) {
      if (!state) {
        return false;
      }
      const {ownState} = dimmedLights.getRecord(light.id);
      await snapshotManager.prepareRestore(light, {...ownState, on: state.on});
    }
    if (isControlled(light.id)) {
      return true;
    }
    const {written, verified} = releases.startRelease(light, getSnapshotState, {
      isResponding: light.reachable,
    });
    await written;
    const isRestored = !snapshotManager.getSnapshot(light.id);
    return isRestored || (light.reachable && verified);
  }

  const listRestorableLightIds = () =>
    [
      ...listStoredLightIds().filter(
        lightId => !snapshotManager.getSnapshot(lightId).finalState,
      ),
      ...dimmedLights.listOfferedLightIds(),
    ].filter(lightId => !isControlled(lightId));

  async function restoreLights() {
    const lightIds = listRestorableLightIds();
    const lights = await client.findLights(lightIds);
    const results = await Promise.all(lights.map(restoreLight));
    const restoredLights = lights.filter((_, index) => results[index]);
    return {
      failedLightIds: lightIds.filter(
        lightId => !restoredLights.some(light => light.id === lightId),
      ),
    };
  }

  function dismissLights() {
    for (const lightId of listRestorableLightIds()) {
      releases.cancelRelease(lightId);
      snapshotManager.deleteSnapshot(lightId);
      dimmedLights.dismissLight(lightId);
    }
    onChange();
  }

  return {
    handleObservation,
    checkLights,
    restoreLights,
    dismissLights,
    markUnrestored,
    markControlled: lightId => unrestoredLightIds.delete(lightId),
    markTimedOut: lightId => timedOutLightIds.add(lightId),
    listLightIds,
    listUnrestoredLightIds,
    listTimedOutLightIds: () => [...timedOutLightIds],
  };
}
