import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {useSelector} from 'react-redux';
import {selectIsUnlocked} from '../stores/selectors/freeTier';
import {useCompleteUnlock} from './useUnlockGate';

/** Closes Unlock and runs the pending action when the unlock is granted. */
export function useCloseOnUnlock() {
  const navigation = useNavigation();
  const completeUnlock = useCompleteUnlock();
  const isUnlocked = useSelector(selectIsUnlocked);
  const wasUnlockedRef = useRef(isUnlocked);

  useEffect(() => {
    // A deep link can put another screen above Unlock during verification.
    if (isUnlocked && !wasUnlockedRef.current && navigation.isFocused()) {
      completeUnlock();
    }
    wasUnlockedRef.current = isUnlocked;
  }, [completeUnlock, isUnlocked, navigation]);
}
