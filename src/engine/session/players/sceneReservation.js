import {TIMER_SLACK_MS} from '../../lights/scheduling/pulseTiming';
import {getQueueTimeMs} from '../../lights/scheduling/queueSlots';
import {ON_BEAT_WRITE_COUNT} from './slotPlanner';
import {FRAME_INTERVAL_MS} from './timing';

// The longest time for which one write, a color, blocks the light's next.
const getMaxBlockingMs = light =>
  Math.max(
    light.writeIntervalMs,
    getQueueTimeMs(light, {hue: 0, saturation: 0}),
  );

// Effects are pure functions of time, so the events of later frames are known.
function findEventDelayMs(effect, context, lookaheadMs) {
  const {timeMs, speed} = context;
  const frameCount = Math.ceil(lookaheadMs / FRAME_INTERVAL_MS);
  for (let count = 1; count <= frameCount; count += 1) {
    const delayMs = count * FRAME_INTERVAL_MS;
    const laterContext = {...context, timeMs: timeMs + delayMs * speed};
    if (effect.listEvents(laterContext, timeMs).length > 0) {
      return delayMs;
    }
  }
  return null;
}

/**
 * Returns the Reservation for a scene's next event or beat, or null. It covers
 * at most half the time since the previous one, so that a slow light can still
 * fall from its peak.
 */
export function findSceneReservation({
  effect,
  context,
  lights,
  lastEventAt,
  now,
}) {
  const lookaheadMs = Math.max(0, ...lights.map(getMaxBlockingMs));
  const eventDelayMs = findEventDelayMs(effect, context, lookaheadMs);
  if (eventDelayMs !== null) {
    const eventAt = now + eventDelayMs;
    return {timeMs: eventAt, maxLeadMs: (eventAt - lastEventAt) / 2};
  }
  if (context.beat?.periodMs) {
    const {ageMs, periodMs} = context.beat;
    const slotMs = Math.max(
      0,
      ...lights.map(light => light.attributeIntervalMs),
    );
    // A color can always follow the beat's writes, or a fast tempo would starve it.
    const spareMs = periodMs - ON_BEAT_WRITE_COUNT * (slotMs + TIMER_SLACK_MS);
    return {
      timeMs: now - ageMs + periodMs,
      maxLeadMs: Math.min(periodMs / 2, spareMs),
    };
  }
  return null;
}
