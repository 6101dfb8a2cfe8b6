// Options that point the real store clients, OAuth included, at a mock store.
import {auth} from '@googleapis/androidpublisher';

import {generatePrivateKeyPem} from './appleSigner';
import {createTestLogger} from './testServer';

export const createAppleOptions = (mockStoreUrl, {rootCertificate}) => ({
  appAppleId: 1234,
  issuerId: 'test-issuer',
  keyId: 'test-key',
  privateKey: generatePrivateKeyPem(),
  rootCertificate,
  apiUrls: {
    Production: `${mockStoreUrl}/Production`,
    Sandbox: `${mockStoreUrl}/Sandbox`,
  },
});

// Without explicit credentials, Google's client probes a metadata address.
export function createGoogleOptions(
  mockStoreUrl,
  credentials = {access_token: 'test-access-token'},
) {
  const authClient = new auth.OAuth2({
    endpoints: {oauth2TokenUrl: `${mockStoreUrl}/token`},
    transporterOptions: {fetchImplementation: fetch},
  });
  authClient.setCredentials(credentials);
  return {authClient, rootUrl: mockStoreUrl, logger: createTestLogger().logger};
}
