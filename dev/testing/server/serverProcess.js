import {spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(__dirname, '../../..');

/**
 * Runs a server entry point in a child process until it listens or exits.
 * `baseUrl` is null if it exited first; `exitCode` is a promise.
 */
export async function spawnServerProcess(nodeArguments, environment) {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: ROOT_DIRECTORY,
    env: {...process.env, ...environment},
  });
  const exitCode = once(child, 'close').then(([code]) => code);
  let output = '';

  const baseUrl = await new Promise(resolve => {
    function appendOutput(chunk) {
      output += chunk;
      const match = /Listening on port (\d+)\D/.exec(output);
      if (match) {
        child.stdout.off('data', appendOutput).resume();
        resolve(`http://127.0.0.1:${match[1]}`);
      }
    }
    child.stdout.on('data', appendOutput);
    child.stderr.on('data', appendOutput);
    exitCode.then(() => resolve(null));
  });

  function stopProcess() {
    child.kill('SIGTERM');
    return exitCode;
  }

  return {
    baseUrl,
    exitCode,
    pid: child.pid,
    getStartupOutput: () => output,
    stopProcess,
  };
}

export const spawnDevelopmentServer = (cliArguments, environment) =>
  spawnServerProcess(['dev/server/index.mjs', ...cliArguments], {
    ENTITLEMENT_PORT: '0',
    ...environment,
  });
