import Config from 'react-native-config';

import {createEntitlementApi} from '../api/entitlement';

/**
 * Creates the client for ENTITLEMENT_API_URL. If `baseUrl` is missing, or is
 * http in a release build, every call rejects without a request, which disables
 * only purchases.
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
