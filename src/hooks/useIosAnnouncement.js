import {useEffect} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';

/** Announces each new non-empty `message` on iOS, which ignores `aria-live`. */
export function useIosAnnouncement(message) {
  useEffect(() => {
    if (Platform.OS === 'ios' && message) {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, {
        queue: true,
      });
    }
  }, [message]);
}
