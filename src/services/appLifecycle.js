import {AppState} from 'react-native';

// AppState is 'unknown' or null on iOS until the first native report.
function convertToLifecycleState(appState) {
  return appState === 'active' || appState === 'background'
    ? appState
    : 'inactive';
}

export function createAppLifecycleService() {
  return {
    getState: () => convertToLifecycleState(AppState.currentState),

    addChangeListener(listener) {
      const subscription = AppState.addEventListener('change', appState =>
        listener(convertToLifecycleState(appState)),
      );
      return () => subscription.remove();
    },
  };
}
