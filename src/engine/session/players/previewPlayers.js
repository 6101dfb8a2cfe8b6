import {createCommand} from '../../lights/commands';
import {FRAME_INTERVAL_MS} from './timing';

// Twice the highest latencyMs, so that each tap belongs to exactly one pulse.
const TEST_PERIOD_MS = 1000;
const TEST_PULSE_MS = 300;
const TEST_BASE_BRIGHTNESS = 15;
const TEST_PEAK_BRIGHTNESS = 100;
const REDUCED_TEST_PEAK_BRIGHTNESS = 24;

function sendCommands({scheduler, getInput}, getCommand) {
  scheduler.enqueueCommands(getInput().lights.map(getCommand));
}

/** Shows the palette's colors, steadily, spread across the lights. */
export function startPalettePlayer(context) {
  context.timers.repeat(FRAME_INTERVAL_MS, () => {
    const {colors} = context.getInput();
    sendCommands(context, (light, index) =>
      createCommand(light, colors[index % colors.length]),
    );
  });
  return {};
}

/** Shows one light at its `brightnessCap`. */
export function startBrightnessCapPlayer({scheduler, timers, getInput}) {
  timers.repeat(FRAME_INTERVAL_MS, () => {
    const {lightId, brightnessCap} = getInput().program;
    scheduler.enqueueCommands([
      {lightId, type: 'ambient', brightness: brightnessCap},
    ]);
  });
  return {};
}

// A bridge serves its lights in turn, which would blur the moment of the pulse.
const isFirstOnBridge = (light, lights) =>
  !light.bridgeId ||
  lights.find(other => other.bridgeId === light.bridgeId) === light;

/** Pulses the lights at a steady rate for "Tap to the flash". */
export function startLatencyTestPlayer(context) {
  const {scheduler, timers, getInput, emitTestPulse} = context;

  function dimLights() {
    sendCommands(context, light =>
      createCommand(light, {brightness: TEST_BASE_BRIGHTNESS}),
    );
  }

  function startPulse() {
    const {lights, settings} = getInput();
    // A step of under 10% is visible from a dim level, but is not a flash.
    const brightness = settings.reduceFlashing
      ? REDUCED_TEST_PEAK_BRIGHTNESS
      : TEST_PEAK_BRIGHTNESS;
    const pulsedLights = lights
      .filter(
        light => light.supportsBrightness && scheduler.getSentState(light.id),
      )
      .filter((light, index, dimmableLights) =>
        isFirstOnBridge(light, dimmableLights),
      );
    const sendToPulsedLights = (color, type) =>
      scheduler.enqueueCommands(
        pulsedLights.map(light => createCommand(light, color, type)),
      );

    sendToPulsedLights({brightness}, 'pulseStart');
    scheduler.setReservation(Date.now() + TEST_PERIOD_MS);
    timers.schedule(TEST_PULSE_MS, () => {
      dimLights();
      sendToPulsedLights({brightness: TEST_BASE_BRIGHTNESS}, 'pulseEnd');
    });
    emitTestPulse({sentAt: Date.now(), periodMs: TEST_PERIOD_MS});
  }

  scheduler.setReservation(Date.now() + TEST_PERIOD_MS);
  timers.schedule(TEST_PULSE_MS, dimLights);
  timers.schedule(TEST_PERIOD_MS, () =>
    timers.repeat(TEST_PERIOD_MS, startPulse),
  );
  return {};
}
