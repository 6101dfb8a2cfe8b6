import {name as appName} from '../../app.json';
import {MANIFEST_PATH, readXml, SOURCE_DIRECTORY} from './androidProject';
import {findCaptures, listFiles, readText} from './projectFiles';

const PACKAGE_DIRECTORY = `${SOURCE_DIRECTORY}/main/java/com/emberbeat`;

const [manifest] = readXml(MANIFEST_PATH).manifest;
const [application] = manifest.application;
const [activity] = application.activity;
const components = [activity, ...application.service, ...application.receiver];

const getName = element => element['android:name'];

test('requests only the permissions that the app uses', () => {
  const requestedPermissions = manifest['uses-permission'].filter(
    permission => permission['tools:node'] !== 'remove',
  );

  expect(requestedPermissions.map(getName)).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECORD_AUDIO',
  ]);
});

test.each([
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'com.google.android.gms.permission.AD_ID',
])('removes %s from library manifests', permission => {
  expect(manifest['uses-permission']).toContainEqual({
    'android:name': permission,
    'tools:node': 'remove',
  });
});

test.each([application, ...components].map(getName))(
  'has a Kotlin class for %s',
  relativeName => {
    const segments = relativeName.split('.');

    const source = readText(`${PACKAGE_DIRECTORY}${segments.join('/')}.kt`);

    expect(source).toContain(`\nclass ${segments.at(-1)} :`);
  },
);

test('exports only the activity without a permission', () => {
  const unprotectedComponents = components.filter(
    component =>
      component['android:exported'] !== 'false' &&
      !component['android:permission'],
  );

  expect(unprotectedComponents.map(getName)).toEqual(['.MainActivity']);
});

test('opens emberbeat:// links from other apps', () => {
  expect(activity['intent-filter']).toContainEqual({
    action: [{'android:name': 'android.intent.action.VIEW'}],
    category: [
      {'android:name': 'android.intent.category.DEFAULT'},
      {'android:name': 'android.intent.category.BROWSABLE'},
    ],
    data: [{'android:scheme': 'emberbeat'}],
  });
});

test('renders the component that app.json names', () => {
  expect(readText(`${PACKAGE_DIRECTORY}/MainActivity.kt`)).toContain(
    `getMainComponentName(): String = "${appName}"`,
  );
});

test('uses only placeholders that Gradle defines', () => {
  const buildScript = readText('android/app/build.gradle');
  const placeholders = findCaptures(readText(MANIFEST_PATH), /\$\{(\w+)\}/g);

  const externalPlaceholders = placeholders.filter(
    placeholder => !buildScript.includes(`${placeholder}:`),
  );

  // React Native's Gradle plugin defines this one.
  expect(externalPlaceholders).toEqual(['usesCleartextTraffic']);
});

test.each(listFiles(SOURCE_DIRECTORY, /\.kt$/))(
  '%s declares the package of its directory',
  filePath => {
    const [, packagePath] = filePath.match(/\/java\/(.+)\//);

    const packageNames = findCaptures(readText(filePath), /^package (.+)$/gm);

    expect(packageNames).toEqual([packagePath.replaceAll('/', '.')]);
  },
);
