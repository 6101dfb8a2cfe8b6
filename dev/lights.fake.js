import alea from 'alea';
import {createNanoEvents} from 'nanoevents';
import {addLightLimits} from '../src/services/lightLimits';
import {splitAttributes} from './lights/attributes';
import {DEFAULT_BEHAVIOR} from './lights/behaviors';
import {createFakeBridge} from './lights/bridge';
import {createFakeBulb} from './lights/bulb';
import {runAfterDelay, waitForDuration} from './timers';

export {BULB_KINDS} from './lights/behaviors';
export {createLight} from './lights/bulb';

const createError = (code, id) =>
  Object.assign(new Error(`Call to light ${id} failed: ${code}`), {code});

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
 * @param {number} options.backgroundGraceMs Time in the background until then.
 * @param {object} options.behavior Overrides of DEFAULT_BEHAVIOR for every
 *   bulb. A light's own `behavior` takes precedence, also over the latencies.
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
  backgroundGraceMs = 0,
  behavior: homeBehavior,
} = {}) {
  const emitter = createNanoEvents();
  const getRandom = alea(seed);
  const bridges = new Map();
  const getJitterMs = () => jitterMs * (2 * getRandom() - 1);
  let bulbs = new Map();
  let appStateChangedAt = -Infinity;

  appLifecycle?.addChangeListener(() => {
    appStateChangedAt = performance.now();
  });

  /** Replaces the list. A light whose id is already listed keeps its state. */
  function setLights(nextLights) {
    bulbs = new Map(
      nextLights.map(({state, behavior, ...light}) => {
        const bulb =
          bulbs.get(light.id) ?? createFakeBulb(state, {emitter, getJitterMs});
        bulb.light = light;
        bulb.behavior = {
          ...DEFAULT_BEHAVIOR,
          ackLatencyMs,
          visibleLatencyMs,
          ...homeBehavior,
          ...behavior,
        };
        return [light.id, bulb];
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
      await waitForDuration(
        errorCode === 'timeout' ? timeoutMs : bulb.behavior.ackLatencyMs,
      );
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

  const read = id =>
    serveRequest(id, async (bulb, bridge) => {
      await waitForDuration(
        bulb.behavior.ackLatencyMs + (bridge?.getBacklogMs() ?? 0),
      );
      return bulb.getReading();
    });

  /** Returns the time in ms until the last attribute reaches the bulb. */
  function deliverWrite(bulb, bridge, attributes) {
    if (bulb.lostWriteCount > 0) {
      bulb.lostWriteCount -= 1;
      return 0;
    }
    const {acceptedAttributes, deliver} = bulb.acceptWrite(attributes);
    let queueDelayMs = 0;
    const parts = bridge
      ? splitAttributes(acceptedAttributes)
      : [acceptedAttributes];
    for (const part of parts) {
      queueDelayMs = bridge?.enqueueAttribute() ?? 0;
      runAfterDelay(queueDelayMs, () => deliver(part));
    }
    return queueDelayMs;
  }

  async function write(id, attributes) {
    if (
      appLifecycle?.getState() === 'background' &&
      performance.now() - appStateChangedAt >= backgroundGraceMs
    ) {
      throw createError('app_in_background', id);
    }
    await serveRequest(id, (bulb, bridge) => {
      emitter.emit('write', id, attributes);
      const queueDelayMs = deliverWrite(bulb, bridge, attributes);
      return waitForDuration(
        bulb.behavior.ackLatencyMs +
          (bridgeAck === 'delivery' ? queueDelayMs : 0),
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
    addReportListener: listener => emitter.on('report', listener),
    // Every simulated bulb reports, whether or not it is observed.
    setObservedLights() {},
    waitForDuration,

    getLights,
    setLights,
    setAccessStatus,
    setAccessRequestResult(status) {
      accessRequestResult = status;
    },
    /** Returns the state that a light shows, or has begun to fade to. */
    getState: id => bulbs.get(id).getState(),
    /** Returns the visible state, also in mid-fade. `brightness` is 0 when off. */
    sampleState: id => bulbs.get(id).sampleState(),
    /** Makes an outside change, as another app or a wall switch does. */
    setState: (id, attributes) =>
      bulbs.get(id).deliverAttributes(attributes, {isOutside: true}),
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
    /**
     * `listener(id, state, {fromState, fadeMs})` runs when a change to `state`
     * begins to be visible. `fromState` is the sample at that time.
     */
    addStateListener: listener => emitter.on('state', listener),
    /** `listener(id, attributes)` runs when a write is accepted. */
    addWriteListener: listener => emitter.on('write', listener),
  };
}
