import {useContext, useId, useLayoutEffect} from 'react';
import {ToastContext} from '../context/ToastContext';

/**
 * Registers the caller as a toast slot while `isEnabled`. Returns the current
 * toast if the caller is the most recently registered slot, and otherwise null.
 */
export function useToast(isEnabled = true) {
  const {toast, activeSlotId, registerSlot} = useContext(ToastContext);
  const slotId = useId();

  useLayoutEffect(() => {
    if (isEnabled) {
      return registerSlot(slotId);
    }
  }, [isEnabled, registerSlot, slotId]);

  return slotId === activeSlotId ? toast : null;
}
