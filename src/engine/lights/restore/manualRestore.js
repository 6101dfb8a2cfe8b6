import {isMatchingState, pickAttributes} from '../lightStates';
import {getSnapshotState} from './finalStates';

/**
 * Restores or dismisses, at the user's request, each idle light that has a
 * stored snapshot or a restorable DimmedRecord.
 * @param {(lightId) => boolean} options.isControlled
 * @param {() => void} options.onChange
 */
export function createManualRestore({
  client,
  snapshotManager,
  releases,
  dimmedLights,
  idleLights,
  isControlled,
  onChange,
}) {
  /** Resolves to false if the light did not reach its original state. */
  async function writeOriginalState(light, state) {
    if (isControlled(light.id)) {
      return true;
    }
    if (dimmedLights.listRestorableLightIds().includes(light.id)) {
      if (!state) {
        return false;
      }
      const {originalState} = dimmedLights.getRecord(light.id);
      await snapshotManager.prepareRestore(light, {
        ...originalState,
        on: state.on,
      });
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

  /** Resolves to 'restored', 'failed', or 'changed' for an outside change. */
  async function restoreLight(light) {
    const snapshot = snapshotManager.getSnapshot(light.id);
    const state = await idleLights.readLight(light);
    const isDeleted = snapshot && !snapshotManager.getSnapshot(light.id);
    if (
      isDeleted &&
      state &&
      !isMatchingState(
        pickAttributes(light, snapshot),
        pickAttributes(light, state),
      )
    ) {
      return 'changed';
    }
    return (await writeOriginalState(light, state)) ? 'restored' : 'failed';
  }

  const listRestorableLightIds = () =>
    [
      ...snapshotManager
        .listLightIds()
        .filter(lightId => !snapshotManager.getSnapshot(lightId).finalState),
      ...dimmedLights.listRestorableLightIds(),
    ].filter(lightId => !isControlled(lightId));

  async function restoreLights() {
    const lightIds = listRestorableLightIds();
    const lights = await client.findLights(lightIds);
    const results = await Promise.all(lights.map(restoreLight));
    const getResult = lightId =>
      results[lights.findIndex(light => light.id === lightId)] ?? 'failed';
    return {
      failedLightIds: lightIds.filter(id => getResult(id) === 'failed'),
      changedLightIds: lightIds.filter(id => getResult(id) === 'changed'),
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

  return {restoreLights, dismissLights};
}
