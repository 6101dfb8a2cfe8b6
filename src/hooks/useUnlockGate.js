import {useNavigation} from '@react-navigation/native';
import {useCallback, useContext, useEffect} from 'react';
import {ROUTES} from '../constants/routes';
import {UnlockContext} from '../context/UnlockContext';

export const getModeUnlockReason = mode =>
  `${mode.name} comes with the unlock.`;

/**
 * Returns `runWhenUnlocked(isLocked, action, reason)`, which runs `action` now
 * or, when `isLocked`, opens Unlock and runs it after a purchase. Unlock shows
 * the optional sentence `reason`.
 */
export function useUnlockGate() {
  const navigation = useNavigation();
  const pendingActionRef = useContext(UnlockContext);

  return useCallback(
    (isLocked, action, reason) => {
      if (!isLocked) {
        action();
        return;
      }
      pendingActionRef.current = action;
      navigation.navigate(ROUTES.unlock, {reason});
    },
    [navigation, pendingActionRef],
  );
}

/**
 * For the Unlock screen. Returns `completeUnlock()`, which closes it and runs
 * the pending action. Closing it in any other way discards that action.
 */
export function useCompleteUnlock() {
  const navigation = useNavigation();
  const pendingActionRef = useContext(UnlockContext);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        pendingActionRef.current = null;
      }),
    [navigation, pendingActionRef],
  );

  return useCallback(() => {
    const pendingAction = pendingActionRef.current;
    navigation.goBack();
    pendingAction?.();
  }, [navigation, pendingActionRef]);
}
