import {Linking, NativeModules, Platform} from 'react-native';
import branch from 'react-native-branch';
import Config from 'react-native-config';

import {addNativeListener} from './nativeEvents';

const SCHEME_PREFIX = 'emberbeat://';
// Branch opens the app with this URL for a link that it has yet to resolve.
const BRANCH_REDIRECT_URL = `${SCHEME_PREFIX}open`;
// Branch reports a link after a network request, so later than Linking does.
const DUPLICATE_WINDOW_MS = 30000;

/** Strips the query; returns null for a URL that only Branch can resolve. */
function convertToAppUrl(url) {
  if (!url?.toLowerCase().startsWith(SCHEME_PREFIX)) {
    return null;
  }
  const [appUrl] = url.split(/[?#]/);
  return appUrl === BRANCH_REDIRECT_URL ? null : appUrl;
}

function addBranchListener(listener) {
  // branch.json defers Branch's first request until `subscribe`.
  branch.disableTracking(true);
  return branch.subscribe(({params}) => {
    if (params?.['+clicked_branch_link'] && params.$deeplink_path) {
      listener(
        SCHEME_PREFIX + String(params.$deeplink_path).replace(/^\//, ''),
      );
    }
  });
}

/** Returns the URL of an iOS intent or quick action, once, or null. Never rejects. */
async function consumeIntentUrl(logger) {
  if (Platform.OS !== 'ios') {
    return null;
  }
  try {
    return await NativeModules.EmberbeatShortcuts.consumePendingUrl();
  } catch (error) {
    logger.logError('deepLinks.consumePendingUrl', error);
    return null;
  }
}

const addIntentListener = (listener, logger) =>
  addNativeListener(NativeModules.EmberbeatShortcuts, 'pendingUrlChanged', () =>
    consumeIntentUrl(logger).then(listener),
  );

/**
 * Creates the service that merges Linking, iOS intents and Branch into
 * `emberbeat://` URLs. Without `branchKey`, Branch is never called.
 */
export function createDeepLinksService({
  logger,
  branchKey = Config.BRANCH_KEY,
}) {
  let lastLinkingDelivery = null;

  function recordLinkingUrl(url) {
    lastLinkingDelivery = {
      appUrl: convertToAppUrl(url),
      receivedAt: performance.now(),
    };
  }

  function isLinkingDuplicate(url) {
    return (
      lastLinkingDelivery?.appUrl === convertToAppUrl(url) &&
      performance.now() - lastLinkingDelivery.receivedAt < DUPLICATE_WINDOW_MS
    );
  }

  async function getInitialUrl() {
    const launchUrl = await Linking.getInitialURL();
    recordLinkingUrl(launchUrl);
    return convertToAppUrl((await consumeIntentUrl(logger)) ?? launchUrl);
  }

  function addUrlListener(listener) {
    function deliverUrl(url) {
      const appUrl = convertToAppUrl(url);
      if (appUrl) {
        listener(appUrl);
      }
    }

    function handleBranchUrl(url) {
      if (!isLinkingDuplicate(url)) {
        deliverUrl(url);
      }
    }

    const subscription = Linking.addEventListener('url', ({url}) => {
      recordLinkingUrl(url);
      deliverUrl(url);
    });
    const unsubscribers = [() => subscription.remove()];
    if (Platform.OS === 'ios') {
      unsubscribers.push(addIntentListener(deliverUrl, logger));
    }
    if (branchKey) {
      unsubscribers.push(addBranchListener(handleBranchUrl));
    }
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  }

  return {getInitialUrl, addUrlListener};
}
