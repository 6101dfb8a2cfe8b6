import {groupValues} from '../../../utils/maps';
import {createCommand} from '../../lights/commands';

// Twice the highest latencyMs, so that each tap belongs to exactly one pulse.
const MIN_PERIOD_MS = 1000;
const DUTY_CYCLE = 0.4;

const BASE_COLOR = {brightness: 15};
const PEAK_COLOR = {brightness: 100};
// A step of under 10% is visible from a dim level, but is not a flash.
const REDUCED_PEAK_COLOR = {brightness: 24};

/** Pulses the lights at a steady rate for "Tap to the flash". */
export function startLatencyTestPlayer({
  scheduler,
  timers,
  getInput,
  emitTestPulse,
}) {
  const writeIntervalMs = Math.max(
    ...getInput().lights.map(light => light.writeIntervalMs),
  );
  const periodMs = Math.max(
    MIN_PERIOD_MS,
    Math.ceil(writeIntervalMs / DUTY_CYCLE),
  );

  const sendColor = (lights, color, type) =>
    scheduler.enqueueCommands(
      lights.map(light => createCommand(light, color, type)),
    );

  // A queue serves its lights in turn, so only its first light can be on time.
  function listPulsedLights() {
    const lights = getInput().lights.filter(
      light => light.supportsBrightness && scheduler.getSentState(light.id),
    );
    return groupValues(lights, light => light.queueId).map(([light]) => light);
  }

  function scheduleNextPulse(pulsedLights) {
    scheduler.setReservation({timeMs: performance.now() + periodMs});
    timers.scheduleTimeout(periodMs, startPulse);
    timers.scheduleTimeout(periodMs * DUTY_CYCLE, () => {
      const otherLights = getInput().lights.filter(
        light => !pulsedLights.includes(light),
      );
      sendColor(pulsedLights, BASE_COLOR, 'pulseEnd');
      sendColor(otherLights, BASE_COLOR, 'ambient');
    });
  }

  function startPulse() {
    const lights = listPulsedLights();
    const {reduceFlashing} = getInput().settings;
    sendColor(
      lights,
      reduceFlashing ? REDUCED_PEAK_COLOR : PEAK_COLOR,
      'pulseStart',
    );
    scheduleNextPulse(lights);
    emitTestPulse({sentAt: performance.now(), periodMs});
  }

  scheduleNextPulse([]);
  return {};
}
