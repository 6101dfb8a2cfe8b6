import {SETTLE_MS} from './writeHistory';

// The floors that are tried in turn, in percent.
const FLOOR_STEPS = [5, 12, 18, 25];
// A light that is on this long after a write has tolerated its brightness. A
// reading that shows the newest write is not from a cache, so it needs less.
const PROOF_DELAY_MS = 8000;
const FRESH_PROOF_DELAY_MS = 1000;

/**
 * Finds the brightness under which one bulb powers itself off. A power-off is
 * blamed on a write only if the bulb has never been seen lit that dim, and the
 * floor rises only if it happens twice.
 */
export function createFloorDetector() {
  let minLitBrightness = FLOOR_STEPS.at(-1);
  let floor = 1;
  let failureCount = 0;
  let sentBrightness = null;
  let poweredOnAt = -Infinity;
  // The time of the first write of each brightness under `minLitBrightness`.
  const untestedWrites = new Map();

  function recordWrite({on, brightness}, now) {
    poweredOnAt = on ? now : poweredOnAt;
    sentBrightness = brightness ?? sentBrightness;
    if (brightness < minLitBrightness && !untestedWrites.has(brightness)) {
      untestedWrites.set(brightness, now);
    }
  }

  function recordLitReading(reading, now) {
    const delayMs =
      reading.brightness === sentBrightness
        ? FRESH_PROOF_DELAY_MS
        : PROOF_DELAY_MS;
    untestedWrites.forEach((sentAt, brightness) => {
      // A later power-on hides what the write did.
      const hasStayedOn = sentAt >= poweredOnAt && now - sentAt >= delayMs;
      if (brightness === reading.brightness || hasStayedOn) {
        minLitBrightness = Math.min(minLitBrightness, brightness);
      }
    });
    untestedWrites.forEach((sentAt, brightness) => {
      if (brightness >= minLitBrightness || now - sentAt >= PROOF_DELAY_MS) {
        untestedWrites.delete(brightness);
      }
    });
  }

  /**
   * Returns whether the light should be powered on again now.
   * @param {boolean} wasLit Whether the previous reading was on. Otherwise this
   *   one can be older than the writes.
   */
  function recordOffReading(wasLit, now) {
    const ageMs = now - Math.min(...untestedWrites.values());
    if (untestedWrites.size === 0 || (!wasLit && ageMs < SETTLE_MS)) {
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
    recordLitReading,
    recordOffReading,
    discardUntestedWrites: () => untestedWrites.clear(),
    hasUntestedWrites: () => untestedWrites.size > 0,
    getFloor: () => Math.min(floor, minLitBrightness),
  };
}
