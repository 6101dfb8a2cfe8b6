import {createContext} from 'react';

/** Provides the state setter of the number of open sheets. */
export const SheetContext = createContext(null);
