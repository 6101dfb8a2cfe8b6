import {AccessibilityInfo} from 'react-native';
import {refreshHome, updateDevice} from '../slices/device';
import {refreshMicrophoneStatus} from '../thunks/permissions';

/** Copies the phone's state into the store. Returns unsubscribe functions. */
export function startDeviceSync({store: {dispatch}, persistence, services}) {
  const {appLifecycle, lights, network} = services;

  const refreshDevice = () => {
    dispatch(refreshHome());
    dispatch(refreshMicrophoneStatus());
    AccessibilityInfo.isReduceMotionEnabled().then(isReduceMotionEnabled =>
      dispatch(updateDevice({isReduceMotionEnabled})),
    );
  };

  const handleAppState = appState => {
    dispatch(updateDevice({appState}));
    if (appState === 'active') {
      refreshDevice();
    } else {
      // Coalesced writes and retries use timers, which stop in the background.
      persistence.persistAllSlices();
    }
  };

  const handleNetworkState = networkState =>
    dispatch(updateDevice({isOnline: networkState === 'online'}));

  handleAppState(appLifecycle.getState());
  handleNetworkState(network.getState());

  return [
    appLifecycle.addChangeListener(handleAppState),
    network.addChangeListener(handleNetworkState),
    lights.addChangeListener(() => dispatch(refreshHome())),
  ];
}
