import {createContext} from 'react';

/** Holds DoubleTapGuard's `blockTouches({pageX, pageY})`. */
export const DoubleTapContext = createContext(null);
