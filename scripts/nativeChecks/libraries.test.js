import path from 'node:path';

import {dependencies} from '../../package.json';
import {findCaptures, listFiles, readText} from './projectFiles';

const IAP_GENERATED_DIRECTORY = 'node_modules/react-native-iap/nitrogen';
const NITRO_DIRECTORY = 'node_modules/react-native-nitro-modules';

const readSources = (directory, pattern) =>
  listFiles(directory, pattern).map(readText).join('\n');

const listFilesContaining = (directory, filePattern, textPattern) =>
  listFiles(directory, filePattern).filter(filePath =>
    textPattern.test(readText(filePath)),
  );

test('Nitro has every header that react-native-iap includes', () => {
  const includedNames = findCaptures(
    readSources(IAP_GENERATED_DIRECTORY, /\.(cpp|hpp|mm)$/),
    /<NitroModules\/([^>]+)>/g,
  );
  const headerNames = listFiles(NITRO_DIRECTORY, /\.hpp$/).map(filePath =>
    path.basename(filePath),
  );

  expect(includedNames).not.toEqual([]);
  expect(headerNames).toEqual(expect.arrayContaining(includedNames));
});

// margelo/nitro#1220: this initializer fails to compile with some Xcode 26 builds.
test('the patch covers every Bool(fromCxx:) in the installed react-native-iap', () => {
  const patch = readText(
    `patches/react-native-iap+${dependencies['react-native-iap']}.patch`,
  );

  expect(findCaptures(patch, /^\+\+\+ b\/(.+)$/gm)).toEqual(
    listFilesContaining(
      IAP_GENERATED_DIRECTORY,
      /\.swift$/,
      /Bool\(fromCxx:|use_count\(\) > 0/,
    ),
  );
});
