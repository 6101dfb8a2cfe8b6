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
 * @property {boolean} [enabled=true] Selected by a Program without `lightIds`.
 * @property {number} [minBrightness=1] Percent.
 * @property {number} [extraDelayMs=0] Its latency in excess of `latencyMs`.
 * @property {number} [hueOffset=0] Degrees.
 * @property {number} [saturationOffset=0] Percent.
 */

/**
 * A light's attributes. Those of the inactive color mode are null.
 * @typedef {object} LightState
 * @property {boolean} on
 * @property {?number} brightness Percent. A light that is off may report none.
 * @property {?number} hue Degrees, from 0 to 360.
 * @property {?number} saturation Percent.
 * @property {?number} colorTemperatureMireds
 */

/**
 * The part of a LightState that is written or compared. An unknown or
 * unsupported attribute is omitted.
 * @typedef {Partial<LightState>} LightAttributes
 */

/**
 * A light's original state: its state before the engine's first write.
 * `takenAt` is in epoch ms. `finalState` is set while the final write of a
 * sleep timer is unconfirmed. `isColorUnchanged` is set while an effect has
 * written to a light in temperature mode, but has given it no color.
 * @typedef {LightState & {lightId: string, takenAt: number, finalState?: LightAttributes, isColorUnchanged?: boolean}} LightSnapshot
 */

/**
 * Returns the state to write to a released light, or null for no write.
 * @callback GetFinalState
 * @param {LightSnapshot} snapshot
 * @param {Light} light
 * @returns {?LightAttributes}
 */

/**
 * The engine's persistent storage; stores/snapshotStore.js implements it.
 * @typedef {object} SnapshotStore
 * @property {() => Object<string, LightSnapshot>} getSnapshots By light id.
 * @property {(snapshots) => Promise} saveSnapshots Resolves once persisted, or
 *   rejects with the code `storage_failed`.
 * @property {(lightIds) => Promise} deleteSnapshots
 * @property {() => object} getLightMemory By light id, its `brightnessFloor` and
 *   its DimmedRecord, `dimmed`.
 * @property {(lightId, changes) => void} updateLightMemory
 */
