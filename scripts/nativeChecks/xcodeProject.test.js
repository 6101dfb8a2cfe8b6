import {existsSync} from 'node:fs';
import path from 'node:path';

import {findCaptures, listFiles, PROJECT_ROOT, readText} from './projectFiles';
import {
  filePathsById,
  getTarget,
  listPhaseFileIds,
  listPhaseFilePaths,
  objects,
  PROJECT_FILE_PATH,
} from './xcodeProject';

const projectText = readText(PROJECT_FILE_PATH);

const isMissing = filePath => !existsSync(path.join(PROJECT_ROOT, filePath));

test('every object id resolves', () => {
  const objectIds = findCaptures(projectText, /\b([0-9A-F]{24})\b/g);

  expect(new Set(objectIds)).toEqual(new Set(Object.keys(objects)));
});

test('every file reference exists', () => {
  expect([...filePathsById.values()].filter(isMissing)).toEqual([]);
});

test.each([
  'CODE_SIGN_ENTITLEMENTS',
  'INFOPLIST_FILE',
  'SWIFT_OBJC_BRIDGING_HEADER',
])('every %s exists', settingName => {
  const filePaths = Object.values(objects)
    .flatMap(object => object.buildSettings?.[settingName] ?? [])
    .map(filePath => `ios/${filePath}`);

  expect(filePaths).not.toEqual([]);
  expect(filePaths.filter(isMissing)).toEqual([]);
});

describe.each(['Emberbeat', 'EmberbeatWidgets'])('target %s', targetName => {
  test('compiles exactly its own sources plus the shared ones', () => {
    const expectedPaths = [`ios/${targetName}`, 'ios/Shared'].flatMap(
      directory => listFiles(directory, /\.(swift|mm?)$/),
    );

    expect(listPhaseFilePaths(targetName, 'PBXSourcesBuildPhase')).toEqual(
      expectedPaths,
    );
  });

  test('bundles its privacy manifest', () => {
    expect(listPhaseFilePaths(targetName, 'PBXResourcesBuildPhase')).toContain(
      `ios/${targetName}/PrivacyInfo.xcprivacy`,
    );
  });
});

test.each([
  ...listFiles('assets/fonts', /\.ttf$/),
  'branch.json',
  'ios/Emberbeat/BootSplash.storyboard',
  'ios/Emberbeat/Images.xcassets',
])('the app bundles %s', filePath => {
  expect(listPhaseFilePaths('Emberbeat', 'PBXResourcesBuildPhase')).toContain(
    filePath,
  );
});

test('the app depends on the widget extension', () => {
  const targets = getTarget('Emberbeat').dependencies.map(
    dependencyId => objects[objects[dependencyId].target],
  );

  expect(targets).toEqual([getTarget('EmberbeatWidgets')]);
});

test('the app embeds the widget extension', () => {
  expect(listPhaseFileIds('Emberbeat', 'PBXCopyFilesBuildPhase')).toEqual([
    getTarget('EmberbeatWidgets').productReference,
  ]);
});
