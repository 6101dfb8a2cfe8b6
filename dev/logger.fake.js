/** Creates a logger that keeps each `{operation, error}` in `entries`. */
export function createFakeLogger() {
  const entries = [];
  return {
    entries,
    logError(operation, error) {
      entries.push({operation, error});
    },
    readLog: async () => entries.map(entry => entry.operation),
  };
}
