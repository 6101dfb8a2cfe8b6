import {generateKeyPairSync, KeyObject, sign, webcrypto} from 'node:crypto';
import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
} from '@peculiar/x509';

import {UNLOCK_PRODUCT_ID} from '../../../src/constants/billing';

const CERTIFICATE_AGE_MS = 30 * 24 * 60 * 60 * 1000;
const ALGORITHM = {name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256'};
const APPLE_LEAF_OID = '1.2.840.113635.100.6.11.1';
const APPLE_INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const ASN1_NULL = new Uint8Array([5, 0]);

const createMarkerExtension = oid => new Extension(oid, false, ASN1_NULL);
const encodeJson = value =>
  Buffer.from(JSON.stringify(value)).toString('base64url');

/** Creates a key pair and its certificate, self-signed if `issuer` is absent. */
async function createIdentity(subject, extensions, issuer) {
  const keys = await webcrypto.subtle.generateKey(ALGORITHM, true, [
    'sign',
    'verify',
  ]);
  const certificate = await X509CertificateGenerator.create(
    {
      subject,
      issuer: issuer?.certificate.subject ?? subject,
      publicKey: keys.publicKey,
      signingKey: issuer?.privateKey ?? keys.privateKey,
      signingAlgorithm: ALGORITHM,
      notBefore: new Date(Date.now() - CERTIFICATE_AGE_MS),
      extensions,
    },
    webcrypto,
  );
  return {certificate, privateKey: keys.privateKey};
}

export function generatePrivateKeyPem() {
  const {privateKey} = generateKeyPairSync('ec', {namedCurve: 'P-256'});
  return privateKey.export({type: 'pkcs8', format: 'pem'});
}

/** Returns the payload of a production purchase of the unlock, signed now. */
export const createTransaction = overrides => ({
  transactionId: '2000',
  originalTransactionId: '1000',
  bundleId: 'com.emberbeat.app',
  productId: UNLOCK_PRODUCT_ID,
  environment: 'Production',
  signedDate: Date.now(),
  ...overrides,
});

/** Generates a three-certificate chain with the App Store's marker OIDs. */
export async function createAppleSigner() {
  const caExtension = new BasicConstraintsExtension(true);
  const root = await createIdentity('CN=Test Root', [caExtension]);
  const intermediate = await createIdentity(
    'CN=Test Intermediate',
    [caExtension, createMarkerExtension(APPLE_INTERMEDIATE_OID)],
    root,
  );
  const leaf = await createIdentity(
    'CN=Test Leaf',
    [createMarkerExtension(APPLE_LEAF_OID)],
    intermediate,
  );
  const x5c = [leaf, intermediate, root].map(({certificate}) =>
    certificate.toString('base64'),
  );

  function signPayload(payload) {
    const content = `${encodeJson({alg: 'ES256', x5c})}.${encodeJson(payload)}`;
    const signature = sign('sha256', Buffer.from(content), {
      key: KeyObject.from(leaf.privateKey),
      dsaEncoding: 'ieee-p1363',
    });
    return `${content}.${signature.toString('base64url')}`;
  }

  return {rootCertificate: Buffer.from(root.certificate.rawData), signPayload};
}
