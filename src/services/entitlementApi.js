import Config from 'react-native-config';

import {createEntitlementApi} from '../api/entitlement';

/**
 * Creates the client for ENTITLEMENT_API_URL. With a missing address, or an
 * http one in a release build, every call rejects without a request, so that
 * nobody can pay and the rest of the app still works.
 */
export function createEntitlementApiService({
  baseUrl = Config.ENTITLEMENT_API_URL,
  isDebugBuild = __DEV__,
} = {}) {
  const urlPattern = isDebugBuild ? /^https?:\/\/./i : /^https:\/\/./i;
  if (urlPattern.test(baseUrl ?? '')) {
    return createEntitlementApi({baseUrl});
  }

  async function rejectRequest() {
    throw new Error(`ENTITLEMENT_API_URL must be an https URL, got ${baseUrl}`);
  }
  return {checkHealth: rejectRequest, verifyReceipt: rejectRequest};
}
