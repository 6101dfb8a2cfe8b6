import {ROUNDING_TOLERANCES} from '../lightStates';

// Restoring a light that is off powers it on briefly, so its prompt is delayed.
const RESTORE_PROMPT_DELAY_MS = 4 * 60 * 60 * 1000;

/**
 * Stored for a light that a sleep timer left below its original brightness.
 * @typedef {object} DimmedRecord
 * @property {LightSnapshot} originalState
 * @property {number} brightness Its brightness after the timer, in percent.
 * @property {boolean} isNightLight
 * @property {number} dimmedAt Epoch ms.
 * @property {boolean} isDismissed
 */

/**
 * Whether `state` still has the brightness of `record`. The comparisons are
 * negated because a light that is off can report no brightness.
 * @param {DimmedRecord} record
 */
const isStillDimmed = (record, state) =>
  !(state.brightness > record.brightness + ROUNDING_TOLERANCES.brightness) &&
  !(state.brightness >= record.originalState.brightness);

/** Maintains each light's DimmedRecord. */
export function createDimmedLights({snapshotStore, observer}) {
  const getRecord = lightId =>
    snapshotStore.getLightMemory()[lightId]?.dimmed ?? null;

  const setRecord = (lightId, dimmed) =>
    snapshotStore.updateLightMemory(lightId, {dimmed});

  const getLastReading = lightId =>
    observer.getHistory(lightId).getLastReading();

  const listLightIds = () =>
    Object.keys(snapshotStore.getLightMemory()).filter(getRecord);

  // A bulb with coarse steps, or one whose last writes were lost, is brighter.
  const getFinalBrightness = (lightId, finalState) =>
    Math.max(finalState.brightness, getLastReading(lightId)?.brightness ?? 0);

  function recordFinalState(lightId, originalState, finalState) {
    const record = {
      originalState,
      brightness: getFinalBrightness(lightId, finalState),
      isNightLight: finalState.on,
      dimmedAt: Date.now(),
      isDismissed: false,
    };
    const isDimmed = finalState.brightness < originalState.brightness;
    setRecord(lightId, isDimmed ? record : null);
  }

  function updateRecord(lightId, changes) {
    if (getRecord(lightId)) {
      setRecord(lightId, {...getRecord(lightId), ...changes});
    }
  }

  /** Returns the recorded original state if `state` is still dimmed, else null. */
  function findOriginalState(lightId, state) {
    const record = getRecord(lightId);
    if (!record || !isStillDimmed(record, state)) {
      return null;
    }
    // A night light that is on is the user's choice, so a session restores it.
    return record.isNightLight && state.on
      ? null
      : {...record.originalState, on: state.on};
  }

  function discardStaleRecord(lightId, state) {
    if (getRecord(lightId) && !isStillDimmed(getRecord(lightId), state)) {
      setRecord(lightId, null);
    }
  }

  /** Whether the light belongs in the status's `dimmedLightIds`. */
  function isRestorable(lightId) {
    const {isNightLight, dimmedAt, isDismissed} = getRecord(lightId);
    const reading = getLastReading(lightId);
    if (isDismissed || !reading || lightId in snapshotStore.getSnapshots()) {
      return false;
    }
    return (
      (reading.on && !isNightLight) ||
      Date.now() - dimmedAt >= RESTORE_PROMPT_DELAY_MS
    );
  }

  return {
    listLightIds,
    listRestorableLightIds: () => listLightIds().filter(isRestorable),
    getRecord,
    getOriginalState: snapshot =>
      getRecord(snapshot.lightId)?.originalState ?? snapshot,
    findOriginalState,
    recordFinalState,
    recordReportedBrightness: (lightId, finalState) =>
      updateRecord(lightId, {
        brightness: getFinalBrightness(lightId, finalState),
      }),
    discardStaleRecord,
    dismissLight: lightId => updateRecord(lightId, {isDismissed: true}),
  };
}
