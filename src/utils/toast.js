import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 7000;

/**
 * Shows `message` in a toast, replacing the current one.
 * @param {{label: string, onPress: Function}} [action] Optional button.
 * @param {'bottom'|'top'} [options.position] 'top' on a screen with a tall footer.
 */
export function showToast(message, action, {position = 'bottom'} = {}) {
  Toast.show({
    type: 'message',
    position,
    text1: message,
    props: {action},
    visibilityTime: action ? DURATION_WITH_ACTION_MS : DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(message);
}
