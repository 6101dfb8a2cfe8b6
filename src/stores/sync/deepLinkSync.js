import {updateDevice} from '../slices/device';

/**
 * Stores each deep link as `pendingUrl`. It needs no persisted state, so it can
 * start before the store has loaded.
 * @returns {Function} Unsubscribes.
 */
export function startDeepLinkSync({store, services: {deepLinks}}, {isRestart}) {
  const handleUrl = pendingUrl => {
    if (pendingUrl) {
      store.dispatch(updateDevice({pendingUrl}));
    }
  };

  // After a crash, replaying the launch link could repeat the crash.
  if (!isRestart) {
    deepLinks.getInitialUrl().then(handleUrl);
  }
  return deepLinks.addUrlListener(handleUrl);
}
