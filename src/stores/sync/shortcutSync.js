import {selectShortcuts} from '../selectors/shortcuts';
import {observeStore} from './observeStore';

/** Publishes the mode list to the system. Returns unsubscribe functions. */
export function startShortcutSync({store, services}) {
  let publishedJson = null;

  // Most mode changes, such as intensity, do not change `shortcuts`.
  const publishShortcuts = shortcuts => {
    const json = JSON.stringify(shortcuts);
    if (json !== publishedJson) {
      publishedJson = json;
      // After a failure, the next change publishes again.
      services.shortcuts.setShortcuts(shortcuts).catch(error => {
        services.logger.logError('shortcuts.setShortcuts', error);
        publishedJson = null;
      });
    }
  };

  return [observeStore(store, selectShortcuts, publishShortcuts)];
}
