import {Platform} from 'react-native';

/** User text that differs between Google Home and Apple Home. */
export const HOME_PLATFORM_TEXT = Platform.select({
  android: {
    appName: 'Google Home',
    deniedDescription:
      "We'll reopen Google's consent screen so you can share your home. We only use it to find and control your lights.",
    deniedButtonLabel: 'Connect Google Home',
    unavailableDescription:
      'Emberbeat needs the Google Home app and up-to-date Google Play services on this phone.',
  },
  default: {
    appName: 'Apple Home',
    deniedDescription:
      'Turn on Home Data in Settings. We only use it to find and control your lights.',
    deniedButtonLabel: 'Open Settings',
    settingsPath: ['Settings', 'Emberbeat', 'Home Data'],
    unavailableDescription:
      "Check that you're signed in to iCloud and that the Home app opens on this phone.",
  },
});
