import {interpolateLinear} from '../../../utils/math';
import {getChangedAttributes} from './commands';

const RESPONSE_SMOOTHING = 0.3;

/**
 * The scheduler's record of one light. Times are on the monotonic clock.
 * @typedef {object} Channel
 * @property {Light} light
 * @property {object} state The sent state. A null attribute is unknown.
 * @property {?Command} command The newest command.
 * @property {?LightAttributes} changes From `state` to `command`; null if none.
 * @property {number} enqueuedAt When `command` was set.
 * @property {?number} pendingSince When `changes` was first set after a write.
 * @property {number} sentAt When the last write started.
 * @property {number} responseMs Moving average of a write's duration.
 */

/**
 * @param {LightState} initialState
 * @param {(error: ?Error) => void} onWriteSettled
 * @returns {Channel}
 */
export function createChannel(light, initialState, onWriteSettled) {
  // In temperature mode a reported hue and saturation are stale.
  const isColorMode = initialState.colorTemperatureMireds === null;
  return {
    light,
    onWriteSettled,
    state: {
      on: initialState.on,
      brightness: initialState.brightness,
      hue: isColorMode ? initialState.hue : null,
      saturation: isColorMode ? initialState.saturation : null,
    },
    command: null,
    changes: null,
    enqueuedAt: 0,
    pendingSince: null,
    sentAt: -Infinity,
    responseMs: 0,
  };
}

/** Recomputes `changes` after a change of the light, state or command. */
export function updateChanges(channel, now) {
  const {light, state, command} = channel;
  channel.changes = command && getChangedAttributes(light, state, command);
  if (channel.changes) {
    channel.pendingSince ??= now;
  }
}

/** Replaces the pending command. Null cancels it. */
export function setCommand(channel, command, now) {
  channel.command = command;
  channel.enqueuedAt = now;
  updateChanges(channel, now);
}

/** Cancels the pending command if it starts a pulse. */
export function dropPulse(channel, now) {
  if (channel.command?.type === 'pulseStart') {
    setCommand(channel, null, now);
  }
}

/** Returns the time in ms until the light's own rate limit allows a write. */
export const getRateLimitWaitMs = (channel, now) =>
  Math.max(0, channel.sentAt + channel.light.writeIntervalMs - now);

export function recordWrite(channel, nextState, now) {
  channel.state = nextState;
  channel.sentAt = now;
  channel.pendingSince = null;
  updateChanges(channel, now);
}

export function recordWriteSuccess(channel, now) {
  channel.responseMs = interpolateLinear(
    channel.responseMs,
    now - channel.sentAt,
    RESPONSE_SMOOTHING,
  );
}

/** Marks the written `attributes` as unknown, so that they are sent again. */
export function recordWriteFailure(channel, attributes, now) {
  const unknownEntries = Object.keys(attributes).map(name => [name, null]);
  channel.state = {...channel.state, ...Object.fromEntries(unknownEntries)};
  updateChanges(channel, now);
}
