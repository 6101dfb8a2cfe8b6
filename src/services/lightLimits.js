const MAX_COMMANDS_PER_SECOND = 10;

// A Hue bridge drops attribute writes above 10 a second, for all its lights,
// and HomeKit writes each attribute separately.
const BRIDGE_QUEUE_LIMITS = {attributeIntervalMs: 100, maxRequestCount: 4};
const SINGLE_LIGHT_QUEUE_LIMITS = {attributeIntervalMs: 0, maxRequestCount: 1};

/**
 * Returns `light` with the limits that follow from its `bridgeId` and
 * `maxCommandsPerSecond`. The Light typedef describes each limit.
 */
export function addLightLimits(light) {
  const {id, bridgeId, maxCommandsPerSecond} = light;
  const commandsPerSecond = Math.min(
    maxCommandsPerSecond,
    MAX_COMMANDS_PER_SECOND,
  );
  const queueLimits = bridgeId
    ? {queueId: `bridge:${bridgeId}`, ...BRIDGE_QUEUE_LIMITS}
    : {queueId: `light:${id}`, ...SINGLE_LIGHT_QUEUE_LIMITS};
  return {
    ...light,
    ...queueLimits,
    writeIntervalMs: Math.ceil(1000 / commandsPerSecond),
  };
}
