/**
 * One entry of `lights.list()`, with the user's settings for it. It also has
 * the platform's inputs to `addLightLimits`, which the engine never reads.
 * @typedef {object} Light
 * @property {string} id
 * @property {string} name
 * @property {?string} roomName
 * @property {string} homeName
 * @property {boolean} supportsBrightness
 * @property {boolean} supportsColor
 * @property {boolean} reachable As the platform reports it.
 * @property {string} queueId Lights with the same id share write capacity.
 * @property {number} writeIntervalMs Minimum time between writes to this light.
 * @property {number} attributeIntervalMs Time for which each written attribute
 *   occupies the queue; 0 if the queue has no rate limit of its own.
 * @property {number} maxRequestCount Maximum requests in flight in the queue.
 * @property {number} fadeMs Time that the light takes to reach a written state.
 * @property {boolean} canWriteWhileOff It stores attributes without powering on.
 * @property {number} brightnessCap Percent. The store adds this field and those
 *   below, and can override `fadeMs`.
 * @property {boolean} [enabled=true] Plays in a Program without `lightIds`.
 * @property {number} [minBrightness=1] Percent.
 * @property {number} [extraDelayMs=0] Its latency in excess of `latencyMs`.
 * @property {number} [hueOffset=0] Degrees.
 * @property {number} [saturationOffset=0] Percent.
 */

/**
 * What a light shows. The attributes of the inactive color mode are null.
 * @typedef {object} LightState
 * @property {boolean} on
 * @property {?number} brightness Percent. A light that is off may report none.
 * @property {?number} hue Degrees, from 0 to 360.
 * @property {?number} saturation Percent.
 * @property {?number} colorTemperatureMireds
 */

/**
 * A light's state before the engine's first write. `takenAt` is in epoch ms.
 * `finalState` is the end of a sleep timer that the light has yet to reach.
 * @typedef {LightState & {lightId: string, takenAt: number, finalState?: object}} LightSnapshot
 */

/**
 * Returns the state to leave a released light in, or null for no write.
 * @callback GetFinalState
 * @param {LightSnapshot} snapshot
 * @param {Light} light
 * @returns {?Partial<LightState>}
 */
