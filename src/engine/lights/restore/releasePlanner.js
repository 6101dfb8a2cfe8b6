import {pickAttributes} from '../lightStates';

/**
 * Sets a Release's `finalState` and `isRestore`. A sleep timer's final state is
 * also persisted, with the light's DimmedRecord.
 */
export function createReleasePlanner({
  observer,
  snapshotManager,
  dimmedLights,
}) {
  /** Limits `finalState` to the brightness of a light that is on and dimmer. */
  function limitBrightness(light, finalState) {
    const {on, brightness} = observer.getHistory(light.id).getExpectedState();
    return on && finalState.on && brightness < finalState.brightness
      ? {...finalState, brightness}
      : finalState;
  }

  function planRelease(release, snapshot, getFinalState) {
    const {light} = release;
    release.finalState = getFinalState(snapshot, light);
    release.isRestore = release.finalState === snapshot;
    if (release.finalState && !release.isRestore) {
      const originalState = dimmedLights.getOriginalState(snapshot);
      const finalState = limitBrightness(
        light,
        pickAttributes(light, getFinalState(originalState, light)),
      );
      release.finalState = finalState;
      snapshotManager.markModified(light.id);
      // Stored, so that the next launch finishes this instead of a restore.
      snapshotManager.replaceSnapshot({
        ...snapshot,
        finalState,
        takenAt: Date.now(),
      });
      dimmedLights.recordFinalState(light.id, originalState, finalState);
    }
  }

  return {planRelease};
}
