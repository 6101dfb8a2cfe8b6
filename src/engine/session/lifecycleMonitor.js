import {createRestartableTimer} from '../../utils/timers';
import {
  assignFields,
  enterBackground,
  enterForeground,
  leaveForeground,
  suspendSession,
} from './sessionState';

// A dialog's result arrives before the app is reported as `active` again.
const DIALOG_CLOSE_TIMEOUT_MS = 1000;

/** Turns app state changes and audio interruptions into state transitions. */
export function createLifecycleMonitor({services, wallClock, dispatch}) {
  const {appLifecycle, audioSession, logger} = services;
  const dialogCloseTimer = createRestartableTimer(() =>
    handleAppState(appLifecycle.getState()),
  );
  let openDialogCount = 0;
  // `appState` omits the changes that a system dialog causes.
  let appState = 'active';
  let reportedAppState = 'active';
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
    const isDialogOpen = openDialogCount > 0 || dialogCloseTimer.isPending();
    // Only iOS reports `inactive`, and its dialogs never cause `background`.
    const hasUserLeft =
      reportedAppState === 'inactive' && nextAppState === 'background';
    reportedAppState = nextAppState;
    if (nextAppState === 'active' || hasUserLeft) {
      dialogCloseTimer.cancelTimeout();
    } else if (isDialogOpen) {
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

  /** Runs `task`, ignoring the `inactive` or `background` that its dialog causes. */
  async function runSystemDialog(task) {
    openDialogCount += 1;
    try {
      return await task();
    } finally {
      openDialogCount -= 1;
      if (appLifecycle.getState() !== appState) {
        dialogCloseTimer.startTimeout(DIALOG_CLOSE_TIMEOUT_MS);
      }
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
    dialogCloseTimer.cancelTimeout();
  }

  if (appLifecycle.getState() !== appState) {
    handleAppState(appLifecycle.getState());
  }

  return {runSystemDialog, refreshInterruption, dispose};
}
