import {isShallowEqual} from '../../../utils/equality';

// The power-on brightness is unknown, so the flash limiter assumes the maximum.
const POWER_ON_STATE = {on: true, brightness: 100};

/**
 * Makes the requests that do not come from an effect, and passes each to the
 * observer and the flash limiter. A request whose `isCanceled()` is true when
 * it is dequeued is not sent, and resolves to null.
 */
export function createLightClient({
  lightsService,
  requestLimiter,
  flashLimiter,
  observer,
  logger,
}) {
  // Reports are ignored until a light's first read.
  const knownLights = new Map();
  let observedLightIds = [];

  const removeReportListener = lightsService.addReportListener(
    (lightId, state) => {
      if (knownLights.has(lightId)) {
        observer.recordReading(knownLights.get(lightId), state, {
          isReport: true,
        });
      }
    },
  );

  function observeLights(lightIds) {
    const sortedIds = [...new Set(lightIds)].sort();
    if (!isShallowEqual(observedLightIds, sortedIds)) {
      observedLightIds = sortedIds;
      lightsService.setObservedLights(sortedIds);
    }
  }

  /** Resolves to the lights of the home that have one of `lightIds`. */
  async function findLights(lightIds) {
    // `list` can open the access dialog.
    if (lightIds.length === 0) {
      return [];
    }
    const lights = await lightsService.list().catch(error => {
      logger.logError('lights.list', error);
      return [];
    });
    return lights.filter(light => lightIds.includes(light.id));
  }

  const sendRequest = (light, isCanceled, task) =>
    requestLimiter.runRequest(light, () => (isCanceled() ? null : task()));

  async function readState(light) {
    knownLights.set(light.id, light);
    const state = await lightsService.read(light.id);
    observer.recordReading(light, state);
    return state;
  }

  const readLight = (light, isCanceled) =>
    sendRequest(light, isCanceled, () => readState(light));

  /** Bypasses the flash limit, which only counts the write. */
  const writeLight = (light, attributes, {isCanceled, isFinal}) =>
    sendRequest(light, isCanceled, () => {
      observer.recordWrite(light, attributes, isFinal);
      flashLimiter.recordWrite(light.id, attributes, performance.now());
      return lightsService.write(light.id, attributes);
    });

  /** Powers on a light that is off, within the flash limit. */
  async function powerOnLight(light, isCanceled) {
    flashLimiter.addLight(light.id, {on: false}, performance.now());
    while (!isCanceled()) {
      const now = performance.now();
      const waitMs = flashLimiter.requestChange(light.id, POWER_ON_STATE, now);
      if (waitMs === 0) {
        await writeLight(light, {on: true}, {isCanceled});
        return;
      }
      await lightsService.waitForDuration(waitMs);
    }
  }

  return {
    observeLights,
    findLights,
    dispose: removeReportListener,
    readLight,
    writeLight,
    powerOnLight,
    pollLight: light =>
      requestLimiter.runSpareRequest(light, () => readState(light)),
    waitForDuration: durationMs => lightsService.waitForDuration(durationMs),
  };
}
