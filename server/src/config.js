import {createPrivateKey, X509Certificate} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {z} from 'zod';

import {applyPsqlDefaults} from './databaseUrl.js';

const requiredString = z.string('is not set');
const unsignedInteger = requiredString
  .regex(/^\d+$/, 'must be a non-negative integer')
  .transform(Number);

/** Creates a schema that maps a file path to `parseContent(buffer)`. */
function createFileSchema(description, parseContent) {
  return requiredString.transform((filePath, context) => {
    try {
      return parseContent(readFileSync(filePath));
    } catch {
      context.addIssue(`must be the path of a readable ${description}`);
      return z.NEVER;
    }
  });
}

const parsePrivateKey = content =>
  createPrivateKey(content).export({type: 'pkcs8', format: 'pem'});

function parseServiceAccount(content) {
  const account = JSON.parse(content);
  return {
    email: z.email().parse(account.client_email),
    key: parsePrivateKey(account.private_key),
  };
}

const environmentSchema = z.object({
  DATABASE_URL: requiredString,
  HOST: z.string().optional(),
  PORT: unsignedInteger.pipe(z.number().max(65535)).default(8787),
  TRUSTED_PROXY_COUNT: unsignedInteger,
  RATE_LIMIT_PER_MINUTE: unsignedInteger.pipe(z.number().min(1)).default(60),
  APPLE_APP_ID: unsignedInteger,
  APPLE_ISSUER_ID: requiredString,
  APPLE_KEY_ID: requiredString,
  APPLE_PRIVATE_KEY_FILE: createFileSchema('private key', parsePrivateKey),
  APPLE_ROOT_CERTIFICATE_FILE: createFileSchema(
    'X.509 certificate',
    content => new X509Certificate(content).raw,
  ),
  GOOGLE_SERVICE_ACCOUNT_FILE: createFileSchema(
    'service account JSON key',
    parseServiceAccount,
  ),
});

/**
 * Reads the production configuration. An empty variable counts as unset.
 * @throws {Error} Names every missing or invalid variable, without its value.
 */
export function loadConfig(environment) {
  const entries = Object.entries(environment).filter(([, value]) => value);
  const {data, error} = environmentSchema.safeParse(
    Object.fromEntries(entries),
  );
  if (error) {
    const lines = error.issues.map(({path, message}) => `${path}: ${message}`);
    throw new Error(`Invalid configuration. ${lines.join('; ')}`);
  }
  return {
    databaseUrl: applyPsqlDefaults(data.DATABASE_URL, environment),
    host: data.HOST,
    port: data.PORT,
    trustedProxyCount: data.TRUSTED_PROXY_COUNT,
    rateLimitPerMinute: data.RATE_LIMIT_PER_MINUTE,
    apple: {
      appAppleId: data.APPLE_APP_ID,
      issuerId: data.APPLE_ISSUER_ID,
      keyId: data.APPLE_KEY_ID,
      privateKey: data.APPLE_PRIVATE_KEY_FILE,
      rootCertificate: data.APPLE_ROOT_CERTIFICATE_FILE,
    },
    googleServiceAccount: data.GOOGLE_SERVICE_ACCOUNT_FILE,
  };
}
