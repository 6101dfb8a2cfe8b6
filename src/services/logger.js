import {createTaskQueue} from '../utils/taskQueue';

const STORAGE_KEY = 'diagnostics';
const ENTRY_SEPARATOR = '\n';
export const MAX_ENTRY_COUNT = 200;
const MAX_STACK_FRAME_COUNT = 3;

// A message can quote a mood, an AI reply or a receipt, so it is never kept.
function listStackFrames({stack = '', message = ''}) {
  return stack
    .replace(message, '')
    .split('\n')
    .map(line => line.trim())
    .filter(line => line.startsWith('at '))
    .slice(0, MAX_STACK_FRAME_COUNT);
}

const formatError = (operation, error) =>
  [operation, error.name, error.code, error.status, ...listStackFrames(error)]
    .filter(Boolean)
    .join(' ');

const addTimestamp = text => `${new Date().toISOString()} ${text}`;

/** Creates a logger that keeps the latest MAX_ENTRY_COUNT errors in `storage`. */
export function createLoggerService(storage) {
  const enqueueTask = createTaskQueue();
  let unsavedEntries = [];
  let lastErrorText = null;

  async function readEntries() {
    const storedLog = await storage.getItem(STORAGE_KEY);
    const storedEntries = storedLog?.split(ENTRY_SEPARATOR) ?? [];
    return [...storedEntries, ...unsavedEntries].slice(-MAX_ENTRY_COUNT);
  }

  async function appendEntry(entry) {
    unsavedEntries = [...unsavedEntries, entry].slice(-MAX_ENTRY_COUNT);
    try {
      const entries = await readEntries();
      await storage.setItem(STORAGE_KEY, entries.join(ENTRY_SEPARATOR));
      unsavedEntries = [];
    } catch (error) {
      unsavedEntries.push(
        addTimestamp(formatError('logger.appendEntry', error)),
      );
    }
  }

  return {
    /** @param {string} operation A constant, such as `billing.buy`. */
    logError(operation, error) {
      const errorText = formatError(operation, Object(error));
      // A failing light or disk repeats one error many times a second.
      if (errorText !== lastErrorText) {
        lastErrorText = errorText;
        const entry = addTimestamp(errorText);
        enqueueTask(() => appendEntry(entry));
      }
    },
    /** Resolves to the entries, oldest first: only the unsaved ones if storage fails. */
    readLog: () => enqueueTask(readEntries).catch(() => unsavedEntries),
  };
}
