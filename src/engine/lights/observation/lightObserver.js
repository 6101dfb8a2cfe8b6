import {getOrCreateValue} from '../../../utils/maps';
import {getMinBrightness, hasColor, pickAttributes} from '../lightStates';
import {createFloorDetector} from './brightnessFloor';
import {createWriteHistory} from './writeHistory';

/**
 * The result of comparing one read or report with the write history.
 * @typedef {object} Observation
 * @property {Light} light
 * @property {LightState} state
 * @property {string[]} outsideChanges Attributes changed outside the engine.
 * @property {boolean} isBelowFloor A write under its brightness floor powered it off.
 */

/**
 * Compares each light's readings with the engine's writes to it.
 * @param {(observation: Observation) => void} options.onObservation
 */
export function createLightObserver({snapshotStore, onObservation}) {
  const records = new Map();

  const getRecord = lightId =>
    getOrCreateValue(records, lightId, () => ({
      history: createWriteHistory(),
      floorDetector: createFloorDetector(),
      lastWriteTime: null,
      colorSentAt: -Infinity,
    }));

  const getStoredFloor = lightId =>
    snapshotStore.getLightMemory()[lightId]?.brightnessFloor ?? 1;

  /** @param {boolean} isFinal Whether it is the last write of a release. */
  function recordWrite(light, attributes, isFinal = false) {
    const record = getRecord(light.id);
    const now = performance.now();
    record.history.recordWrite(attributes, now, isFinal);
    record.floorDetector.recordWrite(attributes, now);
    if (attributes.on === false) {
      record.floorDetector.discardUntestedWrites();
    }
    record.lastWriteTime = Date.now();
    if (hasColor(attributes)) {
      record.colorSentAt = now;
    }
  }

  function recordReading(light, state, {isReport = false} = {}) {
    const {history, floorDetector} = getRecord(light.id);
    const now = performance.now();
    const wasOn = history.getLastReading()?.on ?? false;
    const isExpectedOn = history.getUnconfirmedState()?.on ?? false;
    const changedNames = history.recordReading(
      pickAttributes(light, state),
      now,
      isReport,
    );
    let isBelowFloor = false;
    if (!isExpectedOn) {
      floorDetector.discardUntestedWrites();
    } else if (state.on) {
      floorDetector.recordOnReading(state, now);
    } else if (!wasOn || changedNames.length > 0) {
      isBelowFloor = floorDetector.recordOffReading(wasOn, now);
    }
    const brightnessFloor = floorDetector.getFloor();
    if (state.on && brightnessFloor > getStoredFloor(light.id)) {
      snapshotStore.updateLightMemory(light.id, {brightnessFloor});
    }
    const outsideChanges = isBelowFloor ? [] : changedNames;
    onObservation({light, state, outsideChanges, isBelowFloor});
  }

  /** Returns `light` with its `minBrightness` raised to its detected floor. */
  function applyFloor(light) {
    const floor = Math.max(
      getStoredFloor(light.id),
      getRecord(light.id).floorDetector.getFloor(),
    );
    return floor > getMinBrightness(light)
      ? {...light, minBrightness: floor}
      : light;
  }

  return {
    recordWrite,
    recordReading,
    applyFloor,
    getHistory: lightId => getRecord(lightId).history,
    hasUntestedWrites: lightId =>
      getRecord(lightId).floorDetector.hasUntestedWrites(),
    /** Returns the epoch ms of the last write since launch, or null. */
    getLastWriteTime: lightId => getRecord(lightId).lastWriteTime,
    getColorAgeMs: lightId =>
      performance.now() - getRecord(lightId).colorSentAt,
  };
}
