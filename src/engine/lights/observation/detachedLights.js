import {
  isMatchingState,
  pickAttributes,
  QUANTIZATION_TOLERANCES,
} from '../lightStates';

// A write that was sent before an outside change was reported can undo it.
// Its own report, or this read, shows that within the window.
const OVERWRITE_READ_DELAY_MS = 1200;
const OVERWRITE_WINDOW_MS = 2000;
// No fade passes through these, so a change of one is never a false alarm.
const DISCRETE_ATTRIBUTES = ['on', 'colorTemperatureMireds'];

const COLOR_ATTRIBUTES = ['hue', 'saturation', 'colorTemperatureMireds'];

/** Returns `snapshot` with an outside change. The rest of `state` is an effect. */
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
 * The lights that have left the session because someone else changed them.
 * @param {(snapshot) => void} options.onFalseAlarm The light shows the
 *   effect again without a further write, so it should rejoin with `snapshot`.
 */
export function createDetachedLights({client, observer, logger, onFalseAlarm}) {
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
    const {ownState = snapshot, detachedAt = performance.now()} =
      entries.get(light.id) ?? {};
    const entry = {
      status: {lightId: light.id, reason: state.on ? 'changed' : 'poweredOff'},
      attributes: state.on ? pickAttributes(light, state) : {on: false},
      ownState: applyOutsideChange(ownState, observation),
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
    // Closes the window, so that it is repeated only once.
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
      onFalseAlarm(entry.snapshot);
    } else if (entry.isDiscrete || ageMs >= OVERWRITE_READ_DELAY_MS) {
      repeatOutsideChange(light, entry);
    }
  }

  /** Forgets each light that is not in `lightIds`. */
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
    getOwnState: lightId => entries.get(lightId)?.ownState,
    removeLight: lightId => entries.delete(lightId),
    hasLight: lightId => entries.has(lightId),
    /** Returns `{lightId, reason}` for each; an unchanged one keeps its identity. */
    listStatuses: () => [...entries.values()].map(entry => entry.status),
  };
}
