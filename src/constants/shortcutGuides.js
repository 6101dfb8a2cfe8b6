import {Platform} from 'react-native';

const IOS_GUIDES = [
  {
    icon: 'toggle-switch',
    title: 'Control Centre',
    subtitle: 'Add the Emberbeat control',
    description: 'Needs iOS 18 or later.',
    steps: [
      'Open Control Centre and tap + in the top corner.',
      'Tap Add a Control and search for Emberbeat.',
      'Choose the mode that it should start.',
    ],
  },
  {
    icon: 'cellphone-lock',
    title: 'Lock screen',
    subtitle: 'Add the Emberbeat widget',
    description: 'Needs iOS 18 or later.',
    steps: [
      'Press and hold your lock screen, then tap Customise.',
      'Tap Add Widgets and choose Emberbeat.',
      'Tap the new widget to choose its mode.',
    ],
  },
  {
    icon: 'microphone-message',
    title: 'Siri and Shortcuts',
    subtitle: '“Start Campfire in Emberbeat”',
    description: 'Siri needs no set-up. To make your own shortcut:',
    steps: [
      'Open the Shortcuts app and tap +.',
      'Search for Emberbeat and add its action.',
      'Choose any mode, or one of your own scenes.',
    ],
  },
];

const ANDROID_GUIDES = [
  {
    icon: 'toggle-switch',
    title: 'Quick Settings',
    subtitle: 'Add the Emberbeat tile',
    description:
      'The tile starts the mode you pinned first, even from the lock screen.',
    steps: [
      'Swipe down twice from the top of your screen.',
      'Tap the pencil to edit your tiles.',
      'Drag Emberbeat in among them.',
    ],
  },
  {
    icon: 'widgets',
    title: 'Home screen',
    subtitle: 'Add the Emberbeat widget',
    description: 'The widget starts the mode you pinned first.',
    steps: [
      'Press and hold an empty part of your home screen.',
      'Tap Widgets and find Emberbeat.',
      'Drag the widget to where you want it.',
    ],
  },
];

export const SHORTCUT_GUIDES = Platform.select({
  android: ANDROID_GUIDES,
  default: IOS_GUIDES,
});
