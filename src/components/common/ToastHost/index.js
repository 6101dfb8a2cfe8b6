import {useCallback, useLayoutEffect, useMemo, useState} from 'react';
import {ToastContext} from '../../../context/ToastContext';
import {addToastListener} from '../../../utils/toast';

// A navigation this soon after a toast is a result of the same user action.
export const HANDOVER_INTERVAL_MS = 700;

/**
 * Provides the current toast to the active `useToast` slot. A change of slot
 * after HANDOVER_INTERVAL_MS dismisses it. While there is no slot, as on the
 * dark screen, a new toast is pending and its timeout does not run.
 */
const ToastHost = ({children}) => {
  const [toast, setToast] = useState(null);
  const [slotIds, setSlotIds] = useState([]);
  const activeSlotId = slotIds.at(-1);

  useLayoutEffect(() => addToastListener(setToast), []);

  useLayoutEffect(() => {
    if (!toast || !activeSlotId) {
      return;
    }
    const dismissToast = () =>
      setToast(currentToast => (currentToast === toast ? null : currentToast));
    const shownAt = Date.now();
    const timeoutId = setTimeout(dismissToast, toast.durationMs);
    return () => {
      clearTimeout(timeoutId);
      if (Date.now() - shownAt >= HANDOVER_INTERVAL_MS) {
        dismissToast();
      }
    };
  }, [activeSlotId, toast]);

  const registerSlot = useCallback(slotId => {
    setSlotIds(ids => [...ids, slotId]);
    return () => setSlotIds(ids => ids.filter(id => id !== slotId));
  }, []);

  const contextValue = useMemo(
    () => ({toast, activeSlotId, registerSlot}),
    [activeSlotId, registerSlot, toast],
  );
  return <ToastContext value={contextValue}>{children}</ToastContext>;
};

export default ToastHost;
