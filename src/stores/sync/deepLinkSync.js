import {isAppUrl} from '../../utils/deepLinks';
import {updateDevice} from '../slices/device';

/**
 * Stores each deep link as `pendingLink`. It needs no persisted state, so it can
 * start before the store has loaded.
 * @returns {Function} Unsubscribes.
 */
export function startDeepLinkSync({store, services}, {isRestart}) {
  const {deepLinks, logger} = services;
  const handleUrl = url => {
    if (url && !isAppUrl(url)) {
      const pendingLink = {url, receivedAt: Date.now()};
      store.dispatch(updateDevice({pendingLink}));
    }
  };

  // After a crash, replaying the launch link could repeat the crash.
  if (!isRestart) {
    deepLinks
      .getInitialUrl()
      .then(handleUrl, error =>
        logger.logError('deepLinks.getInitialUrl', error),
      );
  }
  return deepLinks.addUrlListener(handleUrl);
}
