import {useEffect, useState} from 'react';
import {startRuntime} from '../stores';

/**
 * Returns the running Runtime, or null on the first render. StrictMode and Fast
 * Refresh run the effect again, which replaces the stopped runtime.
 */
export function useRuntimeLifecycle(services, isRestart) {
  const [runtime, setRuntime] = useState(null);

  useEffect(() => {
    const startedRuntime = startRuntime(services, {isRestart});
    setRuntime(startedRuntime);
    return startedRuntime.stopRuntime;
  }, [isRestart, services]);

  return runtime;
}
