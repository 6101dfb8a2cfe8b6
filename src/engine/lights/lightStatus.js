import {isShallowEqual} from '../../utils/equality';
import {createRestartableTimer} from '../../utils/timers';

// Minimum duration of a refusal that sets `areWritesRefused`.
const REFUSAL_DELAY_MS = 3000;

/** The fields of the engine's state that describe its lights; see Status. */
export const INITIAL_LIGHT_STATUS = {
  unresponsiveLightIds: [],
  timedOutLightIds: [],
  detachedLights: [],
  unrestoredLightIds: [],
  dimmedLightIds: [],
  areWritesRefused: false,
  /** A light is `unsaved` and none is `connected`. */
  isBlockedByStorage: false,
};

/**
 * Returns a function that calls `onChange` with the fields of
 * INITIAL_LIGHT_STATUS. An array keeps its identity until its elements change.
 */
export function createStatusPublisher({
  connections,
  detachedLights,
  idleLights,
  dimmedLights,
  requestLimiter,
  onChange,
}) {
  const refusalTimer = createRestartableTimer(publishStatus);
  let status = INITIAL_LIGHT_STATUS;
  let refusedSince = null;

  function updateRefusal(openConnections) {
    const respondingConnections = openConnections.filter(connection =>
      connection.isResponding(),
    );
    const isRefused =
      openConnections.length > 0 &&
      respondingConnections.every(connection =>
        requestLimiter.isRefusing(connection.getLight()),
      );
    if (!isRefused) {
      refusedSince = null;
      refusalTimer.cancelTimeout();
      return false;
    }
    if (refusedSince === null) {
      refusedSince = performance.now();
      refusalTimer.startTimeout(REFUSAL_DELAY_MS);
    }
    return respondingConnections.length === 0 || !refusalTimer.isPending();
  }

  function publishStatus() {
    const openConnections = [...connections.values()];
    const states = openConnections.map(connection => connection.getState());
    const unresponsiveLightIds = [...connections.keys()].filter(
      lightId => !connections.get(lightId).isResponding(),
    );
    const nextStatus = {
      unresponsiveLightIds,
      timedOutLightIds: [
        ...new Set([
          ...unresponsiveLightIds,
          ...idleLights.listTimedOutLightIds(),
        ]),
      ],
      detachedLights: detachedLights.listStatuses(),
      unrestoredLightIds: idleLights.listUnrestoredLightIds(),
      dimmedLightIds: dimmedLights.listRestorableLightIds(),
      areWritesRefused: updateRefusal(openConnections),
      isBlockedByStorage:
        states.includes('unsaved') && !states.includes('connected'),
    };
    for (const [name, value] of Object.entries(nextStatus)) {
      if (Array.isArray(value) && isShallowEqual(value, status[name])) {
        nextStatus[name] = status[name];
      }
    }
    status = nextStatus;
    onChange(status);
  }

  return publishStatus;
}
