import {pickAttributes, QUANTIZATION_TOLERANCES} from '../lightStates';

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

  /**
   * Reduces an off state to the fewest changes that leave the light below its
   * original brightness, so that its DimmedRecord keeps the original color.
   */
  function minimizeOffState(light, finalState, originalState) {
    const isDimmed = finalState.brightness < originalState.brightness;
    if (finalState.on || !isDimmed) {
      return finalState;
    }
    const {brightness} = observer.getHistory(light.id).getExpectedState();
    const isAlreadyDimmed =
      brightness + QUANTIZATION_TOLERANCES.brightness <
      originalState.brightness;
    return {
      on: false,
      brightness: isAlreadyDimmed ? brightness : finalState.brightness,
    };
  }

  /** @param {boolean} options.isTimeLimited Whether writes will be refused soon. */
  function planRelease(release, snapshot, getFinalState, {isTimeLimited}) {
    const {light} = release;
    release.finalState = getFinalState(snapshot, light);
    release.isRestore = release.finalState === snapshot;
    if (release.finalState && !release.isRestore) {
      const originalState = dimmedLights.getOriginalState(snapshot);
      const fullState = limitBrightness(
        light,
        pickAttributes(light, getFinalState(originalState, light)),
      );
      const finalState = isTimeLimited
        ? minimizeOffState(light, fullState, originalState)
        : fullState;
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
