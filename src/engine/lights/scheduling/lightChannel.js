import {interpolateLinear} from '../../../utils/math';
import {getChangedAttributes} from './commands';

const RESPONSE_SMOOTHING = 0.3;

/**
 * Creates the scheduler's record of one light: the `state` last sent to it,
 * its newest `command`, and the `changes` between the two (null if none).
 * @param {LightState} initialState
 * @param {(error: ?Error) => void} onWriteSettled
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
    // When the light first differed from a command after its last write.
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

/** Replaces the pending command, since the newest wins. Null cancels it. */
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
