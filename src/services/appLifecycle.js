import {createNanoEvents} from 'nanoevents';
import {AppState, NativeModules, Platform} from 'react-native';

import {addNativeListener} from './nativeEvents';

// AppState is 'unknown' or null on iOS until the first native report.
function convertToLifecycleState(appState) {
  return appState === 'active' || appState === 'background'
    ? appState
    : 'inactive';
}

/**
 * Creates the lifecycle service. On both platforms, a system dialog makes the
 * state 'inactive', and only leaving the screen makes it 'background'.
 */
export function createAppLifecycleService() {
  const emitter = createNanoEvents();
  let state = convertToLifecycleState(AppState.currentState);

  function handleChange(appState) {
    const nextState = convertToLifecycleState(appState);
    if (nextState !== state) {
      state = nextState;
      emitter.emit('change', state);
    }
  }

  // On Android, AppState reports 'background' for every pause of the activity.
  if (Platform.OS === 'android') {
    const {EmberbeatLifecycle} = NativeModules;
    addNativeListener(EmberbeatLifecycle, 'lifecycleChanged', handleChange);
  } else {
    AppState.addEventListener('change', handleChange);
  }

  return {
    getState: () => state,
    addChangeListener: listener => emitter.on('change', listener),
  };
}
