import {createRestartableTimer} from '../../utils/timers';
import {selectSettings} from '../selectors/settings';
import {selectPendingSleepTimer} from '../selectors/sleepTimer';
import {updateSettings} from '../slices/settings';
import {observeStore} from './observeStore';

/**
 * Keeps the next session's sleep timer across a restart, and cancels it when it
 * expires. Requires the engine sync. Returns unsubscribe functions.
 */
export function startSleepTimerSync({store, engine}) {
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

  engine.restorePendingTimer(getStoredTimer());
  return [
    observeStore(store, selectPendingSleepTimer, handleChange),
    expiryTimer.cancelTimeout,
  ];
}
