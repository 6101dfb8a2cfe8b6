import {createRestartableTimer} from '../../../utils/timers';

const SHORT_INTERVAL_MS = 3000;
// One read for this many possible writes keeps reads a small part of a quota.
const WRITES_PER_READ = 120;
// Not a divisor of a beat or frame period, so the retries try every phase.
const CAPACITY_RETRY_MS = 130;

/**
 * Reads one playing light now and then, since a report can be missing. Reads
 * are frequent only at the start, and while a dim write may have powered it off.
 */
export function createLightPolling({getLight, client, observer, scheduler}) {
  const timer = createRestartableTimer(pollLight);
  let polledAt = -Infinity;

  function pollLight() {
    const light = getLight();
    const isDue =
      observer.hasUntestedWrites(light.id) ||
      performance.now() - polledAt >= WRITES_PER_READ * light.writeIntervalMs;
    if (isDue && !scheduler.hasSpareCapacity(light)) {
      timer.startTimeout(CAPACITY_RETRY_MS);
      return;
    }
    timer.startTimeout(SHORT_INTERVAL_MS);
    if (isDue) {
      polledAt = performance.now();
      // Only writes decide whether a light is responding.
      client.pollLight(light).catch(() => {});
    }
  }

  return {
    startPolling: () => timer.startTimeout(SHORT_INTERVAL_MS),
    stopPolling: timer.cancelTimeout,
  };
}
