import {createSlidingWindowLimit} from '../../utils/rateLimit';
import {createRestartableTimer} from '../../utils/timers';
import {
  FLASH_WINDOW_MS,
  MAX_FLASH_COUNT,
} from '../lights/scheduling/flashLimiter';

const MIN_LIGHTS_EVENT_INTERVAL_MS = 50;

/** Emits the `beat` and `lights` events that animate the screen, rate limited. */
export function createFrameEvents(emitter) {
  const beatLimit = createSlidingWindowLimit(MAX_FLASH_COUNT, FLASH_WINDOW_MS);
  const lightsTimer = createRestartableTimer(emitLights);
  let changedLights = {};
  let lightStates = {};
  let lightsEmittedAt = -Infinity;

  function emitBeat(beat) {
    if (beatLimit.getWaitMs(performance.now()) === 0) {
      beatLimit.recordEvent(performance.now());
      emitter.emit('beat', beat);
    }
  }

  function emitLights() {
    const lights = changedLights;
    changedLights = {};
    lightStates = {...lightStates, ...lights};
    lightsEmittedAt = performance.now();
    emitter.emit('lights', lights);
  }

  function recordLightState(light, {hue, saturation, brightness}) {
    const hasColor = light.supportsColor && hue !== null && saturation !== null;
    changedLights[light.id] = {
      hue: hasColor ? hue : null,
      saturation: hasColor ? saturation : null,
      brightness: light.supportsBrightness ? (brightness ?? 0) : 100,
    };
    if (!lightsTimer.isPending()) {
      lightsTimer.startTimeout(
        lightsEmittedAt + MIN_LIGHTS_EVENT_INTERVAL_MS - performance.now(),
      );
    }
  }

  function discardLightStates() {
    lightsTimer.cancelTimeout();
    lightStates = {};
    changedLights = {};
  }

  return {
    emitBeat,
    recordLightState,
    discardLightStates,
    getLightStates: () => lightStates,
  };
}
