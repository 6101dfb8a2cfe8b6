import {NativeModules} from 'react-native';

// Swift decodes the list strictly: one missing field would invalidate all of it.
const convertToNativeShortcut = ({id, name, url, isPinned = false}) => ({
  id,
  name,
  url,
  isPinned,
});

/**
 * Creates the service that publishes the startable modes, pinned ones first, to
 * the app icon's menu, controls, widgets and Siri.
 */
export function createShortcutsService() {
  const {EmberbeatShortcuts} = NativeModules;

  return {
    setShortcuts: shortcuts =>
      EmberbeatShortcuts.setShortcuts(shortcuts.map(convertToNativeShortcut)),
  };
}
