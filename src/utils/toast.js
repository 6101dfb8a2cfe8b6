import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';

const DURATION_MS = 4000;
export const DURATION_WITH_ACTION_MS = 7000;

let latestPosition = null;

/**
 * Shows `message` in a toast, replacing the current one: at the top, clear of
 * footers, sheets and the keyboard, or with an `action` at the bottom.
 * @param {{label: string, onPress: Function}} [action] Optional button.
 */
export function showToast(message, action) {
  latestPosition = action ? 'bottom' : 'top';
  Toast.show({
    type: 'message',
    position: latestPosition,
    text1: message,
    props: {action},
    visibilityTime: action ? DURATION_WITH_ACTION_MS : DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideBottomToast() {
  if (latestPosition === 'bottom') {
    Toast.hide();
  }
}
