import {createContext, useContext} from 'react';

/** Provides `{services, store, persistor, engine}`; see `createRuntime`. */
export const RuntimeContext = createContext(null);

export const useRuntime = () => useContext(RuntimeContext);

export const useServices = () => useRuntime().services;

export const useEngine = () => useRuntime().engine;
