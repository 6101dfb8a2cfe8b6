import {AppState} from 'react-native';

// AppState is 'unknown' or null on iOS until the first native report.
function toLifecycleState(appState) {
  return appState === 'active' || appState === 'background'
    ? appState
    : 'inactive';
}

export function createAppLifecycleService() {
  return {
    getState: () => toLifecycleState(AppState.currentState),

    addChangeListener(listener) {
      const subscription = AppState.addEventListener('change', appState =>
        listener(toLifecycleState(appState)),
      );
      return () => subscription.remove();
    },
  };
}
