export function createFakeKeepAwake() {
  let isEnabled = false;

  return {
    setKeepAwakeEnabled(nextIsEnabled) {
      isEnabled = nextIsEnabled;
    },

    isEnabled: () => isEnabled,
  };
}
