import {createContext} from 'react';

/** ToastHost's `{toast, activeSlotId, registerSlot}`. */
export const ToastContext = createContext(null);
