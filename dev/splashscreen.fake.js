export function createFakeSplashScreen() {
  let isVisible = true;
  return {
    async hideSplashScreen() {
      isVisible = false;
    },
    isVisible: () => isVisible,
  };
}
