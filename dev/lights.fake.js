import alea from 'alea';
import {createNanoEvents} from 'nanoevents';
import {addLightLimits} from '../src/services/lightLimits';
import {createFakeBridge} from './lights/bridge';
import {applyCommand, splitCommand} from './lights/bulb';

export {createLight} from './lights/bulb';

const createError = (code, id) =>
  Object.assign(new Error(`Call to light ${id} failed: ${code}`), {code});

// A delay of 0 uses no timer, so the default fake works with timers suspended.
function runAfter(delayMs, callback) {
  if (delayMs > 0) {
    setTimeout(callback, delayMs);
  } else {
    callback();
  }
}

const waitMs = delayMs => new Promise(resolve => runAfter(delayMs, resolve));

/**
 * The `lights` service, backed by simulated bulbs. Lights with the same
 * `bridgeId` share a queue that serves 10 attribute writes a second.
 * @param {object[]} options.lights Results of `createLight`.
 * @param {number} options.ackLatencyMs Time until `read` or `write` resolves.
 * @param {number} options.visibleLatencyMs Time until a write is visible.
 * @param {number} options.jitterMs Seeded ± variation of `visibleLatencyMs`.
 * @param {number} options.timeoutMs Time until a `timeout` error rejects.
 * @param {'delivery'|'receipt'} options.bridgeAck When a bridge acknowledges.
 * @param {number} options.maxBridgeRequestCount A bridge rejects concurrent
 *   requests above this count as `busy`.
 * @param {object} options.appLifecycle When given, writes in the background are
 *   rejected as `app_in_background`, as HomeKit does.
 */
export function createFakeLights({
  lights = [],
  accessStatus = 'granted',
  accessRequestResult = 'granted',
  ackLatencyMs = 0,
  visibleLatencyMs = 0,
  jitterMs = 0,
  seed = 1,
  timeoutMs = 2000,
  bridgeAck = 'delivery',
  maxBridgeRequestCount = Infinity,
  appLifecycle = null,
} = {}) {
  const emitter = createNanoEvents();
  const getRandom = alea(seed);
  const bridges = new Map();
  let bulbs = new Map();

  /** Replaces the list. A light whose id is already listed keeps its state. */
  function setLights(nextLights) {
    bulbs = new Map(
      nextLights.map(({state, ...light}) => {
        const bulb = bulbs.get(light.id) ?? {
          reportedState: state,
          visibleState: state,
          visibleAt: 0,
          errorCode: null,
          lostWriteCount: 0,
        };
        return [light.id, Object.assign(bulb, {light})];
      }),
    );
    emitter.emit('change');
  }

  function setAccessStatus(status) {
    accessStatus = status;
    emitter.emit('change');
  }

  function getBridge({bridgeId}) {
    if (bridgeId && !bridges.has(bridgeId)) {
      bridges.set(bridgeId, createFakeBridge());
    }
    return bridges.get(bridgeId);
  }

  async function serveRequest(id, handleRequest) {
    const bulb = bulbs.get(id);
    if (accessStatus !== 'granted') {
      throw createError('access_denied', id);
    }
    if (!bulb?.light.reachable) {
      throw createError('unreachable', id);
    }
    const {errorCode} = bulb;
    if (errorCode) {
      await waitMs(errorCode === 'timeout' ? timeoutMs : ackLatencyMs);
      throw createError(errorCode, id);
    }
    const bridge = getBridge(bulb.light);
    if (!bridge) {
      return handleRequest(bulb, null);
    }
    if (bridge.pendingRequestCount >= maxBridgeRequestCount) {
      throw createError('busy', id);
    }
    bridge.pendingRequestCount += 1;
    const result = await handleRequest(bulb, bridge);
    bridge.pendingRequestCount -= 1;
    return result;
  }

  function deliverCommand(bulb, command) {
    const state = applyCommand(bulb.light, bulb.reportedState, command);
    const latencyMs = visibleLatencyMs + jitterMs * (2 * getRandom() - 1);
    bulb.reportedState = state;
    // Jitter never reorders the changes of one bulb.
    bulb.visibleAt = Math.max(
      bulb.visibleAt,
      performance.now() + Math.round(latencyMs),
    );
    runAfter(bulb.visibleAt - performance.now(), () => {
      bulb.visibleState = state;
      emitter.emit('state', bulb.light.id, state);
    });
  }

  const read = id =>
    serveRequest(id, async (bulb, bridge) => {
      await waitMs(ackLatencyMs + (bridge?.getBacklogMs() ?? 0));
      return {...bulb.reportedState};
    });

  async function write(id, command) {
    if (appLifecycle?.getState() === 'background') {
      throw createError('app_in_background', id);
    }
    await serveRequest(id, (bulb, bridge) => {
      emitter.emit('write', id, command);
      let queueDelayMs = 0;
      if (bulb.lostWriteCount > 0) {
        bulb.lostWriteCount -= 1;
      } else if (bridge) {
        for (const part of splitCommand(command)) {
          queueDelayMs = bridge.enqueueAttribute();
          runAfter(queueDelayMs, () => deliverCommand(bulb, part));
        }
      } else {
        deliverCommand(bulb, command);
      }
      return waitMs(
        ackLatencyMs + (bridgeAck === 'delivery' ? queueDelayMs : 0),
      );
    });
  }

  const getLights = () =>
    [...bulbs.values()].map(bulb => addLightLimits(bulb.light));

  setLights(lights);

  return {
    read,
    write,
    async list() {
      if (accessStatus !== 'granted') {
        throw createError('access_denied', 'list');
      }
      return getLights();
    },
    getAccessStatus: async () => accessStatus,
    async requestAccess() {
      setAccessStatus(accessRequestResult);
      return accessStatus;
    },
    openAccessSettings: async () => setAccessStatus(accessRequestResult),
    addChangeListener: listener => emitter.on('change', listener),

    getLights,
    setLights,
    setAccessStatus,
    setAccessRequestResult(status) {
      accessRequestResult = status;
    },
    getState: id => ({...bulbs.get(id).visibleState}),
    /** Changes a light as another app or a wall switch does. */
    setState: (id, command) => deliverCommand(bulbs.get(id), command),
    setReachable(id, reachable) {
      bulbs.get(id).light.reachable = reachable;
      emitter.emit('change');
    },
    /** Rejects every call to a light that is still listed as reachable; null ends it. */
    setErrorCode(id, errorCode) {
      bulbs.get(id).errorCode = errorCode;
    },
    /** Acknowledges the next `writeCount` writes without applying them. */
    loseNextWrites(id, writeCount) {
      bulbs.get(id).lostWriteCount = writeCount;
    },
    /** `listener(id, state)` runs when a change becomes visible. */
    addStateListener: listener => emitter.on('state', listener),
    /** `listener(id, command)` runs when a write is accepted. */
    addWriteListener: listener => emitter.on('write', listener),
  };
}
