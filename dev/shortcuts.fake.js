/** Fake `shortcuts` service. `getShortcuts` returns the last published list. */
export function createFakeShortcuts() {
  let publishedShortcuts = [];

  return {
    async setShortcuts(shortcuts) {
      publishedShortcuts = shortcuts;
    },
    getShortcuts: () => publishedShortcuts,
  };
}
