import {isRefusalError} from '../connection/backoff';
import {
  isMatchingState,
  pickAttributes,
  QUANTIZATION_TOLERANCES,
} from '../lightStates';
import {listFinalWrites} from './finalWrites';

const MAX_ATTEMPT_COUNT = 3;
// For this long after a color, some bulbs ignore writes yet report them as
// applied. No read can detect that, so a final write in that time is repeated.
const COLOR_LOCKOUT_MS = 600;
const RETRY_DELAYS_MS = [1000, 2000, 4000];

/**
 * - `reached`: the light reports the state, or acknowledged it and refuses reads.
 * - `mismatched`: it acknowledged the write, but reports another state.
 * - `refused`: the platform temporarily refused the last request.
 * - `unanswered`: the last request failed, or none was made.
 * @typedef {'reached'|'mismatched'|'refused'|'unanswered'} FinalWriteResult
 */

/**
 * Writes `finalState` to one light and verifies it. It uses no JavaScript timer,
 * because Android stops those in the background. Its methods never reject.
 * @param {boolean} options.isRestore Whether `finalState` is the light's snapshot.
 * @param {() => boolean} options.isCanceled Checked before each request.
 */
export function createFinalStateWriter({
  client,
  observer,
  logger,
  light,
  finalState,
  isRestore,
  isCanceled,
}) {
  const attributes = pickAttributes(light, finalState);
  const history = observer.getHistory(light.id);
  const sentState = history.getExpectedState();
  let acknowledgedCount = 0;
  let lastError = {code: 'unreachable'};
  // The newest reading since the last acknowledged write.
  let reading = null;
  let needsRepeat = false;
  // A write can be applied although its call fails. A reading confirms that only
  // if an earlier one differed, since it may otherwise come from a stale cache.
  let hasDiffered = !isMatchingState(
    attributes,
    history.getLastReading() ?? attributes,
  );

  const isReached = () =>
    reading
      ? (acknowledgedCount > 0 || hasDiffered) &&
        isMatchingState(attributes, reading)
      : acknowledgedCount > 0;

  // Some bulbs have coarse steps, and some always report a stale color.
  const isApproximateMatch = () =>
    isMatchingState(attributes, reading, QUANTIZATION_TOLERANCES) ||
    isMatchingState(
      {on: attributes.on, brightness: attributes.brightness},
      reading,
    );

  /** @returns {FinalWriteResult} */
  function getResult() {
    if (isReached()) {
      return 'reached';
    }
    if (lastError) {
      return isRefusalError(lastError) ? 'refused' : 'unanswered';
    }
    return 'mismatched';
  }

  /**
   * Resolves to whether `sendRequests` succeeded.
   * @param {?string} operation Its name in the log; null logs no error.
   */
  async function attemptRequests(operation, sendRequests) {
    try {
      await sendRequests();
      lastError = null;
    } catch (error) {
      if (operation) {
        logger.logError(operation, error);
      }
      lastError = error;
    }
    return !lastError && !isCanceled();
  }

  // Not logged: the retries for one unpowered light would fill the log.
  const readLight = () =>
    attemptRequests(null, async () => {
      const state = await client.readLight(light, isCanceled);
      reading = state && pickAttributes(light, state);
      hasDiffered ||= !isMatchingState(attributes, reading ?? attributes);
    });

  async function sendWrites() {
    // Before the first write, a reading can be older than the last effect.
    const currentStates =
      acknowledgedCount > 0
        ? [reading ?? attributes]
        : [reading ?? sentState, sentState];
    const isInLockout = observer.getColorAgeMs(light.id) < COLOR_LOCKOUT_MS;
    const writes = listFinalWrites(light, attributes, {
      currentStates,
      isRestore,
    });
    if (acknowledgedCount === 0) {
      reading = null;
    }
    for (const write of writes) {
      const isFinal = write === writes.at(-1);
      await client.writeLight(light, write, {isCanceled, isFinal});
    }
    // A power-off follows the color of its own write.
    needsRepeat = acknowledgedCount === 0 && (isInLockout || !attributes.on);
    acknowledgedCount += 1;
    reading = null;
  }

  async function writeAndReadBack() {
    if (await attemptRequests('lights.writeFinalState', sendWrites)) {
      await readLight();
    }
  }

  // A mismatch is inconclusive while the light may be fading.
  const canRetryImmediately = () =>
    lastError ? lastError.code !== 'timeout' : light.fadeMs === 0;

  /**
   * Writes and reads back, without any delay. The request limiter serves
   * calls in order, so every light is written before any is read back.
   */
  async function writeState() {
    for (let count = 0; count < MAX_ATTEMPT_COUNT; count += 1) {
      await writeAndReadBack();
      if (isReached() || !canRetryImmediately()) {
        return;
      }
    }
  }

  /** Reads the light, and writes again unless it matches or is still fading. */
  async function checkState() {
    const previousReading = acknowledgedCount > 0 ? reading : null;
    if (!(await readLight())) {
      return;
    }
    const isChanging =
      previousReading !== null && !isMatchingState(reading, previousReading);
    const needsWrite = isReached() ? needsRepeat : !isChanging;
    if (needsWrite && acknowledgedCount < MAX_ATTEMPT_COUNT) {
      await writeAndReadBack();
    }
  }

  /**
   * Runs `checkState` after the fade, then after each of RETRY_DELAYS_MS, until
   * the light matches.
   * @returns {Promise<FinalWriteResult>}
   */
  async function verifyState() {
    for (const delayMs of [
      light.fadeMs + COLOR_LOCKOUT_MS,
      ...RETRY_DELAYS_MS,
    ]) {
      if (isCanceled() || (isReached() && !needsRepeat)) {
        break;
      }
      await client.waitForDuration(delayMs);
      await checkState();
    }
    const result = getResult();
    const isMismatched = result === 'mismatched' && !isCanceled();
    return isMismatched && isApproximateMatch() ? 'reached' : result;
  }

  return {readLight, writeState, checkState, verifyState, getResult};
}
