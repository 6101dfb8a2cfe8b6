import {ROUNDING_TOLERANCES} from '../lightStates';

const MAX_SNAPSHOT_AGE_MS = 24 * 60 * 60 * 1000;

// An effect leaves a light on, and never writes a color temperature.
const canShowEffect = (light, state) =>
  state.on &&
  !(light.supportsColor && Number.isFinite(state.colorTemperatureMireds));

/**
 * A snapshot is valid only while its light shows what the app gave it. Once
 * the engine has written to a light, the observer finds any other change; for
 * a snapshot from an earlier launch, the state itself is the only evidence.
 * @param {?LightState} options.state Null if the light cannot be read.
 * @param {?number} options.lastWriteTime Epoch ms; null without a write since launch.
 */
export function isSnapshotValid(snapshot, {light, state, lastWriteTime}) {
  if (Date.now() - (lastWriteTime ?? snapshot.takenAt) > MAX_SNAPSHOT_AGE_MS) {
    return false;
  }
  return lastWriteTime !== null || !state || canShowEffect(light, state);
}

/**
 * Whether a light still has the brightness that a sleep timer left. A light
 * that is off can report none.
 * @param {DimmedRecord} record
 */
export const isStillDimmed = ({ownState, brightness}, state) =>
  !(state.brightness > brightness + ROUNDING_TOLERANCES.brightness) &&
  !(state.brightness >= ownState.brightness);
