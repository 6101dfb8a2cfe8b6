import {createRestartableTimer} from '../../utils/timers';
import {
  dropPulse,
  getRateLimitWaitMs,
  recordWrite,
  recordWriteFailure,
  recordWriteSuccess,
} from './lightChannel';
import {getNextBackoffMs, isBackoffError} from './lightErrors';
import {getDeferralMs} from './reservation';
import {rankWrites} from './writePriority';

const CAPACITY_POLL_INTERVAL_MS = 100;
const MAX_PULSE_DELAY_MS = 250;
// Near 180 BPM, a pulse that waits for the flash limit would make every third
// pulse after it just as late.
const MAX_PULSE_FLASH_WAIT_MS = 40;

/**
 * Sends the commands of the lights that have one `queueId`.
 * @param {(light, state) => void} options.onStateSent Runs for each write.
 */
export function createCommandQueue({
  lightsService,
  requestLimiter,
  flashLimiter,
  logger,
  onStateSent,
}) {
  const channels = new Set();
  const dispatchTimer = createRestartableTimer(dispatchCommand);
  let availableAt = 0;
  let reservation = null;
  let backoffMs = 0;

  async function writeAttributes(channel, attributes) {
    const {light} = channel;
    let writeError = null;
    try {
      await requestLimiter.runRequest(light, () =>
        lightsService.write(light.id, attributes),
      );
      recordWriteSuccess(channel, performance.now());
      backoffMs = 0;
    } catch (error) {
      logger.logError('lights.write', error);
      writeError = error;
      recordWriteFailure(channel, attributes, performance.now());
      if (isBackoffError(error)) {
        backoffMs = getNextBackoffMs(backoffMs);
        availableAt = performance.now() + backoffMs;
      }
    }
    if (channels.has(channel)) {
      channel.onWriteSettled(writeError);
    }
    dispatchCommand();
  }

  /** Starts a write and returns 0, or returns the time in ms until a retry. */
  function attemptWrite({channel, attributes}, now) {
    if (!requestLimiter.hasCapacity(channel.light)) {
      return CAPACITY_POLL_INTERVAL_MS;
    }
    const rateLimitWaitMs = getRateLimitWaitMs(channel, now);
    if (rateLimitWaitMs > 0) {
      return rateLimitWaitMs;
    }
    const nextState = {...channel.state, ...attributes};
    const flashWaitMs = flashLimiter.requestChange(
      channel.light.id,
      nextState,
      now,
    );
    if (flashWaitMs === 0) {
      availableAt = now + channel.light.attributeIntervalMs;
      recordWrite(channel, nextState, now);
      onStateSent(channel.light, nextState);
      writeAttributes(channel, attributes);
    } else if (flashWaitMs > MAX_PULSE_FLASH_WAIT_MS) {
      dropPulse(channel, now);
    }
    return flashWaitMs;
  }

  function listPendingWrites(now) {
    const pendingChannels = [];
    let minDeferralMs = Infinity;
    channels.forEach(channel => {
      if (now - channel.enqueuedAt > MAX_PULSE_DELAY_MS) {
        dropPulse(channel, now);
      }
      if (!channel.changes) {
        return;
      }
      const deferralMs = getDeferralMs(channel, reservation, now);
      if (deferralMs > 0) {
        minDeferralMs = Math.min(minDeferralMs, deferralMs);
      } else {
        pendingChannels.push(channel);
      }
    });
    return {writes: rankWrites(pendingChannels, now), minDeferralMs};
  }

  /** Starts the writes that the limits allow, most important first. */
  function dispatchCommand() {
    const now = performance.now();
    dispatchTimer.cancelTimeout();
    if (now < availableAt && channels.size > 0) {
      dispatchTimer.startTimeout(availableAt - now);
      return;
    }
    const {writes, minDeferralMs} = listPendingWrites(now);
    let retryMs = minDeferralMs;
    for (const write of writes) {
      const waitMs = attemptWrite(write, now);
      if (waitMs === 0) {
        dispatchCommand();
        return;
      }
      retryMs = Math.min(retryMs, waitMs);
    }
    if (retryMs < Infinity) {
      dispatchTimer.startTimeout(retryMs);
    }
  }

  function removeChannel(channel) {
    channels.delete(channel);
    if (channels.size === 0) {
      dispatchTimer.cancelTimeout();
    }
  }

  return {
    addChannel: channel => channels.add(channel),
    removeChannel,
    dispatchCommand,
    setReservation(nextReservation) {
      reservation = nextReservation;
    },
  };
}
