import {waitForDuration} from './timers';

/**
 * @typedef {object} StorageFaults
 * @property {number} [readDelayMs]
 * @property {number} [writeDelayMs]
 * @property {boolean} [isReadFailing]
 * @property {boolean} [isWriteFailing]
 * @property {string} [keyPrefix] Limits the faults to the keys that start with it.
 */

/** In-memory storage that starts with `items` and can be made slow or failing. */
export function createFakeStorage({items = {}, ...initialFaults} = {}) {
  const storedItems = new Map(Object.entries(items));
  let faults = initialFaults;
  let writeCount = 0;
  let writtenCharacterCount = 0;

  const getFaults = key =>
    key.startsWith(faults.keyPrefix ?? '') ? faults : {};

  return {
    getAllKeys: async () => [...storedItems.keys()],
    async getItem(key) {
      if (getFaults(key).readDelayMs) {
        await waitForDuration(faults.readDelayMs);
      }
      if (getFaults(key).isReadFailing) {
        throw new Error(`Cannot read key "${key}"`);
      }
      return storedItems.get(key) ?? null;
    },
    async setItem(key, value) {
      if (getFaults(key).writeDelayMs) {
        await waitForDuration(faults.writeDelayMs);
      }
      if (getFaults(key).isWriteFailing) {
        throw new Error(`Cannot write key "${key}"`);
      }
      writeCount += 1;
      writtenCharacterCount += key.length + value.length;
      storedItems.set(key, value);
    },
    async removeItem(key) {
      storedItems.delete(key);
    },

    getItems: () => Object.fromEntries(storedItems),
    getWriteCount: () => writeCount,
    getWrittenCharacterCount: () => writtenCharacterCount,
    /** @param {StorageFaults} nextFaults */
    setFaults(nextFaults) {
      faults = nextFaults;
    },
  };
}
