import {createNanoEvents} from 'nanoevents';

/** A service with `getState` and `addChangeListener`, controlled by `setState`. */
export function createFakeStateSource(initialState) {
  const emitter = createNanoEvents();
  let state = initialState;

  return {
    getState: () => state,
    addChangeListener: listener => emitter.on('change', listener),
    setState(nextState) {
      if (nextState !== state) {
        state = nextState;
        emitter.emit('change', state);
      }
    },
  };
}
