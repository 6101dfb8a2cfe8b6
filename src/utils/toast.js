import {createNanoEvents} from 'nanoevents';
import {AccessibilityInfo} from 'react-native';

export const DURATION_MS = 4000;
export const DURATION_WITH_ACTION_MS = 7000;

const emitter = createNanoEvents();

/** Calls `listener` with each toast, or null on `hideToast`. Returns an unsubscribe function. */
export const addToastListener = listener => emitter.on('change', listener);

/**
 * Shows `message` in a toast, replacing the current one.
 * @param {{label: string, onPress: Function}} [action] Optional button.
 */
export function showToast(message, action) {
  const durationMs = action ? DURATION_WITH_ACTION_MS : DURATION_MS;
  emitter.emit('change', {message, action, durationMs});
  AccessibilityInfo.announceForAccessibility(message);
}

export const hideToast = () => emitter.emit('change', null);
