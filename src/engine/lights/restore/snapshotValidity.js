const MAX_SNAPSHOT_AGE_MS = 24 * 60 * 60 * 1000;

// An effect leaves a light on, and never writes a color temperature.
const canShowEffect = (light, state) =>
  state.on &&
  !(light.supportsColor && Number.isFinite(state.colorTemperatureMireds));

/**
 * A snapshot is valid until it expires or its light has an outside change. After
 * a write in this launch, the observer detects those. Before one, only `state`
 * can indicate one.
 * @param {?LightState} options.state Null if the light cannot be read.
 * @param {?number} options.lastWriteTime Epoch ms; null without a write since launch.
 */
export function isSnapshotValid(snapshot, {light, state, lastWriteTime}) {
  if (Date.now() - (lastWriteTime ?? snapshot.takenAt) > MAX_SNAPSHOT_AGE_MS) {
    return false;
  }
  return lastWriteTime !== null || !state || canShowEffect(light, state);
}
