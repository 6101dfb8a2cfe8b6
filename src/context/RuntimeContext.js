import {createContext, useContext} from 'react';

/** Provides the Runtime; see `startRuntime`. */
export const RuntimeContext = createContext(null);

export const useRuntime = () => useContext(RuntimeContext);

export const useServices = () => useRuntime().services;

export const useEngine = () => useRuntime().engine;
