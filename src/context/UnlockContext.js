import {createContext} from 'react';

/** Provides a ref to the action that waits for the unlock, if any. */
export const UnlockContext = createContext(null);
