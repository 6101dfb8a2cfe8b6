import {
  assignFields,
  enterBackground,
  enterForeground,
  leaveForeground,
  suspendSession,
} from './sessionState';

/** Turns app state changes and audio interruptions into state transitions. */
export function createLifecycleMonitor({services, wallClock, dispatch}) {
  const {appLifecycle, audioSession, logger} = services;
  let openDialogCount = 0;
  // `appState` omits the changes that a system dialog causes.
  let appState = 'active';
  let interruptionEventCount = 0;

  /** Queries the call state, since its event can be late or never delivered. */
  async function refreshInterruption() {
    const previousEventCount = interruptionEventCount;
    const isInterrupted = await audioSession.isInterrupted().catch(error => {
      logger.logError('audioSession.isInterrupted', error);
      return false;
    });
    // An event that arrived during the query is newer than its result.
    if (interruptionEventCount === previousEventCount) {
      dispatch(assignFields, {isInterrupted});
    }
  }

  // `background` can arrive before the event of the call that caused it.
  async function handleBackground() {
    dispatch(leaveForeground);
    await refreshInterruption();
    if (appState === 'background') {
      dispatch(enterBackground, {now: wallClock.readTime()});
    }
  }

  function handleAppState(nextAppState) {
    if (nextAppState === 'inactive' && openDialogCount > 0) {
      return;
    }
    appState = nextAppState;
    // Read first, so that a clock jump is attributed to the previous app state.
    const now = wallClock.readTime();
    if (appState === 'active') {
      dispatch(enterForeground, {now});
      refreshInterruption();
    } else if (appState === 'inactive') {
      dispatch(suspendSession, {now});
    } else {
      handleBackground();
    }
  }

  /** Runs `task`, ignoring the `inactive` state that its dialog causes. */
  async function runSystemDialog(task) {
    openDialogCount += 1;
    try {
      return await task();
    } finally {
      openDialogCount -= 1;
    }
  }

  const removeAppStateListener = appLifecycle.addChangeListener(handleAppState);
  const removeInterruptionListener = audioSession.addInterruptionListener(
    isInterrupted => {
      interruptionEventCount += 1;
      dispatch(assignFields, {isInterrupted});
    },
  );

  function dispose() {
    removeAppStateListener();
    removeInterruptionListener();
  }

  if (appLifecycle.getState() !== appState) {
    handleAppState(appLifecycle.getState());
  }

  return {runSystemDialog, refreshInterruption, dispose};
}
