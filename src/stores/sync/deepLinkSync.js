import {updateDevice} from '../slices/device';

/**
 * Stores each deep link as `pendingUrl`. It needs no persisted state, so it can
 * start before the store has loaded.
 * @param {?{pendingUrl: ?string}} restart After a restart, the link that replaces the launch link.
 * @returns {Function} Unsubscribes.
 */
export function startDeepLinkSync({store, services: {deepLinks}}, restart) {
  const handleUrl = pendingUrl => {
    if (pendingUrl) {
      store.dispatch(updateDevice({pendingUrl}));
    }
  };

  if (restart) {
    handleUrl(restart.pendingUrl);
  } else {
    deepLinks.getInitialUrl().then(handleUrl);
  }
  return deepLinks.addUrlListener(handleUrl);
}
