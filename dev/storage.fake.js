/** In-memory storage that starts with `items` and can be made slow or failing. */
export function createFakeStorage({items = {}, ...initialFaults} = {}) {
  const storedItems = new Map(Object.entries(items));
  let faults = initialFaults;
  let writeCount = 0;

  return {
    async getItem(key) {
      if (faults.readDelayMs) {
        await new Promise(resolve => setTimeout(resolve, faults.readDelayMs));
      }
      if (faults.isReadFailing) {
        throw new Error(`Cannot read key "${key}"`);
      }
      return storedItems.get(key) ?? null;
    },
    async setItem(key, value) {
      if (faults.isWriteFailing) {
        throw new Error(`Cannot write key "${key}"`);
      }
      writeCount += 1;
      storedItems.set(key, value);
    },
    async removeItem(key) {
      storedItems.delete(key);
    },

    getItems: () => Object.fromEntries(storedItems),
    getWriteCount: () => writeCount,
    /** @param {{readDelayMs?: number, isReadFailing?: boolean, isWriteFailing?: boolean}} nextFaults */
    setFaults(nextFaults) {
      faults = nextFaults;
    },
  };
}
