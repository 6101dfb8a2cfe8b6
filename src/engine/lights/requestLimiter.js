/**
 * Limits concurrent calls to the `lights` service: one per light and
 * `maxRequestCount` per queue. It is driven by completions, so it works while
 * timers are suspended.
 */
export function createRequestLimiter() {
  const startTimesByLightId = new Map();
  const requestCountsByQueueId = new Map();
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

  async function startRequest({id, queueId}, task) {
    startTimesByLightId.set(id, performance.now());
    requestCountsByQueueId.set(queueId, getRequestCount(queueId) + 1);
    try {
      return await task();
    } finally {
      startTimesByLightId.delete(id);
      requestCountsByQueueId.set(queueId, getRequestCount(queueId) - 1);
      startWaitingRequests();
    }
  }

  /** Runs `task` once `light` has capacity, in call order. Settles as it does. */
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

  return {hasCapacity, runRequest, getRequestAgeMs};
}
