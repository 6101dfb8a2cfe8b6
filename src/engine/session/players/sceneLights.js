import {getExtraDelayMs} from '../../lights/scheduling/pulseTiming';

/** Omits lights that cannot dim or are not responding, where an event would be invisible. */
export const listEffectLights = ({lights, unresponsiveLightIds}) =>
  lights.filter(
    light =>
      light.supportsBrightness && !unresponsiveLightIds.includes(light.id),
  );

export const getMaxExtraDelayMs = input =>
  Math.max(0, ...listEffectLights(input).map(getExtraDelayMs));

/** Returns the longest that a command waits for slower lights and a rate limit. */
export const getMaxWaitMs = input =>
  getMaxExtraDelayMs(input) +
  Math.max(0, ...input.lights.map(light => light.writeIntervalMs));

/** Returns the time from rendering a frame until every light begins to show it. */
export const getSceneLatencyMs = input =>
  input.settings.latencyMs + getMaxExtraDelayMs(input);
