import {isTimeCritical} from './writePriority';

// A reservation expires if its command is this late.
const RESERVATION_TIMEOUT_MS = 100;
// Every light defers its other writes for at least this long.
const MIN_LEAD_MS = 100;

/**
 * @typedef {object} Reservation Announces a time-critical command.
 * @property {number} timeMs When the command is due.
 * @property {number} [maxLeadMs] The longest time before `timeMs` for which a
 *   light with a low rate limit defers its other writes.
 */

function getLeadMs({light, state, changes}, maxLeadMs) {
  const intervalMs = Math.max(light.writeIntervalMs, light.attributeIntervalMs);
  if (intervalMs <= maxLeadMs) {
    return intervalMs;
  }
  // A light with no time for both writes falls, or it would stay at its peak.
  const isFalling = changes.brightness < state.brightness;
  return isFalling ? MIN_LEAD_MS : Math.max(maxLeadMs, MIN_LEAD_MS);
}

/**
 * Returns the time in ms for which the channel's pending write is deferred,
 * because it would delay the reserved command. Returns 0 if it can be sent.
 * @param {?Reservation} reservation
 */
export function getDeferralMs(channel, reservation, now) {
  if (!reservation || isTimeCritical(channel)) {
    return 0;
  }
  const {timeMs, maxLeadMs = MIN_LEAD_MS} = reservation;
  if (now <= timeMs - getLeadMs(channel, maxLeadMs)) {
    return 0;
  }
  return Math.max(0, timeMs + RESERVATION_TIMEOUT_MS - now);
}
