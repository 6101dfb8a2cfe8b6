const MAX_BRIDGE_REQUEST_COUNT = 4;

/**
 * Limits concurrent calls to the `lights` service: one per light and four per
 * bridge. It is driven by completions, so it works while timers are suspended.
 */
export function createRequestLimiter() {
  const startTimesByLightId = new Map();
  const bridgeRequestCounts = new Map();
  let waitingRequests = [];

  const getRequestCount = bridgeId => bridgeRequestCounts.get(bridgeId) ?? 0;

  const hasCapacity = light =>
    !startTimesByLightId.has(light.id) &&
    (!light.bridgeId ||
      getRequestCount(light.bridgeId) < MAX_BRIDGE_REQUEST_COUNT);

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

  async function startRequest({id, bridgeId}, task) {
    startTimesByLightId.set(id, performance.now());
    bridgeRequestCounts.set(bridgeId, getRequestCount(bridgeId) + 1);
    try {
      return await task();
    } finally {
      startTimesByLightId.delete(id);
      bridgeRequestCounts.set(bridgeId, getRequestCount(bridgeId) - 1);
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
