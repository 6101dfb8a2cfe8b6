export const selectIsAppActive = state => state.device.appState === 'active';

export const selectIsOnline = state => state.device.isOnline;

export const selectIsReduceMotionEnabled = state =>
  state.device.isReduceMotionEnabled;

export const selectHomeAccessStatus = state => state.device.homeAccessStatus;

export const selectMicrophoneStatus = state => state.device.microphoneStatus;

/** The pending deep link, once the app is active and has read the phone's state. */
export function selectStartableLink(state) {
  const {lightListStatus, microphoneStatus} = state.device;
  const isReady =
    selectIsAppActive(state) &&
    !selectIsHomeAccessBlocked(state) &&
    lightListStatus !== 'loading' &&
    microphoneStatus !== 'unknown';
  return isReady ? state.device.pendingLink : null;
}

export function selectIsHomeAccessBlocked(state) {
  const status = selectHomeAccessStatus(state);
  if (status === 'undetermined') {
    // Onboarding makes the first request. Afterwards this status means that
    // the permission was reset, as on a phone restored from a backup.
    return state.settings.hasCompletedOnboarding;
  }
  return status === 'denied' || status === 'unavailable';
}
