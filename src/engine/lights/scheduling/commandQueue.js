import {createRestartableTimer} from '../../../utils/timers';
import {getNextBackoffMs, isRefusalError} from '../connection/backoff';
import {
  dropPulse,
  getRateLimitWaitMs,
  recordWrite,
  recordWriteFailure,
  recordWriteSuccess,
} from './lightChannel';
import {createSlotLimit, getQueueTimeMs} from './queueSlots';
import {getDeferralMs} from './reservation';
import {compareWrites, createPendingWrite} from './writePriority';

const CAPACITY_POLL_INTERVAL_MS = 100;
// A read this close to a reserved command could delay it on the light's radio.
const READ_MARGIN_MS = 100;
const MAX_PULSE_DELAY_MS = 250;
// Near 180 BPM, a pulse that waits for the flash limit would make every third
// pulse after it just as late.
const MAX_PULSE_FLASH_WAIT_MS = 40;

/**
 * Sends the commands of the lights that have one `queueId`.
 * @param {Light} options.firstLight Supplies the queue's limits.
 * @param {(light, state, attributes) => void} options.onStateSent Runs for each write.
 */
export function createCommandQueue({
  firstLight,
  lightsService,
  requestLimiter,
  flashLimiter,
  logger,
  onStateSent,
}) {
  const channels = new Set();
  const dispatchTimer = createRestartableTimer(dispatchWrites);
  const slotLimit = createSlotLimit(firstLight);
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
      if (isRefusalError(error)) {
        backoffMs = getNextBackoffMs(backoffMs);
        availableAt = performance.now() + backoffMs;
      }
    }
    if (channels.has(channel)) {
      channel.onWriteSettled(writeError);
    }
    dispatchWrites();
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
      availableAt = now + getQueueTimeMs(channel.light, attributes);
      Object.keys(attributes).forEach(() => slotLimit?.recordEvent(now));
      recordWrite(channel, nextState, now);
      onStateSent(channel.light, nextState, attributes);
      writeAttributes(channel, attributes);
    } else if (flashWaitMs > MAX_PULSE_FLASH_WAIT_MS) {
      dropPulse(channel, now);
    }
    return flashWaitMs;
  }

  function listPendingWrites(now) {
    const writes = [];
    let minDeferralMs = Infinity;
    channels.forEach(channel => {
      if (now - channel.enqueuedAt > MAX_PULSE_DELAY_MS) {
        dropPulse(channel, now);
      }
      if (!channel.changes) {
        return;
      }
      const write = createPendingWrite(channel, now);
      const deferralMs = getDeferralMs(write, reservation, now);
      if (deferralMs > 0) {
        minDeferralMs = Math.min(minDeferralMs, deferralMs);
      } else {
        writes.push(write);
      }
    });
    return {writes: writes.sort(compareWrites), minDeferralMs};
  }

  /** Starts the writes that the limits allow, highest priority first. */
  function dispatchWrites() {
    const now = performance.now();
    dispatchTimer.cancelTimeout();
    if (now < availableAt && channels.size > 0) {
      dispatchTimer.startTimeout(availableAt - now);
      return;
    }
    const {writes, minDeferralMs} = listPendingWrites(now);
    let retryMs = minDeferralMs;
    for (const write of writes) {
      const slotCount = Object.keys(write.attributes).length;
      const slotWaitMs = slotLimit?.getWaitMs(now, slotCount) ?? 0;
      // A lower-priority write would take the slot that this one waits for.
      if (slotWaitMs > 0) {
        retryMs = Math.min(retryMs, slotWaitMs);
        break;
      }
      const waitMs = attemptWrite(write, now);
      if (waitMs === 0) {
        dispatchWrites();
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
    dispatchWrites,
    isReserved: now => Math.abs(reservation?.timeMs - now) < READ_MARGIN_MS,
    setReservation(nextReservation) {
      reservation = nextReservation;
    },
  };
}
