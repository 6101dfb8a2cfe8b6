import {isStillDimmed} from './snapshotValidity';

// Restoring a light that is off makes it blink, so that is not offered at night.
const NIGHT_DURATION_MS = 4 * 60 * 60 * 1000;

/**
 * What a sleep timer took from a light that cannot be written while it is off.
 * @typedef {object} DimmedRecord
 * @property {LightSnapshot} ownState
 * @property {number} brightness The highest that the light was left with.
 * @property {boolean} isNightLight
 * @property {number} dimmedAt Epoch ms.
 * @property {boolean} isDismissed
 */

/** Remembers the own state of each light that a sleep timer has left dim. */
export function createDimmedLights({snapshotStore, observer}) {
  const getRecord = lightId =>
    snapshotStore.getLightMemory()[lightId]?.dimmed ?? null;

  const setRecord = (lightId, dimmed) =>
    snapshotStore.updateLightMemory(lightId, {dimmed});

  const getLastReading = lightId =>
    observer.getHistory(lightId).getLastReading();

  const listLightIds = () =>
    Object.keys(snapshotStore.getLightMemory()).filter(getRecord);

  // A bulb with coarse steps, or one that missed the last writes, is brighter.
  const getLeftBrightness = (lightId, finalState) =>
    Math.max(finalState.brightness, getLastReading(lightId)?.brightness ?? 0);

  function recordFinalState(lightId, ownState, finalState) {
    const record = {
      ownState,
      brightness: getLeftBrightness(lightId, finalState),
      isNightLight: finalState.on,
      dimmedAt: Date.now(),
      isDismissed: false,
    };
    const isDimmed = finalState.brightness < ownState.brightness;
    setRecord(lightId, isDimmed ? record : null);
  }

  function updateRecord(lightId, changes) {
    if (getRecord(lightId)) {
      setRecord(lightId, {...getRecord(lightId), ...changes});
    }
  }

  /** Forgets a light whose `state` is no longer the dim one. */
  function reviewLight(lightId, state) {
    if (getRecord(lightId) && !isStillDimmed(getRecord(lightId), state)) {
      setRecord(lightId, null);
    }
  }

  /** Whether the user is offered the light's own state. */
  function isOffered(lightId) {
    const {isNightLight, dimmedAt, isDismissed} = getRecord(lightId);
    const reading = getLastReading(lightId);
    if (isDismissed || !reading || lightId in snapshotStore.getSnapshots()) {
      return false;
    }
    return (
      (reading.on && !isNightLight) ||
      Date.now() - dimmedAt >= NIGHT_DURATION_MS
    );
  }

  return {
    listLightIds,
    listOfferedLightIds: () => listLightIds().filter(isOffered),
    getRecord,
    getOwnState: snapshot => getRecord(snapshot.lightId)?.ownState ?? snapshot,
    recordFinalState,
    recordReportedBrightness: (lightId, finalState) =>
      updateRecord(lightId, {
        brightness: getLeftBrightness(lightId, finalState),
      }),
    reviewLight,
    dismissLight: lightId => updateRecord(lightId, {isDismissed: true}),
  };
}
