import NetInfo from '@react-native-community/netinfo';
import {createNanoEvents} from 'nanoevents';

/** Creates the network service. The state is 'online' until known otherwise. */
export function createNetworkService() {
  const emitter = createNanoEvents();
  let state = 'online';

  // By default NetInfo polls a Google address to test reachability.
  NetInfo.configure({reachabilityShouldRun: () => false});
  NetInfo.addEventListener(({isConnected}) => {
    const nextState = isConnected === false ? 'offline' : 'online';
    if (nextState !== state) {
      state = nextState;
      emitter.emit('change', state);
    }
  });

  return {
    getState: () => state,
    addChangeListener: listener => emitter.on('change', listener),
  };
}
