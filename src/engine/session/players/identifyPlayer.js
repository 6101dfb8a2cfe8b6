import {createCommand} from '../../lights/scheduling/commands';
import {FRAME_INTERVAL_MS} from './timing';

const DURATION_MS = 3600;
// Exceeds the time in which three timeouts mark a light as not responding.
const CONNECT_TIMEOUT_MS = 10000;
// Long enough for a light that fades to reach each level.
const MIN_BLINK_STEP_MS = 600;

// Distinguishes the light from those that a session pulses in color.
const BLINK_COLOR = {hue: 0, saturation: 0};

const MAX_LEVEL = 100;
const MAX_SWELL_DEPTH = 45;
// A change of under 10% in one write is not a flash.
const MAX_SWELL_STEP = 8;

/** Alternates between the extremes, beginning with the one further from `startLevel`. */
function getBlinkLevel(light, startLevel, elapsedMs) {
  const stepMs = Math.max(MIN_BLINK_STEP_MS, light.writeIntervalMs);
  const isEvenStep = Math.floor(elapsedMs / stepMs) % 2 === 0;
  const isStartDim = startLevel < MAX_LEVEL / 2;
  return isEvenStep === isStartDim ? MAX_LEVEL : 0;
}

/** Ramps away from `startLevel` and back, once. */
function getSwellLevel(light, startLevel, elapsedMs) {
  const rampMs = DURATION_MS / 2;
  const depth = Math.min(
    MAX_SWELL_DEPTH,
    (MAX_SWELL_STEP * rampMs) / light.writeIntervalMs,
  );
  const offset = depth * (1 - Math.abs(elapsedMs - rampMs) / rampMs);
  return startLevel < MAX_LEVEL / 2 ? startLevel + offset : startLevel - offset;
}

const getStartLevel = (light, {on, brightness}) =>
  on ? Math.min(1, brightness / light.brightnessCap) * MAX_LEVEL : 0;

/**
 * Blinks the preview's light for DURATION_MS after it connects,
 * then calls `onPreviewEnd`. With `reduceFlashing`, it swells instead.
 */
export function startIdentifyPlayer({
  scheduler,
  timers,
  getInput,
  onPreviewEnd,
}) {
  let endsAt = performance.now() + CONNECT_TIMEOUT_MS;
  let startLevel = null;

  timers.scheduleInterval(FRAME_INTERVAL_MS, () => {
    const {lights, settings} = getInput();
    const [light] = lights;
    if (!light || performance.now() >= endsAt) {
      onPreviewEnd();
      return;
    }
    const sentState = scheduler.getSentState(light.id);
    if (!sentState) {
      return;
    }
    if (startLevel === null) {
      startLevel = getStartLevel(light, sentState);
      endsAt = performance.now() + DURATION_MS;
    }
    const getLevel = settings.reduceFlashing ? getSwellLevel : getBlinkLevel;
    const elapsedMs = DURATION_MS - Math.round(endsAt - performance.now());
    const brightness = getLevel(light, startLevel, elapsedMs);
    const keepsColor = settings.reduceFlashing || sentState.hue === null;
    const color = keepsColor ? {brightness} : {...BLINK_COLOR, brightness};
    scheduler.enqueueCommands([createCommand(light, color, 'event')]);
  });
  return {};
}
