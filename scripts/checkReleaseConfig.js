// Xcode and Gradle run this before a release build. Both stores reject an app
// that has no support contact or privacy policy.
const {existsSync, readFileSync} = require('node:fs');
const path = require('node:path');
const {parseEnv} = require('node:util');

const REQUIRED_VARIABLES = [
  {
    name: 'SUPPORT_EMAIL',
    pattern: /^[\w.+-]+@[\w-]+(\.[\w-]+)+$/,
    format: 'an email address',
  },
  {
    name: 'PRIVACY_POLICY_URL',
    pattern: /^https:\/\/\S+$/,
    format: 'an https URL',
  },
];

// ENVFILE selects the file that react-native-config compiles into the app.
const envPath = path.resolve(__dirname, '..', process.env.ENVFILE || '.env');
const variables = existsSync(envPath)
  ? parseEnv(readFileSync(envPath, 'utf8'))
  : {};

for (const {name, pattern, format} of REQUIRED_VARIABLES) {
  const value = variables[name] ?? '';
  if (!pattern.test(value)) {
    // Xcode lists a line that starts with "error:" among the build errors.
    process.stderr.write(
      `error: ${name} in ${envPath} must be ${format}, got "${value}"\n`,
    );
    process.exitCode = 1;
  }
}
