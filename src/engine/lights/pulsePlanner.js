import {getOrCreateValue} from '../../utils/maps';
import {BRIDGE_INTERVAL_MS} from './commands';

/** Two writes to a bridge straddle the beat: one this early, one this late. */
export const EARLY_PULSE_MS = BRIDGE_INTERVAL_MS / 2;

// A pulse takes two writes, and one more per cycle is left for color.
const MIN_TWO_LIGHT_PERIOD_MS = 5 * BRIDGE_INTERVAL_MS;
const MIN_TWO_THEN_ONE_PERIOD_MS = 3.5 * BRIDGE_INTERVAL_MS;

/**
 * Returns how a light that needs `minIntervalMs` per command follows beats:
 * with a `pulse` (two commands), a `toggle` (one) or a slow `drift`.
 */
export function getBeatResponse(minIntervalMs, periodMs) {
  if (2 * minIntervalMs <= periodMs) {
    return 'pulse';
  }
  return minIntervalMs <= periodMs ? 'toggle' : 'drift';
}

/** Returns how early a pulse may start: 0 unless dimmable lights share a bridge. */
export function getMaxEarlyMs(lights) {
  const bridgeIds = lights
    .filter(light => light.bridgeId && light.supportsBrightness)
    .map(light => light.bridgeId);
  return new Set(bridgeIds).size < bridgeIds.length ? EARLY_PULSE_MS : 0;
}

function getBridgePulseCount(periodMs, beatIndex) {
  if (periodMs >= MIN_TWO_LIGHT_PERIOD_MS) {
    return 2;
  }
  return periodMs >= MIN_TWO_THEN_ONE_PERIOD_MS && beatIndex % 2 === 0 ? 2 : 1;
}

/** Chooses the lights that pulse on each beat, within their bridges' capacity. */
export function createPulsePlanner() {
  const lastPulseIndices = new Map();

  const getLastPulseIndex = step => lastPulseIndices.get(step.light.id) ?? -1;

  // A saturated bridge ignores the pattern and rotates through its lights.
  function selectBridgeSteps(steps, maxCount) {
    const pulsedSteps = steps.filter(step => step.isPulsed);
    if (pulsedSteps.length <= maxCount) {
      return pulsedSteps;
    }
    return [...steps]
      .sort(
        (first, second) => getLastPulseIndex(first) - getLastPulseIndex(second),
      )
      .slice(0, maxCount);
  }

  /**
   * @param {{light: object, isPulsed: boolean}[]} steps The pattern's choice.
   * @returns The steps to pulse. One with `isEarly` starts EARLY_PULSE_MS early.
   */
  function selectPulses(steps, {index: beatIndex, periodMs}) {
    const pulses = [];
    const stepsByBridgeId = new Map();
    for (const step of steps) {
      if (step.light.bridgeId) {
        getOrCreateValue(stepsByBridgeId, step.light.bridgeId, () => []).push(
          step,
        );
      } else if (step.isPulsed) {
        pulses.push(step);
      }
    }
    for (const bridgeSteps of stepsByBridgeId.values()) {
      const selectedSteps = selectBridgeSteps(
        bridgeSteps,
        getBridgePulseCount(periodMs, beatIndex),
      );
      selectedSteps.forEach((step, index) => {
        lastPulseIndices.set(step.light.id, beatIndex);
        pulses.push({
          ...step,
          isEarly: index === 0 && selectedSteps.length > 1,
        });
      });
    }
    return pulses;
  }

  return {selectPulses};
}
