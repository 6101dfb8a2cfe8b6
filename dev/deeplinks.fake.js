import {createNanoEvents} from 'nanoevents';

/**
 * Fake `deepLinks` service. `initialUrl` simulates a cold start and `openUrl`
 * a warm start.
 */
export function createFakeDeepLinks({initialUrl = null} = {}) {
  const emitter = createNanoEvents();

  return {
    getInitialUrl: async () => initialUrl,
    addUrlListener: listener => emitter.on('url', listener),
    openUrl: url => emitter.emit('url', url),
  };
}
