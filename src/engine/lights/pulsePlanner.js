import {getOrCreateValue} from '../../utils/maps';
import {BRIDGE_INTERVAL_MS} from './commands';

/** Two writes to a bridge straddle the beat: one this early, one this late. */
export const EARLY_PULSE_MS = BRIDGE_INTERVAL_MS / 2;

// React Native fires timers on display frames, so each wait can be this much
// longer. A plan with no slack for that falls further behind on every beat.
const TIMER_SLACK_MS = 17;
const BRIDGE_SLOT_MS = BRIDGE_INTERVAL_MS + TIMER_SLACK_MS;

// A pulse takes two writes, and each cycle ends with one write for color.
const MIN_TWO_LIGHT_PERIOD_MS = 5 * BRIDGE_SLOT_MS;
const MIN_TWO_THEN_ONE_PERIOD_MS = 3.5 * BRIDGE_SLOT_MS;
// The tracker's period jitters, and each change of plan delays some lights.
const PERIOD_HYSTERESIS_MS = 25;

// A bridged light that has had no pulse for this many beats changes color.
const COLOR_STEP_BEAT_COUNT = 6;

/**
 * Returns how a light that needs `minIntervalMs` per command follows beats:
 * with a `pulse` (two commands), a `toggle` (one) or a slow `drift`.
 */
export function getBeatResponse(minIntervalMs, periodMs) {
  const commandMs = minIntervalMs + TIMER_SLACK_MS;
  if (2 * commandMs <= periodMs) {
    return 'pulse';
  }
  return commandMs <= periodMs ? 'toggle' : 'drift';
}

/** Returns how early a pulse may start: 0 unless dimmable lights share a bridge. */
export function getMaxEarlyMs(lights) {
  const bridgeIds = lights
    .filter(light => light.bridgeId && light.supportsBrightness)
    .map(light => light.bridgeId);
  return new Set(bridgeIds).size < bridgeIds.length ? EARLY_PULSE_MS : 0;
}

/** Chooses the lights that pulse on each beat, within their bridges' capacity. */
export function createPulsePlanner() {
  // Each bridged light's last `{beatIndex, colorIndex}`, by light id. A color
  // step adds the `nextColorIndex` that its next pulse keeps.
  const lastPulses = new Map();
  let isOnePulsePerBeat = false;

  function planBridgePulseCount(periodMs, beatIndex) {
    const hysteresisMs = isOnePulsePerBeat ? PERIOD_HYSTERESIS_MS : 0;
    isOnePulsePerBeat = periodMs < MIN_TWO_THEN_ONE_PERIOD_MS + hysteresisMs;
    if (isOnePulsePerBeat) {
      return 1;
    }
    return periodMs >= MIN_TWO_LIGHT_PERIOD_MS || beatIndex % 2 === 0 ? 2 : 1;
  }

  const getLastPulseIndex = step =>
    lastPulses.get(step.light.id)?.beatIndex ?? -1;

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
    const pulseCount = planBridgePulseCount(periodMs, beatIndex);
    for (const bridgeSteps of stepsByBridgeId.values()) {
      const selectedSteps = selectBridgeSteps(bridgeSteps, pulseCount);
      selectedSteps.forEach((step, index) => {
        const colorIndex =
          lastPulses.get(step.light.id)?.nextColorIndex ?? step.colorIndex;
        lastPulses.set(step.light.id, {beatIndex, colorIndex});
        pulses.push({
          ...step,
          colorIndex,
          isEarly: index === 0 && selectedSteps.length > 1,
        });
      });
    }
    return pulses;
  }

  /**
   * Returns the `{light, colorIndex}` steps that change only color. One pulse a
   * beat cannot reach 12 lights in 8 beats, so they also move between pulses.
   */
  function selectColorSteps(steps, {index: beatIndex}) {
    const colorSteps = [];
    for (const {light} of steps) {
      const lastPulse = lastPulses.get(light.id);
      if (lastPulse?.beatIndex === beatIndex - COLOR_STEP_BEAT_COUNT) {
        lastPulse.nextColorIndex = lastPulse.colorIndex + 1;
        colorSteps.push({light, colorIndex: lastPulse.nextColorIndex});
      }
    }
    return colorSteps;
  }

  return {selectPulses, selectColorSteps};
}
