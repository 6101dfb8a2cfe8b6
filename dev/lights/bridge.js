const ATTRIBUTE_INTERVAL_MS = 100;

/** A bridge that serves 10 attribute writes a second from one FIFO queue. */
export function createFakeBridge() {
  let nextSlotAt = 0;

  return {
    pendingRequestCount: 0,

    /** Queues one attribute write and returns its queueing delay in ms. */
    enqueueAttribute() {
      const slotAt = Math.max(performance.now(), nextSlotAt);
      nextSlotAt = slotAt + ATTRIBUTE_INTERVAL_MS;
      return slotAt - performance.now();
    },

    /** Returns the time in ms until the last queued attribute is delivered. */
    getBacklogMs: () =>
      Math.max(0, nextSlotAt - ATTRIBUTE_INTERVAL_MS - performance.now()),
  };
}
