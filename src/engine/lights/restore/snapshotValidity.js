const MAX_SNAPSHOT_AGE_MS = 24 * 60 * 60 * 1000;
// An older `finalState` could overwrite an undetected outside change.
const MAX_FINAL_STATE_AGE_MS = 4 * 60 * 60 * 1000;

export const hasFinalStateExpired = snapshot =>
  Boolean(snapshot?.finalState) &&
  Date.now() - snapshot.takenAt > MAX_FINAL_STATE_AGE_MS;

// An effect leaves a light on, and never writes a color temperature. The light
// keeps its own until its first color, which on a bridge can take seconds.
function canShowEffect(snapshot, light, {on, colorTemperatureMireds}) {
  const isTemperatureMode =
    light.supportsColor && Number.isFinite(colorTemperatureMireds);
  const hasOriginalColor =
    snapshot.isColorUnchanged === true &&
    snapshot.colorTemperatureMireds === colorTemperatureMireds;
  return on && (!isTemperatureMode || hasOriginalColor);
}

/**
 * A snapshot is valid until it expires or its light has an outside change. After
 * a write in this launch, the observer detects those. Before one, or once its
 * `finalState` has expired, `state` must be one that an effect can leave.
 * @param {?LightState} options.state Null if the light cannot be read.
 * @param {?number} options.lastWriteTime Epoch ms; null without a write since launch.
 */
export function isSnapshotValid(snapshot, {light, state, lastWriteTime}) {
  const ageMs = Date.now() - Math.max(lastWriteTime ?? 0, snapshot.takenAt);
  if (ageMs > MAX_SNAPSHOT_AGE_MS) {
    return false;
  }
  const isObserved = lastWriteTime !== null && !hasFinalStateExpired(snapshot);
  return isObserved || !state || canShowEffect(snapshot, light, state);
}
