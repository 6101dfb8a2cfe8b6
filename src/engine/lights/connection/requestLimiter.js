import {isRefusalError} from './backoff';

/**
 * Limits concurrent calls to the `lights` service: one per light and
 * `maxRequestCount` per queue. It is driven by completions, so it works while
 * timers are suspended.
 * @param {() => void} onRefusalChange Runs when `isRefusing` may have changed.
 */
export function createRequestLimiter(onRefusalChange) {
  const startTimesByLightId = new Map();
  const requestCountsByQueueId = new Map();
  const refusingQueueIds = new Set();
  const spareRequestQueueIds = new Set();
  let waitingRequests = [];

  const getRequestCount = queueId => requestCountsByQueueId.get(queueId) ?? 0;

  const hasCapacity = light =>
    !startTimesByLightId.has(light.id) &&
    getRequestCount(light.queueId) < light.maxRequestCount;

  function startWaitingRequests() {
    const requests = waitingRequests;
    waitingRequests = [];
    for (const request of requests) {
      if (hasCapacity(request.light)) {
        request.resolve(startRequest(request.light, request.task));
      } else {
        waitingRequests.push(request);
      }
    }
  }

  const addRequestCount = (queueId, count) =>
    requestCountsByQueueId.set(queueId, getRequestCount(queueId) + count);

  async function startRequest({id, queueId}, task) {
    startTimesByLightId.set(id, performance.now());
    addRequestCount(queueId, 1);
    try {
      const result = await task();
      if (refusingQueueIds.delete(queueId)) {
        onRefusalChange();
      }
      return result;
    } catch (error) {
      if (isRefusalError(error)) {
        refusingQueueIds.add(queueId);
        onRefusalChange();
      }
      throw error;
    } finally {
      startTimesByLightId.delete(id);
      addRequestCount(queueId, -1);
      startWaitingRequests();
    }
  }

  const hasSpareCapacity = light =>
    (light.maxRequestCount === 1 || hasCapacity(light)) &&
    !spareRequestQueueIds.has(light.queueId) &&
    !refusingQueueIds.has(light.queueId);

  /**
   * Runs `task` immediately; requires `hasSpareCapacity`. It counts toward a
   * shared queue's limit but not the light's, so it never delays that light.
   */
  async function runSpareRequest({queueId, maxRequestCount}, task) {
    const count = maxRequestCount > 1 ? 1 : 0;
    spareRequestQueueIds.add(queueId);
    addRequestCount(queueId, count);
    try {
      return await task();
    } finally {
      spareRequestQueueIds.delete(queueId);
      addRequestCount(queueId, -count);
      startWaitingRequests();
    }
  }

  /** Runs `task` once `light` has capacity, in call order. Returns its result. */
  function runRequest(light, task) {
    if (hasCapacity(light)) {
      return startRequest(light, task);
    }
    return new Promise(resolve => waitingRequests.push({light, task, resolve}));
  }

  /** Returns the age in ms of the light's request in flight, or 0 without one. */
  const getRequestAgeMs = light =>
    performance.now() -
    (startTimesByLightId.get(light.id) ?? performance.now());

  return {
    hasCapacity,
    runRequest,
    hasSpareCapacity,
    runSpareRequest,
    getRequestAgeMs,
    /** Whether the light's queue has had a refusal since its last success. */
    isRefusing: light => refusingQueueIds.has(light.queueId),
  };
}
