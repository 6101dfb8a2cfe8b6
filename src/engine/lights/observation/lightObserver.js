import {getOrCreateValue} from '../../../utils/maps';
import {hasColor, pickAttributes} from '../lightStates';
import {createFloorDetector} from './brightnessFloor';
import {createWriteHistory} from './writeHistory';

/**
 * What one read or report says about a light.
 * @typedef {object} Observation
 * @property {Light} light
 * @property {LightState} state
 * @property {string[]} outsideChanges The attributes that someone else changed.
 * @property {boolean} isBelowFloor A dim write of the engine powered it off.
 */

/**
 * Compares what each light reports with what the engine wrote to it.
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
    const wasLit = history.getLastReading()?.on ?? false;
    const isExpectedOn = history.getUnconfirmedState()?.on ?? false;
    const names = history.recordReading(
      pickAttributes(light, state),
      now,
      isReport,
    );
    let isBelowFloor = false;
    if (!isExpectedOn) {
      floorDetector.discardUntestedWrites();
    } else if (state.on) {
      floorDetector.recordLitReading(state, now);
    } else if (!wasLit || names.length > 0) {
      isBelowFloor = floorDetector.recordOffReading(wasLit, now);
    }
    const brightnessFloor = floorDetector.getFloor();
    if (state.on && brightnessFloor > getStoredFloor(light.id)) {
      snapshotStore.updateLightMemory(light.id, {brightnessFloor});
    }
    const outsideChanges = isBelowFloor ? [] : names;
    onObservation({light, state, outsideChanges, isBelowFloor});
  }

  /** Returns `light` with its `minBrightness` raised to its learned floor. */
  function applyFloor(light) {
    const floor = Math.max(
      getStoredFloor(light.id),
      getRecord(light.id).floorDetector.getFloor(),
    );
    return floor > (light.minBrightness ?? 1)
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
