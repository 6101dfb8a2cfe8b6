import {
  isMatchingState,
  pickAttributes,
  QUANTIZATION_TOLERANCES,
} from '../lightStates';

// A write that was sent before an outside change was reported can overwrite it.
// A report, or a read after this delay, detects that within the window.
const OVERWRITE_READ_DELAY_MS = 1200;
const OVERWRITE_WINDOW_MS = 2000;
// These have no mid-fade values, so a change of one is never a false positive.
const DISCRETE_ATTRIBUTES = ['on', 'colorTemperatureMireds'];

const COLOR_ATTRIBUTES = ['hue', 'saturation', 'colorTemperatureMireds'];

/** Copies `outsideChanges` into `snapshot`. The rest of `state` is an effect's. */
function applyOutsideChange(snapshot, {state, outsideChanges}) {
  const isColorChange = outsideChanges.some(name =>
    COLOR_ATTRIBUTES.includes(name),
  );
  const names = [
    'on',
    ...outsideChanges,
    ...(isColorChange ? COLOR_ATTRIBUTES : []),
  ];
  return {
    ...snapshot,
    ...Object.fromEntries(names.map(name => [name, state[name]])),
  };
}

/**
 * Tracks the lights that an outside change has removed from the session.
 * @param {(snapshot) => void} options.onFalsePositive The light reports the
 *   last written state again, so it should rejoin with `snapshot`.
 */
export function createDetachedLights({
  client,
  observer,
  logger,
  onFalsePositive,
}) {
  const entries = new Map();

  async function readAfterDelay(light, isCanceled) {
    await client.waitForDuration(OVERWRITE_READ_DELAY_MS);
    await client
      .readLight(light, isCanceled)
      .catch(error => logger.logError('lights.read', error));
  }

  /** @param {Observation} observation */
  function detachLight(observation, snapshot) {
    const {light, state, outsideChanges} = observation;
    const {originalState = snapshot, detachedAt = performance.now()} =
      entries.get(light.id) ?? {};
    const entry = {
      status: {lightId: light.id, reason: state.on ? 'changed' : 'poweredOff'},
      attributes: state.on ? pickAttributes(light, state) : {on: false},
      originalState: applyOutsideChange(originalState, observation),
      isDiscrete: outsideChanges.some(name =>
        DISCRETE_ATTRIBUTES.includes(name),
      ),
      snapshot,
      detachedAt,
      isCanceled: () => entries.get(light.id) !== entry,
    };
    entries.set(light.id, entry);
    if (performance.now() - detachedAt < OVERWRITE_READ_DELAY_MS) {
      readAfterDelay(light, entry.isCanceled);
    }
  }

  function repeatOutsideChange(light, entry) {
    const {attributes, isCanceled} = entry;
    // Closes the window, so that the change is written only once.
    entry.detachedAt = -Infinity;
    client
      .writeLight(light, attributes, {isCanceled, isFinal: true})
      .catch(error => logger.logError('lights.write', error));
  }

  /** @param {Observation} observation Of a detached light. */
  function handleObservation(observation) {
    const {light, state, outsideChanges} = observation;
    const entry = entries.get(light.id);
    const ageMs = performance.now() - entry.detachedAt;
    const reading = pickAttributes(light, state);
    const sentState = observer.getHistory(light.id).getUnconfirmedState() ?? {};
    if (isMatchingState(entry.attributes, reading)) {
      return;
    }
    if (ageMs > OVERWRITE_WINDOW_MS || outsideChanges.length > 0) {
      detachLight(observation, entry.snapshot);
    } else if (
      !entry.isDiscrete &&
      isMatchingState(sentState, reading, QUANTIZATION_TOLERANCES)
    ) {
      onFalsePositive(entry.snapshot);
    } else if (entry.isDiscrete || ageMs >= OVERWRITE_READ_DELAY_MS) {
      repeatOutsideChange(light, entry);
    }
  }

  /** Removes each light that is not in `lightIds`. */
  function retainLights(lightIds) {
    [...entries.keys()]
      .filter(lightId => !lightIds.includes(lightId))
      .forEach(lightId => entries.delete(lightId));
  }

  return {
    detachLight,
    handleObservation,
    retainLights,
    /** Returns the snapshot for a light that rejoins. */
    getOriginalState: lightId => entries.get(lightId)?.originalState,
    removeLight: lightId => entries.delete(lightId),
    hasLight: lightId => entries.has(lightId),
    /** Returns `{lightId, reason}` for each; an unchanged one keeps its identity. */
    listStatuses: () => [...entries.values()].map(entry => entry.status),
  };
}
