import {groupValues} from '../../utils/maps';
import {hasAttributeSlots} from './commands';

// React Native fires timers on display frames, so each wait can be this much
// longer. A plan with no slack for that falls further behind on every beat.
const TIMER_SLACK_MS = 17;

// A pulse takes two writes, and each cycle ends with one write for color.
const TWO_PULSE_SLOTS_PER_BEAT = 5;
const TWO_THEN_ONE_SLOTS_PER_BEAT = 3.5;
// The tracker's period jitters, and each change of plan delays some lights.
const PERIOD_HYSTERESIS_MS = 25;

// A light that has had no slot for a pulse for this many beats changes color.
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

// Two pulses in one queue straddle the beat: one this early, one this late.
const getEarlyMs = light => light.attributeIntervalMs / 2;

/** Returns how early a pulse may start: 0 unless dimmable lights share a queue. */
export function getMaxEarlyMs(lights) {
  const dimmableLights = lights.filter(light => light.supportsBrightness);
  const sharedQueues = groupValues(
    dimmableLights,
    light => light.queueId,
  ).filter(queueLights => queueLights.length > 1);
  return Math.max(0, ...sharedQueues.map(([light]) => getEarlyMs(light)));
}

/** Chooses the lights that pulse on each beat, within their queues' capacity. */
export function createPulsePlanner() {
  // Each light's last `{beatIndex, colorIndex}`, by light id. A color step adds
  // the `nextColorIndex` that its next pulse keeps.
  const lastPulses = new Map();
  const singlePulseQueueIds = new Set();

  function planPulseCount({queueId, attributeIntervalMs}, {index, periodMs}) {
    const slotMs = attributeIntervalMs + TIMER_SLACK_MS;
    const hysteresisMs = singlePulseQueueIds.has(queueId)
      ? PERIOD_HYSTERESIS_MS
      : 0;
    if (periodMs < TWO_THEN_ONE_SLOTS_PER_BEAT * slotMs + hysteresisMs) {
      singlePulseQueueIds.add(queueId);
      return 1;
    }
    singlePulseQueueIds.delete(queueId);
    return periodMs >= TWO_PULSE_SLOTS_PER_BEAT * slotMs || index % 2 === 0
      ? 2
      : 1;
  }

  const getLastPulseIndex = step =>
    lastPulses.get(step.light.id)?.beatIndex ?? -1;

  // A saturated queue ignores the pattern and rotates through its lights.
  function selectQueueSteps(steps, beat) {
    const maxCount = planPulseCount(steps[0].light, beat);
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
   * @param {{light: Light, isPulsed: boolean}[]} steps The pattern's choice.
   * @returns The steps to pulse. Each starts its `earlyMs` before the beat.
   */
  function selectPulses(steps, beat) {
    const pulses = [];
    for (const queueSteps of groupValues(steps, step => step.light.queueId)) {
      const selectedSteps = selectQueueSteps(queueSteps, beat);
      selectedSteps.forEach((step, index) => {
        const {light} = step;
        const colorIndex =
          lastPulses.get(light.id)?.nextColorIndex ?? step.colorIndex;
        const isEarly = index === 0 && selectedSteps.length > 1;
        lastPulses.set(light.id, {beatIndex: beat.index, colorIndex});
        pulses.push({
          light,
          colorIndex,
          earlyMs: isEarly ? getEarlyMs(light) : 0,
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
      if (
        hasAttributeSlots(light) &&
        lastPulse?.beatIndex === beatIndex - COLOR_STEP_BEAT_COUNT
      ) {
        lastPulse.nextColorIndex = lastPulse.colorIndex + 1;
        colorSteps.push({light, colorIndex: lastPulse.nextColorIndex});
      }
    }
    return colorSteps;
  }

  return {selectPulses, selectColorSteps};
}
