import {getOrCreateValue} from '../../../utils/maps';
import {createCommandQueue} from './commandQueue';
import {createChannel, setCommand, updateChanges} from './lightChannel';

/**
 * Turns Commands into `lights.write` calls within the rate limits, brightness
 * caps and flash limit. It ignores commands for lights that were not added.
 * @param {object} options Passed on to each `createCommandQueue`.
 */
export function createCommandScheduler(options) {
  const {flashLimiter, requestLimiter} = options;
  const queues = new Map();
  const routes = new Map();

  const getQueue = light =>
    getOrCreateValue(queues, light.queueId, () =>
      createCommandQueue({...options, firstLight: light}),
    );

  /** The parameters are those of `createChannel`. */
  function addLight(light, initialState, onWriteSettled) {
    const channel = createChannel(light, initialState, onWriteSettled);
    const queue = getQueue(light);
    routes.set(light.id, {channel, queue});
    queue.addChannel(channel);
    flashLimiter.addLight(light.id, channel.state, performance.now());
  }

  function updateLight(light) {
    const route = routes.get(light.id);
    if (route) {
      route.channel.light = light;
      updateChanges(route.channel, performance.now());
      route.queue.dispatchWrites();
    }
  }

  /** Replaces `attributes` of the light's sent state, so that they are sent again. */
  function correctState(light, attributes) {
    const {channel} = routes.get(light.id);
    channel.state = {...channel.state, ...attributes};
    // Only a new command from the player may power the light on again.
    if (attributes.on === false) {
      setCommand(channel, null, performance.now());
    }
    updateLight(light);
  }

  /** Cancels the light's pending command. A write in flight still completes. */
  function removeLight(lightId) {
    const route = routes.get(lightId);
    route?.queue.removeChannel(route.channel);
    routes.delete(lightId);
    flashLimiter.removeLight(lightId);
  }

  function enqueueCommands(commands) {
    const now = performance.now();
    const changedQueues = new Set();
    for (const command of commands) {
      const route = routes.get(command.lightId);
      if (route) {
        setCommand(route.channel, command, now);
        changedQueues.add(route.queue);
      }
    }
    changedQueues.forEach(queue => queue.dispatchWrites());
  }

  /** Replaces the Reservation of `queueIds`, by default all. Null cancels it. */
  function setReservation(reservation, queueIds = [...queues.keys()]) {
    queueIds.forEach(id => queues.get(id)?.setReservation(reservation));
  }

  function cancelCommands() {
    routes.forEach(({channel}) => setCommand(channel, null, performance.now()));
    setReservation(null);
  }

  /** Returns the shortest time between two commands that `light` can follow. */
  function getMinIntervalMs(light) {
    const responseMs = routes.get(light.id)?.channel.responseMs ?? 0;
    return Math.max(light.writeIntervalMs, responseMs);
  }

  return {
    addLight,
    updateLight,
    correctState,
    hasSpareCapacity: light =>
      requestLimiter.hasSpareCapacity(light) &&
      !getQueue(light).isReserved(performance.now()),
    removeLight,
    enqueueCommands,
    cancelCommands,
    setReservation,
    getMinIntervalMs,
    getSentAt: lightId => routes.get(lightId)?.channel.sentAt ?? -Infinity,
    getSentState: lightId => routes.get(lightId)?.channel.state ?? null,
  };
}
