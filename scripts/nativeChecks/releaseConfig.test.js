import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {PROJECT_ROOT, readText} from './projectFiles';
import {getTarget, objects} from './xcodeProject';

const SCRIPT_PATH = 'scripts/checkReleaseConfig.js';
const VALID_VALUES = {
  SUPPORT_EMAIL: 'support@example.com',
  PRIVACY_POLICY_URL: 'https://example.com/privacy',
};

/** Runs the check on a copy of .env.example that has `values` filled in. */
function runCheck(values) {
  const directory = mkdtempSync(path.join(tmpdir(), 'emberbeat-env-'));
  const envPath = path.join(directory, '.env');
  writeFileSync(
    envPath,
    readText('.env.example').replace(
      /^(\w+)=$/gm,
      (_, name) => `${name}=${values[name] ?? ''}`,
    ),
  );
  const result = spawnSync(process.execPath, [SCRIPT_PATH], {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    env: {ENVFILE: envPath},
  });
  rmSync(directory, {recursive: true});
  return result;
}

test('accepts a complete configuration', () => {
  expect(runCheck(VALID_VALUES)).toMatchObject({status: 0, stderr: ''});
});

test.each([
  ['SUPPORT_EMAIL', ''],
  ['SUPPORT_EMAIL', 'mailto:support@example.com'],
  ['PRIVACY_POLICY_URL', ''],
  ['PRIVACY_POLICY_URL', 'http://example.com/privacy'],
])('rejects %s="%s"', (name, value) => {
  expect(runCheck({...VALID_VALUES, [name]: value})).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(`error: ${name} `),
  });
});

test('the Xcode target runs the check', () => {
  const scripts = getTarget('Emberbeat').buildPhases.map(
    phaseId => objects[phaseId].shellScript,
  );

  expect(scripts).toContainEqual(expect.stringContaining(SCRIPT_PATH));
});

test('the Gradle release build runs the check', () => {
  expect(readText('android/app/release.gradle')).toContain(SCRIPT_PATH);
});
