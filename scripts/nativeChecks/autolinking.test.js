import {readdirSync} from 'node:fs';
import path from 'node:path';

import {dependencies} from '../../package.json';
import {PROJECT_ROOT} from './projectFiles';
import {runReactNativeCli} from './reactNativeCli';

const hasPodspec = packageName =>
  readdirSync(path.join(PROJECT_ROOT, 'node_modules', packageName)).some(
    fileName => fileName.endsWith('.podspec'),
  );

const NATIVE_LIBRARIES = Object.keys(dependencies).filter(
  packageName => packageName !== 'react-native' && hasPodspec(packageName),
);

let config;

beforeAll(() => {
  config = JSON.parse(runReactNativeCli(['config']));
});

test('finds both native projects', () => {
  expect(config.project).toMatchObject({
    ios: {sourceDir: path.join(PROJECT_ROOT, 'ios')},
    android: {applicationId: 'com.emberbeat.app'},
  });
});

test.each(NATIVE_LIBRARIES)('links %s on both platforms', packageName => {
  expect(config.dependencies[packageName].platforms).toMatchObject({
    ios: {podspecPath: expect.any(String)},
    android: {packageInstance: expect.any(String)},
  });
});
