import {useNavigation} from '@react-navigation/native';
import {useCallback, useContext, useEffect} from 'react';
import {ROUTES} from '../constants/routes';
import {UnlockContext} from '../context/UnlockContext';

/**
 * Returns `runWhenUnlocked(isLocked, action, reason, modeId)`, which runs
 * `action` now or, when `isLocked`, opens Unlock and runs it after a purchase.
 * Unlock shows the sentence `reason` and features `modeId`; both are optional.
 */
export function useUnlockGate() {
  const navigation = useNavigation();
  const pendingActionRef = useContext(UnlockContext);

  return useCallback(
    (isLocked, action, reason, modeId) => {
      if (!isLocked) {
        action(modeId);
        return;
      }
      pendingActionRef.current = action;
      navigation.navigate(ROUTES.unlock, {modeId, reason});
    },
    [navigation, pendingActionRef],
  );
}

/**
 * Returns `runWhenUnlocked(mode, action, reason)`. `action` receives `mode.id`,
 * or the id of another scene that the user featured before buying.
 */
export function useModeUnlockGate() {
  const runWhenUnlocked = useUnlockGate();
  return useCallback(
    (mode, action, reason) =>
      runWhenUnlocked(mode.locked, action, reason, mode.id),
    [runWhenUnlocked],
  );
}

/**
 * For the Unlock screen. Returns `closeUnlock()`, which closes it and returns
 * the pending action. Closing it in any other way discards that action.
 */
export function useCloseUnlock() {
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
    return pendingAction;
  }, [navigation, pendingActionRef]);
}
