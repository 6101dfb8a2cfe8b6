// The timing of one light's commands relative to the beat.
import {groupValues} from '../../../utils/maps';
import {isTooFastToPulse} from '../../effects/beatTiming';

// React Native fires timers on display frames, so each wait can be this much
// longer. Without this slack, the delay would accumulate from beat to beat.
export const TIMER_SLACK_MS = 17;

const PULSE_DUTY_CYCLE = 0.4;
const MAX_PULSE_MS = 250;
// With a longer fade, a pulse would end before it reached its peak.
const MAX_PULSE_FADE_MS = 130;
// Two brightness writes.
const MIN_SLOTS_PER_STEP = 2;
// A rise and a fall.
const PULSE_COMMAND_COUNT = 2;
// A rise, a color and a fall.
const PULSE_SLOT_COUNT = 4;

/** Whether `commandCount` commands, `minIntervalMs` apart, fit in `periodMs`. */
export const canFitCommands = (commandCount, minIntervalMs, periodMs) =>
  commandCount * (minIntervalMs + TIMER_SLACK_MS) <= periodMs;

/** Returns the number of periods between a light's commands: 1, 2, 4 and so on. */
export function getStride(light, minIntervalMs, periodMs) {
  const intervalMs = Math.max(
    minIntervalMs,
    MIN_SLOTS_PER_STEP * light.attributeIntervalMs,
  );
  let stride = 1;
  while (!canFitCommands(1, intervalMs, stride * periodMs)) {
    stride *= 2;
  }
  return stride;
}

export const getExtraDelayMs = light => light.extraDelayMs ?? 0;

/** Returns the time from the command that starts a pulse to the one that ends it. */
export const getPulseMs = (light, minIntervalMs, periodMs) =>
  Math.max(
    Math.min(periodMs * PULSE_DUTY_CYCLE, MAX_PULSE_MS),
    minIntervalMs,
    light.fadeMs,
    // The flash limiter sees writes, so it would count a pulse that ends before
    // those of the other lights start as a flash of its own.
    getExtraDelayMs(light) + TIMER_SLACK_MS,
  );

/** Whether a light can complete a pulse in every period. */
export function canPulse(light, minIntervalMs, periodMs) {
  const queueTimeMs =
    PULSE_SLOT_COUNT * (light.attributeIntervalMs + TIMER_SLACK_MS);
  const maxExtraDelayMs = periodMs * (1 - PULSE_DUTY_CYCLE) - TIMER_SLACK_MS;
  return (
    !isTooFastToPulse(periodMs) &&
    light.fadeMs <= MAX_PULSE_FADE_MS &&
    canFitCommands(PULSE_COMMAND_COUNT, minIntervalMs, periodMs) &&
    queueTimeMs <= periodMs &&
    getExtraDelayMs(light) <= maxExtraDelayMs
  );
}

/**
 * Returns how much earlier than `latencyMs` a light's command is sent. The two
 * writes of a queue with several lights straddle the beat.
 */
export function getEarlyMs(light, queueLightCount) {
  const straddleMs = Math.floor(
    (light.attributeIntervalMs + TIMER_SLACK_MS) / 2,
  );
  return getExtraDelayMs(light) + (queueLightCount > 1 ? straddleMs : 0);
}

/** Returns the largest `getEarlyMs` of `lights`. */
export function getMaxEarlyMs(lights) {
  const earlyTimesMs = groupValues(lights, light => light.queueId).flatMap(
    queueLights =>
      queueLights.map(light => getEarlyMs(light, queueLights.length)),
  );
  return Math.max(0, ...earlyTimesMs);
}
