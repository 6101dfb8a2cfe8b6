import {isShallowEqual} from '../../utils/equality';
import {createTaskQueue} from '../../utils/taskQueue';
import {createRestartableTimer} from '../../utils/timers';
import {saveBackup} from './backups';
import {convertStateToItems} from './format';

export const COALESCE_DELAY_MS = 500;
export const RETRY_INTERVAL_MS = 2000;

const needsBackup = ({text, error, validationError}) =>
  text !== undefined && Boolean(error || validationError);

/**
 * Keeps the stored items of `slice` equal to its latest state, starting with
 * `loadedState`, and retries a failed write until it succeeds.
 * @param {ReadResult[]} options.readResults The currently stored items.
 * @param {Function} options.onChangeError Called when the first attempt to
 *   store a change fails.
 */
export function startSliceWriter({
  services: {storage, logger},
  slice,
  loadedState,
  readResults,
  onChangeError,
}) {
  const enqueueTask = createTaskQueue();
  const coalesceTimer = createRestartableTimer(writeChange);
  const retryTimer = createRestartableTimer(flushState);
  const pendingBackups = readResults.filter(needsBackup);
  // A text is undefined while it is unknown, after a failed read or write.
  const storedItems = new Map(readResults.map(({key, text}) => [key, text]));
  let latestState = loadedState;
  let storedState = null;
  let hasNewChange = false;
  let isFailing = false;
  let isStopped = false;

  async function writeItems(items) {
    while (pendingBackups.length > 0) {
      await saveBackup(storage, pendingBackups[0]);
      pendingBackups.shift();
    }
    for (const [key, text] of items) {
      if (storedItems.get(key) !== text) {
        storedItems.set(key, undefined);
        await storage.setItem(key, text);
        storedItems.set(key, text);
      }
    }
    // Removals come last, so that a record which changes key is always stored.
    for (const key of storedItems.keys()) {
      if (!items.has(key)) {
        storedItems.set(key, undefined);
        await storage.removeItem(key);
        storedItems.delete(key);
      }
    }
  }

  async function writeLatestState() {
    const state = latestState;
    if (state === storedState) {
      return true;
    }
    storedState = null;
    try {
      await writeItems(convertStateToItems(slice, state));
    } catch (error) {
      handleWriteError(error);
      return false;
    }
    storedState = state;
    isFailing = false;
    return true;
  }

  function handleWriteError(error) {
    if (!isFailing) {
      logger.logError(`storage.write.${slice.name}`, error);
    }
    isFailing = true;
    if (!isStopped) {
      retryTimer.startTimeout(RETRY_INTERVAL_MS);
    }
  }

  /** Writes without waiting for a timer. Resolves to whether the state is stored. */
  function flushState() {
    return enqueueTask(writeLatestState);
  }

  async function writeChange() {
    if (!hasNewChange) {
      return;
    }
    hasNewChange = false;
    if (!(await flushState())) {
      onChangeError();
    }
  }

  /** Writes the first change of a burst now, and the last after COALESCE_DELAY_MS. */
  function updateState({_persist, ...state}) {
    // Until it is rehydrated, a slice holds its defaults.
    if (!_persist.rehydrated || isShallowEqual(state, latestState)) {
      return;
    }
    latestState = state;
    hasNewChange = true;
    if (!coalesceTimer.isPending()) {
      writeChange();
    }
    coalesceTimer.startTimeout(COALESCE_DELAY_MS);
  }

  /** Ends the retries, which could overwrite what the next runtime stores. */
  function stopWriter() {
    isStopped = true;
    coalesceTimer.cancelTimeout();
    retryTimer.cancelTimeout();
  }

  flushState();
  return {updateState, flushState, stopWriter};
}
