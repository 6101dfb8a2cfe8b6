import {createRestartableTimer} from '../../utils/timers';

// One long timeout would fire late after timers had been suspended.
const POLL_INTERVAL_MS = 1000;

/**
 * Calls `onExpire` at an absolute deadline, and shows the countdown
 * notification until then. The timer works when notifications fail.
 */
export function createSleepTimer({notifications, onExpire}) {
  const pollTimer = createRestartableTimer(checkDeadline);
  let endsAt = null;

  const schedulePoll = () =>
    pollTimer.startTimeout(Math.min(endsAt - Date.now(), POLL_INTERVAL_MS));

  function checkDeadline() {
    if (Date.now() >= endsAt) {
      onExpire();
    } else {
      schedulePoll();
    }
  }

  function updateNotification() {
    const update =
      endsAt === null
        ? notifications.cancelCountdown()
        : notifications.showCountdown({endsAt});
    update.catch(() => {});
  }

  /** @param {?number} nextEndsAt Epoch milliseconds, or null to cancel. */
  function setDeadline(nextEndsAt) {
    if (nextEndsAt === endsAt) {
      return;
    }
    endsAt = nextEndsAt;
    updateNotification();
    if (endsAt === null) {
      pollTimer.cancelTimeout();
    } else {
      schedulePoll();
    }
  }

  async function requestNotificationPermission() {
    await notifications.requestPermission().catch(() => {});
    updateNotification();
  }

  return {setDeadline, requestNotificationPermission};
}
