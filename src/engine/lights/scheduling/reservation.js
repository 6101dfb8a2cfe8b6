import {getQueueTimeMs} from './queueSlots';
import {isColorStep, isTimeCritical} from './writePriority';

// A reservation expires if its command is this late.
const RESERVATION_TIMEOUT_MS = 100;
// Every light defers its other writes for at least this long.
const MIN_LEAD_MS = 100;

/**
 * @typedef {object} Reservation Reserves a queue for a time-critical command.
 * @property {number} timeMs When the command is due.
 * @property {number} [maxLeadMs] The longest time before `timeMs` for which a
 *   light with a low rate limit defers its other writes.
 */

function getLeadMs({channel, attributes}, reservation) {
  const {light, state, changes} = channel;
  const queueTimeMs = getQueueTimeMs(light, attributes);
  const {maxLeadMs = queueTimeMs} = reservation;
  const intervalMs = Math.max(light.writeIntervalMs, queueTimeMs);
  if (intervalMs <= maxLeadMs) {
    return intervalMs;
  }
  // A fall gets the minimum lead, or a slow light would stay at its peak.
  const isFalling = changes.brightness < state.brightness;
  return isFalling ? MIN_LEAD_MS : Math.max(maxLeadMs, MIN_LEAD_MS);
}

/**
 * Returns the time in ms for which `write` is deferred, because it would delay
 * the reserved command. Returns 0 if it can be sent.
 * @param {PendingWrite} write
 * @param {?Reservation} reservation
 */
export function getDeferralMs(write, reservation, now) {
  if (
    !reservation ||
    isTimeCritical(write.channel) ||
    isColorStep(write.channel)
  ) {
    return 0;
  }
  const {timeMs} = reservation;
  if (now <= timeMs - getLeadMs(write, reservation)) {
    return 0;
  }
  return Math.max(0, timeMs + RESERVATION_TIMEOUT_MS - now);
}
