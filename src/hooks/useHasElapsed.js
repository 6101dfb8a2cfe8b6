import {useEffect, useState} from 'react';

/** Returns true from `durationMs` after the component mounts. */
export function useHasElapsed(durationMs) {
  const [hasElapsed, setHasElapsed] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setHasElapsed(true), durationMs);
    return () => clearTimeout(timeoutId);
  }, [durationMs]);

  return hasElapsed;
}
