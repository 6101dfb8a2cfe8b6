import {SETTLE_MS} from './writeHistory';

// Candidate floors, in percent.
const FLOOR_STEPS = [5, 12, 18, 25];
// A written brightness is confirmed if the light still reports `on` after this
// delay. A reading that matches the newest write cannot be a stale cache entry.
const CONFIRMATION_DELAY_MS = 8000;
const UNCACHED_CONFIRMATION_DELAY_MS = 1000;

/**
 * Detects the brightness under which one bulb powers off. A power-off is
 * attributed to a write only if its brightness is under `minConfirmedBrightness`.
 * The floor rises from the second such power-off.
 */
export function createFloorDetector() {
  let minConfirmedBrightness = FLOOR_STEPS.at(-1);
  let floor = 1;
  let failureCount = 0;
  let sentBrightness = null;
  let poweredOnAt = -Infinity;
  // The time of the first write of each brightness under `minConfirmedBrightness`.
  const untestedWrites = new Map();

  function recordWrite({on, brightness}, now) {
    poweredOnAt = on ? now : poweredOnAt;
    sentBrightness = brightness ?? sentBrightness;
    if (
      brightness < minConfirmedBrightness &&
      !untestedWrites.has(brightness)
    ) {
      untestedWrites.set(brightness, now);
    }
  }

  function recordOnReading(reading, now) {
    const delayMs =
      reading.brightness === sentBrightness
        ? UNCACHED_CONFIRMATION_DELAY_MS
        : CONFIRMATION_DELAY_MS;
    untestedWrites.forEach((sentAt, brightness) => {
      // A later `on: true` write would mask a power-off.
      const hasStayedOn = sentAt >= poweredOnAt && now - sentAt >= delayMs;
      if (brightness === reading.brightness || hasStayedOn) {
        minConfirmedBrightness = Math.min(minConfirmedBrightness, brightness);
      }
    });
    untestedWrites.forEach((sentAt, brightness) => {
      if (
        brightness >= minConfirmedBrightness ||
        now - sentAt >= CONFIRMATION_DELAY_MS
      ) {
        untestedWrites.delete(brightness);
      }
    });
  }

  /**
   * Returns whether the light should be powered on again now.
   * @param {boolean} wasOn Whether the previous reading was on. Otherwise this
   *   one can be older than the writes.
   */
  function recordOffReading(wasOn, now) {
    const ageMs = now - Math.min(...untestedWrites.values());
    if (untestedWrites.size === 0 || (!wasOn && ageMs < SETTLE_MS)) {
      return false;
    }
    failureCount += 1;
    if (failureCount > 1) {
      const brightness = Math.min(...untestedWrites.keys());
      floor = Math.max(
        floor,
        FLOOR_STEPS.find(step => step > brightness),
      );
    }
    untestedWrites.clear();
    return true;
  }

  return {
    recordWrite,
    recordOnReading,
    recordOffReading,
    discardUntestedWrites: () => untestedWrites.clear(),
    hasUntestedWrites: () => untestedWrites.size > 0,
    getFloor: () => Math.min(floor, minConfirmedBrightness),
  };
}
