import {execFileSync} from 'node:child_process';

import {PROJECT_ROOT} from './projectFiles';

/** Runs `react-native` with `args` and returns its standard output. */
export function runReactNativeCli(args) {
  // Babel plugins change their output when they detect Jest's variables.
  const env = {...process.env, NODE_ENV: undefined, JEST_WORKER_ID: undefined};
  return execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', ...args],
    {cwd: PROJECT_ROOT, encoding: 'utf8', env, stdio: 'pipe'},
  );
}
