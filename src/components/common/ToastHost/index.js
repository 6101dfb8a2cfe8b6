import {useCallback, useLayoutEffect, useMemo, useState} from 'react';
import {ToastContext} from '../../../context/ToastContext';
import {addToastListener} from '../../../utils/toast';

// A navigation this soon after a toast is a result of the same user action.
export const HANDOVER_INTERVAL_MS = 700;
// A toast that has had no slot for this long is stale.
export const PENDING_TIMEOUT_MS = 60000;
// Elapsed time is counted in ticks, so that a slow render adds only one.
const TICK_INTERVAL_MS = 100;

/**
 * Provides the current toast to the active `useToast` slot. A change of slot
 * after HANDOVER_INTERVAL_MS dismisses it. While there is no slot, as on the
 * dark screen, a new toast is pending for at most PENDING_TIMEOUT_MS.
 */
const ToastHost = ({children}) => {
  const [toast, setToast] = useState(null);
  const [slotIds, setSlotIds] = useState([]);
  const activeSlotId = slotIds.at(-1);

  useLayoutEffect(() => addToastListener(setToast), []);

  useLayoutEffect(() => {
    if (!toast) {
      return;
    }
    const dismissToast = () =>
      setToast(currentToast => (currentToast === toast ? null : currentToast));
    if (!activeSlotId) {
      const timeoutId = setTimeout(dismissToast, PENDING_TIMEOUT_MS);
      return () => clearTimeout(timeoutId);
    }
    let elapsedMs = 0;
    const intervalId = setInterval(() => {
      elapsedMs += TICK_INTERVAL_MS;
      if (elapsedMs >= toast.durationMs) {
        dismissToast();
      }
    }, TICK_INTERVAL_MS);
    return () => {
      clearInterval(intervalId);
      if (elapsedMs >= HANDOVER_INTERVAL_MS) {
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
