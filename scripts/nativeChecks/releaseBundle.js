import path from 'node:path';

import {PROJECT_ROOT, readText} from './projectFiles';
import {runReactNativeCli} from './reactNativeCli';

/**
 * Bundles the app for `platform` into `outputDirectory`, as a release build does.
 * @returns {{bundlePath: string, sourcePaths: string[]}} `sourcePaths` lists the bundled files, relative to the project root.
 */
export function buildReleaseBundle(platform, outputDirectory) {
  const bundlePath = path.join(outputDirectory, 'main.jsbundle');
  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // Xcode and Gradle also leave minification to Hermes.
    '--minify=false',
    // Other tests occupy the remaining cores, and each worker loads Babel again.
    '--max-workers=1',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${outputDirectory}`,
  ]);
  const {sources} = JSON.parse(readText(`${bundlePath}.map`));
  const sourcePaths = sources.map(source =>
    path.relative(PROJECT_ROOT, source),
  );
  return {bundlePath, sourcePaths};
}
