import {createRestartableTimer} from '../../../utils/timers';

const SHORT_INTERVAL_MS = 3000;
// The poll interval in multiples of `writeIntervalMs`, which limits quota use.
const WRITES_PER_READ = 120;
// Not a divisor of a beat or frame period, so the retries try every phase.
const CAPACITY_RETRY_MS = 130;

/**
 * Polls one connected light, since a report can be missing. SHORT_INTERVAL_MS
 * applies to the first read, and while the floor detector has untested writes.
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
      // A failed poll does not count as a failure of the connection.
      client.pollLight(light).catch(() => {});
    }
  }

  return {
    startPolling: () => timer.startTimeout(SHORT_INTERVAL_MS),
    stopPolling: timer.cancelTimeout,
  };
}
