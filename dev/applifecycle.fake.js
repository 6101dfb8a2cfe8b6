import {createNanoEvents} from 'nanoevents';

export function createFakeAppLifecycle({state = 'active'} = {}) {
  const emitter = createNanoEvents();

  return {
    getState: () => state,
    addChangeListener: listener => emitter.on('change', listener),

    /** @param {'active'|'inactive'|'background'} nextState */
    setState(nextState) {
      if (nextState !== state) {
        state = nextState;
        emitter.emit('change', state);
      }
    },
  };
}
