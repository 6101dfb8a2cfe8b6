// On a bridge, each attribute of a write occupies the queue for one slot of
// `attributeIntervalMs`.
import {createSlidingWindowLimit} from '../../../utils/rateLimit';

const SLOT_WINDOW_MS = 1000;

export const hasAttributeSlots = light => light.attributeIntervalMs > 0;

/** Returns the time for which a write of `attributes` occupies the light's queue. */
export const getQueueTimeMs = (light, attributes) =>
  light.attributeIntervalMs * Object.keys(attributes).length;

/**
 * Returns the limit on slots per second, or null for a queue without slots. A
 * color write takes two slots at once, so spacing alone could exceed it.
 */
export function createSlotLimit(light) {
  const slotCount = Math.floor(SLOT_WINDOW_MS / light.attributeIntervalMs);
  return hasAttributeSlots(light)
    ? createSlidingWindowLimit(slotCount, SLOT_WINDOW_MS)
    : null;
}
