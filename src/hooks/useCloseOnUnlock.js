import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {selectIsUnlocked} from '../stores/selectors/freeTier';
import {startSession} from '../stores/thunks/session';
import {openLiveShow} from '../utils/navigation';
import {useCloseUnlock} from './useUnlockGate';

/**
 * Closes Unlock and runs the pending action when the unlock is granted.
 * @param {string} options.modeId The featured scene.
 * @param {boolean} options.isTrialActive Continues that scene as a session.
 * @param {boolean} options.isRequestPending A purchase request is in progress.
 * @param {boolean} options.isSceneEntry The pending action only opens or starts
 *   the featured scene, so a continued trial replaces it.
 */
export function useCloseOnUnlock({
  modeId,
  isTrialActive,
  isRequestPending,
  isSceneEntry,
}) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const closeUnlock = useCloseUnlock();
  const isUnlocked = useSelector(selectIsUnlocked);
  const wasUnlockedRef = useRef(isUnlocked);
  // The store's sheet can outlast the trial during which it was opened.
  const isRequestFromTrialRef = useRef(false);

  useEffect(() => {
    const isNewUnlock = isUnlocked && !wasUnlockedRef.current;
    const shouldContinueTrial = isTrialActive || isRequestFromTrialRef.current;
    wasUnlockedRef.current = isUnlocked;
    isRequestFromTrialRef.current = isRequestPending && shouldContinueTrial;
    // A deep link can put another screen above Unlock during verification.
    if (!isNewUnlock || !navigation.isFocused()) {
      return;
    }
    const pendingAction = closeUnlock();
    if (!(shouldContinueTrial && isSceneEntry)) {
      pendingAction?.(modeId);
    }
    if (shouldContinueTrial) {
      // Synchronous, so that the session acquires the lights before their
      // restore.
      dispatch(startSession(modeId));
      openLiveShow(navigation);
    }
  }, [
    closeUnlock,
    dispatch,
    isRequestPending,
    isSceneEntry,
    isTrialActive,
    isUnlocked,
    modeId,
    navigation,
  ]);
}
