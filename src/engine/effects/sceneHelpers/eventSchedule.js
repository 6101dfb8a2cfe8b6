// Scene time. At the lowest speed, 0.25, this is 2.8 s of real time.
export const FIRST_EVENT_MS = 700;

function getEventTimeMs(noise, {intervalMs, jitter}, index) {
  const offset = index === 0 ? 0 : noise.getRandom('eventTime', index) - 0.5;
  return FIRST_EVENT_MS + (index + jitter * offset) * intervalMs;
}

const getAgeMs = (context, timeMs) => (context.timeMs - timeMs) / context.speed;

/**
 * Lists the events of a jittered grid with scene time in (fromMs, toMs].
 * Consecutive events are at least `(1 - jitter) * intervalMs` apart.
 * @param {{intervalMs: number, jitter: number}} schedule `jitter` is 0-1.
 * @returns {{index: number, timeMs: number, ageMs: number}[]} Oldest first.
 *   `timeMs` is scene time; `ageMs` is the real time since the event.
 */
export function listGridEvents(
  context,
  schedule,
  fromMs,
  toMs = context.timeMs,
) {
  const getGridIndex = timeMs =>
    Math.round((timeMs - FIRST_EVENT_MS) / schedule.intervalMs);
  const lastIndex = getGridIndex(toMs);
  const events = [];
  for (
    let index = Math.max(0, getGridIndex(fromMs));
    index <= lastIndex;
    index += 1
  ) {
    const timeMs = getEventTimeMs(context.noise, schedule, index);
    if (timeMs > fromMs && timeMs <= toMs) {
      events.push({index, timeMs, ageMs: getAgeMs(context, timeMs)});
    }
  }
  return events;
}

/**
 * Like `listGridEvents`, but includes `context.triggeredEvents`, which have
 * `isTriggered` set and their own sequence of indices.
 */
export function listScheduledEvents(
  context,
  schedule,
  fromMs,
  toMs = context.timeMs,
) {
  const triggeredEvents = context.triggeredEvents
    .filter(({timeMs}) => timeMs > fromMs && timeMs <= toMs)
    .map(event => ({
      ...event,
      ageMs: getAgeMs(context, event.timeMs),
      isTriggered: true,
    }));
  return [
    ...listGridEvents(context, schedule, fromMs, toMs),
    ...triggeredEvents,
  ].sort((first, second) => first.timeMs - second.timeMs);
}

/** Lists the events of the last `durationMs` of real time, oldest first. */
export const listRecentEvents = (context, schedule, durationMs) =>
  listScheduledEvents(
    context,
    schedule,
    context.timeMs - durationMs * context.speed,
  );
