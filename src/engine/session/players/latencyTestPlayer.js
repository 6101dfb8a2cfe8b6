import {groupValues} from '../../../utils/maps';
import {createCommand} from '../../lights/scheduling/commands';
import {getExtraDelayMs} from '../../lights/scheduling/pulseTiming';
import {FRAME_INTERVAL_MS} from './timing';

// Three times the highest latencyMs, so that a tap for a slower light than that
// still belongs to exactly one pulse.
const MIN_PERIOD_MS = 1500;
const DUTY_CYCLE = 0.4;

const BASE_COLOR = {brightness: 15};

// A pulse must be one write. Under `maxStep` it is that step in absolute
// percent, since a step scaled to a low cap would be invisible.
function createTestCommand(light, type) {
  const command = createCommand(light, BASE_COLOR, type);
  if (type === 'pulseStart') {
    command.brightness = Math.min(
      light.brightnessCap,
      command.brightness + light.maxStep,
    );
  }
  return command;
}

/**
 * Pulses the lights at a steady rate for "Tap to the flash". A pulse's `sentAt`
 * is when a light with no `extraDelayMs` is written.
 */
export function startLatencyTestPlayer({
  scheduler,
  timers,
  getInput,
  emitTestPulse,
}) {
  // A pulse lasts until every light has finished its fade and can take a write.
  const minPulseMs = Math.max(
    ...getInput().lights.flatMap(light => [
      light.writeIntervalMs,
      light.fadeMs,
    ]),
  );
  const periodMs = Math.max(MIN_PERIOD_MS, Math.ceil(minPulseMs / DUTY_CYCLE));
  const leadMs = Math.max(0, ...getInput().lights.map(getExtraDelayMs));
  let pulsedLights = [];

  const sendCommands = (lights, type) =>
    scheduler.enqueueCommands(
      lights.map(light => createTestCommand(light, type)),
    );

  // A queue serves its lights in turn, so only its first light can be on time.
  function listPulsedLights() {
    const lights = getInput().lights.filter(
      light => light.supportsBrightness && scheduler.getSentState(light.id),
    );
    return groupValues(lights, light => light.queueId).map(([light]) => light);
  }

  function dimOtherLights() {
    const otherLights = getInput().lights.filter(
      light => !pulsedLights.some(({id}) => id === light.id),
    );
    sendCommands(otherLights, 'ambient');
  }

  function pulseLight(light) {
    scheduler.setReservation({timeMs: performance.now() + periodMs});
    sendCommands([light], 'pulseStart');
    timers.scheduleTimeout(periodMs * DUTY_CYCLE, () =>
      sendCommands([light], 'pulseEnd'),
    );
  }

  function startPulse() {
    pulsedLights = listPulsedLights();
    for (const light of pulsedLights) {
      timers.scheduleTimeout(leadMs - getExtraDelayMs(light), () =>
        pulseLight(light),
      );
    }
    timers.scheduleTimeout(periodMs, startPulse);
    timers.scheduleTimeout(leadMs, () =>
      emitTestPulse({sentAt: performance.now(), periodMs}),
    );
  }

  scheduler.setReservation({timeMs: performance.now() + periodMs});
  timers.scheduleTimeout(periodMs, startPulse);
  timers.scheduleInterval(FRAME_INTERVAL_MS, dimOtherLights);
  return {};
}
