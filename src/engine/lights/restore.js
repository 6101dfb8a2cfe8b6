import {hasAttributeSlots} from './commands';

const MAX_ATTEMPT_COUNT = 3;

// Bulbs quantize what they are sent, so a read-back is never exact.
const TOLERANCES = {
  brightness: 1,
  hue: 2,
  saturation: 2,
  colorTemperatureMireds: 2,
};

/** Returns the write that brings `light` to `state`, in its color mode only. */
function getFinalAttributes(light, state) {
  const {on, brightness, hue, saturation, colorTemperatureMireds} = state;
  const attributes = {on};
  if (light.supportsBrightness && brightness > 0) {
    attributes.brightness = brightness;
  }
  // A session never changes the color temperature of a white-only light.
  if (!light.supportsColor) {
    return attributes;
  }
  if (Number.isFinite(colorTemperatureMireds)) {
    return {...attributes, colorTemperatureMireds};
  }
  return Number.isFinite(hue) && Number.isFinite(saturation)
    ? {...attributes, hue, saturation}
    : attributes;
}

function listMismatches(attributes, state) {
  if (state.on !== attributes.on) {
    return ['on'];
  }
  // A light that is off may report stale values, or none.
  if (!state.on) {
    return [];
  }
  return Object.keys(TOLERANCES).filter(
    name =>
      name in attributes &&
      (state[name] === null ||
        Math.abs(state[name] - attributes[name]) > TOLERANCES[name]),
  );
}

// A session leaves a light on, so `on: true` would waste a slot.
function omitPowerOn(attributes) {
  const {on, ...otherAttributes} = attributes;
  return on && Object.keys(otherAttributes).length > 0
    ? otherAttributes
    : attributes;
}

/**
 * Writes `finalState` to `light`, reads it back, and retries at most twice.
 * It uses no timer, because Android stops timers in the background. The
 * limiter serves requests in order, so every light is written before any is
 * read back.
 * @param {boolean} options.canRetry False for a light that is not responding.
 * @param {() => boolean} options.isCanceled Checked before each request.
 * @returns {Promise<boolean>} Whether the light reached the state.
 */
export async function writeFinalState({
  lightsService,
  requestLimiter,
  logger,
  light,
  finalState,
  canRetry,
  isCanceled,
}) {
  const attributes = getFinalAttributes(light, finalState);

  const sendRequest = task =>
    requestLimiter.runRequest(light, () => (isCanceled() ? null : task()));

  /** Resolves to the names of the attributes that the light did not reach. */
  async function attemptWrite(writtenAttributes) {
    try {
      await sendRequest(() => lightsService.write(light.id, writtenAttributes));
    } catch (error) {
      logger.logError('lights.writeFinalState', error);
      return Object.keys(attributes);
    }
    // An acknowledged write is trusted if the read-back is refused.
    const state = await sendRequest(() => lightsService.read(light.id)).catch(
      error => {
        logger.logError('lights.readFinalState', error);
      },
    );
    return state ? listMismatches(attributes, state) : [];
  }

  const maxAttemptCount = canRetry ? MAX_ATTEMPT_COUNT : 1;
  let mismatches = await attemptWrite(
    hasAttributeSlots(light) ? omitPowerOn(attributes) : attributes,
  );
  for (
    let count = 1;
    count < maxAttemptCount && mismatches.length > 0;
    count += 1
  ) {
    mismatches = await attemptWrite(attributes);
  }
  // Some bulbs always report a stale color, so only these two prove a failure.
  return (
    !isCanceled() &&
    !mismatches.includes('on') &&
    !mismatches.includes('brightness')
  );
}
