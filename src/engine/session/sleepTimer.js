import {createRestartableTimer} from '../../utils/timers';

// One long timeout would fire late after timers had been suspended.
const POLL_INTERVAL_MS = 1000;

/**
 * Calls `onExpire` at an absolute deadline, and shows the countdown
 * notification until then. The timer works when notifications fail.
 */
export function createSleepTimer({services, wallClock, onExpire}) {
  const {notifications, logger} = services;
  const pollTimer = createRestartableTimer(checkDeadline);
  let endsAt = null;

  const schedulePoll = () =>
    pollTimer.startTimeout(Math.min(endsAt - Date.now(), POLL_INTERVAL_MS));

  function checkDeadline() {
    // Reading the clock moves `endsAt` after a jump.
    const now = wallClock.readTime();
    if (now >= endsAt) {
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
    update.catch(error =>
      logger.logError('notifications.updateCountdown', error),
    );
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
    await notifications
      .requestPermission()
      .catch(error =>
        logger.logError('notifications.requestPermission', error),
      );
    updateNotification();
  }

  // Cancels the notification of a process that was killed before its deadline.
  updateNotification();

  return {setDeadline, requestNotificationPermission};
}
