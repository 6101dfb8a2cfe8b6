import {Linking} from 'react-native';
import Config from 'react-native-config';

/**
 * Creates the support service. Only a debug build can lack `emailAddress` or
 * `privacyPolicyUrl`, which is then null. `openUrl` rejects if no app handles it.
 */
export function createSupportService() {
  return {
    emailAddress: Config.SUPPORT_EMAIL || null,
    privacyPolicyUrl: Config.PRIVACY_POLICY_URL || null,
    openUrl: url => Linking.openURL(url),
  };
}
