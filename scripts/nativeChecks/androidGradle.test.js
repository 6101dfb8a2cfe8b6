import {existsSync} from 'node:fs';
import path from 'node:path';

import {findCaptures, listFiles, PROJECT_ROOT, readText} from './projectFiles';

const buildScripts = listFiles('android', /\.gradle$/)
  .map(readText)
  .join('\n');

test.each(findCaptures(buildScripts, /"\$rootDir\/\.\.\/([^"]+)"/g))(
  'finds the build input %s',
  inputPath => {
    expect(existsSync(path.join(PROJECT_ROOT, inputPath))).toBe(true);
  },
);

test.each(findCaptures(buildScripts, /java\.srcDir\("([^"]+)"\)/g))(
  'defines createHomePlatform in the source set %s',
  directory => {
    const sources = listFiles(`android/app/${directory}`, /\.kt$/).map(
      readText,
    );

    expect(sources.join('\n')).toContain(
      '\nfun createHomePlatform(context: Context): HomePlatform',
    );
  },
);
