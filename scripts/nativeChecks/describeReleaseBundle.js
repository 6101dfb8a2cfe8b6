/* eslint-env jest */
import {execFileSync} from 'node:child_process';
import {mkdtempSync, rmSync, statSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {PROJECT_ROOT} from './projectFiles';
import {buildReleaseBundle} from './releaseBundle';

const BUILD_TIMEOUT_MS = 600000;
const HERMESC_PATHS = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};
const hermescPath = HERMESC_PATHS[`${process.platform}-${process.arch}`];
// hermes-compiler has no binary for other hosts, such as Linux on Arm.
const testWithHermesc = hermescPath ? test : test.skip;

jest.setTimeout(BUILD_TIMEOUT_MS);

/** Declares the tests of one bundle. Each `platform` has its own test file, so that Jest builds both in parallel. */
export function describeReleaseBundle(platform) {
  let outputDirectory;
  let bundlePath;
  let sourcePaths;

  beforeAll(() => {
    outputDirectory = mkdtempSync(path.join(tmpdir(), 'emberbeat-bundle-'));
    ({bundlePath, sourcePaths} = buildReleaseBundle(platform, outputDirectory));
  });

  afterAll(() => rmSync(outputDirectory, {recursive: true}));

  test('contains the real lights adapter', () => {
    expect(sourcePaths).toContain(path.normalize('src/services/lights.js'));
  });

  test.each(['dev', 'bench', 'e2e', 'scripts', 'server'])(
    'contains nothing from %s/',
    directory => {
      const isInDirectory = source => source.startsWith(directory + path.sep);

      expect(sourcePaths.filter(isInDirectory)).toEqual([]);
    },
  );

  testWithHermesc('compiles with hermesc', () => {
    const bytecodePath = `${bundlePath}.hbc`;

    execFileSync(
      path.join(
        PROJECT_ROOT,
        'node_modules/hermes-compiler/hermesc',
        hermescPath,
      ),
      // Optimization finds no further error, and takes most of the time.
      ['-emit-binary', '-O0', '-w', '-out', bytecodePath, bundlePath],
    );

    expect(statSync(bytecodePath).size).toBeGreaterThan(0);
  });
}
