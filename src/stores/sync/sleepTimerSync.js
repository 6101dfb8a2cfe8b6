import {createRestartableTimer} from '../../utils/timers';
import {selectSettings} from '../selectors/settings';
import {selectPendingSleepTimer} from '../selectors/sleepTimer';
import {updateSettings} from '../slices/settings';
import {observeStore} from './observeStore';

/**
 * Keeps the next session's sleep timer across a restart, and cancels it when it
 * expires. Stores whether a timer is running, for a launch after a crash.
 * Requires the engine sync. Returns unsubscribe functions.
 */
export function startSleepTimerSync({store, engine, persistence}) {
  const getStoredTimer = () =>
    selectSettings(store.getState()).pendingSleepTimer;
  const expiryTimer = createRestartableTimer(() => engine.setSleepTimer(null));

  function handleChange(pendingSleepTimer) {
    if (pendingSleepTimer) {
      expiryTimer.startTimeout(pendingSleepTimer.expiresAt - Date.now());
    } else {
      expiryTimer.cancelTimeout();
    }
    if (pendingSleepTimer !== getStoredTimer()) {
      store.dispatch(updateSettings({pendingSleepTimer}));
    }
  }

  function handleStatus({state, sleepEndsAt, isSleepFading}) {
    const isRunning = sleepEndsAt !== null || isSleepFading;
    const {hasUnfinishedSleepTimer} = selectSettings(store.getState());
    if (state !== 'idle' && isRunning !== hasUnfinishedSleepTimer) {
      store.dispatch(updateSettings({hasUnfinishedSleepTimer: isRunning}));
      // A coalesced write needs a timer, and a session can end in the background.
      persistence.persistSlice('settings');
    }
  }

  engine.restorePendingTimer(getStoredTimer());
  return [
    observeStore(store, selectPendingSleepTimer, handleChange),
    engine.addListener('status', handleStatus),
    expiryTimer.cancelTimeout,
  ];
}
