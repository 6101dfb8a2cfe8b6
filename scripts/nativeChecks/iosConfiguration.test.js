import path from 'node:path';

import plist from 'plist';

import {name as appName} from '../../app.json';
import {UNLOCK_PRODUCT_ID} from '../../src/constants/billing';
import {LANDSCAPES} from '../../src/constants/landscapes';
import {
  INTENSITY,
  PALETTE_COLOR_COUNT,
  SPEED,
} from '../../src/constants/limits';
import {BEAT_SYNC_MODE_ID, MOTIONS} from '../../src/constants/modes';
import {SOUNDSCAPES} from '../../src/constants/soundscapes';
import {findCaptures, listFiles, readText} from './projectFiles';

const ICON_FONT_DIRECTORY =
  'node_modules/@react-native-vector-icons/material-design-icons/fonts';

const readPropertyList = filePath => plist.parse(readText(`ios/${filePath}`));

describe("the app's Info.plist", () => {
  const info = readPropertyList('Emberbeat/Info.plist');

  test.each(['NSHomeKitUsageDescription', 'NSMicrophoneUsageDescription'])(
    'has %s',
    key => {
      expect(info[key]).toMatch(/\w/);
    },
  );

  test('registers every font', () => {
    const fontNames = ['assets/fonts', ICON_FONT_DIRECTORY]
      .flatMap(directory => listFiles(directory, /\.ttf$/))
      .map(filePath => path.basename(filePath));

    expect(new Set(info.UIAppFonts)).toEqual(new Set(fontNames));
  });

  test("lets the navigator's options control the status bar", () => {
    expect(info.UIViewControllerBasedStatusBarAppearance).toBe(true);
  });

  test('registers the URL scheme', () => {
    expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual(['emberbeat']);
  });
});

test('the app has the HomeKit entitlement', () => {
  expect(readPropertyList('Emberbeat/Emberbeat.entitlements')).toMatchObject({
    'com.apple.developer.homekit': true,
  });
});

test.each(['Emberbeat', 'EmberbeatWidgets'])(
  '%s is entitled to the App Group that it reads',
  target => {
    const {AppGroupIdentifier} = readPropertyList(`${target}/Info.plist`);

    expect(readPropertyList(`${target}/${target}.entitlements`)).toMatchObject({
      'com.apple.security.application-groups': [AppGroupIdentifier],
    });
  },
);

test.each(['AppIcon.appiconset', 'BootSplashLogo.imageset'])(
  '%s holds the images that it lists',
  imageSetName => {
    const directory = `ios/Emberbeat/Images.xcassets/${imageSetName}`;
    const {images} = JSON.parse(readText(`${directory}/Contents.json`));

    expect(new Set(listFiles(directory, /\.png$/))).toEqual(
      new Set(images.map(image => `${directory}/${image.filename}`)),
    );
  },
);

describe('the privacy manifest', () => {
  const manifest = readPropertyList('Emberbeat/PrivacyInfo.xcprivacy');

  test('declares no tracking', () => {
    expect(manifest.NSPrivacyTracking).toBe(false);
  });

  test('matches the documented App Store answers', () => {
    const rows = readText('docs/store-review.md').matchAll(
      /^\| ([\w ]+)\| (Yes|No) /gm,
    );

    expect(manifest.NSPrivacyCollectedDataTypes).toMatchObject(
      [...rows].map(([, name, isLinked]) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${name.replaceAll(' ', '')}`,
        NSPrivacyCollectedDataTypeLinked: isLinked === 'Yes',
        NSPrivacyCollectedDataTypeTracking: false,
      })),
    );
  });
});

test('the StoreKit configuration sells the unlock', () => {
  expect(JSON.parse(readText('ios/Emberbeat.storekit')).products).toMatchObject(
    [{productID: UNLOCK_PRODUCT_ID, type: 'NonConsumable'}],
  );
});

describe('constants repeated in Swift', () => {
  const sceneSchema = readText('ios/Emberbeat/SceneAi/GeneratedScene.swift');

  test('the root component name matches app.json', () => {
    expect(readText('ios/Emberbeat/App/AppDelegate.swift')).toContain(
      `withModuleName: "${appName}"`,
    );
  });

  test('the fallback mode is Beat Sync', () => {
    expect(readText('ios/Shared/ModeEntity.swift')).toContain(
      `id: "${BEAT_SYNC_MODE_ID}"`,
    );
  });

  test.each([
    ['landscape', LANDSCAPES],
    ['motion', MOTIONS],
    ['soundscape', [...Object.keys(SOUNDSCAPES), 'none']],
  ])('the scene schema lists every %s', (fieldName, expectedValues) => {
    const guidePattern = new RegExp(
      `anyOf\\(([^)]*)\\)\\s*\\)\\s*var ${fieldName}:`,
    );
    const [, valueList] = sceneSchema.match(guidePattern);

    expect(findCaptures(valueList, /"([^"]+)"/g)).toEqual(expectedValues);
  });

  test.each([
    ['colors', PALETTE_COLOR_COUNT],
    ['intensity', INTENSITY],
    ['speed', SPEED],
  ])('the scene schema has the limits of %s', (fieldName, {min, max}) => {
    expect(sceneSchema).toContain(`(${min}...${max}))\n  var ${fieldName}:`);
  });
});
