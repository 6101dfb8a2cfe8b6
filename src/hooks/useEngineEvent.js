import {useEffect, useEffectEvent} from 'react';
import {useEngine} from '../context/RuntimeContext';

/** Calls `listener` on each engine event named `eventName` while `isEnabled`. */
export function useEngineEvent(eventName, listener, isEnabled = true) {
  const engine = useEngine();
  const handleEvent = useEffectEvent(listener);

  useEffect(() => {
    if (isEnabled) {
      return engine.addListener(eventName, payload => handleEvent(payload));
    }
  }, [engine, eventName, isEnabled]);
}
