import notifee, {
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
} from '@notifee/react-native';
import {uses24HourClock} from 'react-native-localize';

import {formatClockTime} from '../utils/dates';
import {createTaskQueue} from '../utils/taskQueue';

const COUNTDOWN_ID = 'sleep-timer';
const COUNTDOWN_TITLE = 'Sleep timer';

async function displayCountdown(endsAt) {
  await notifee.createChannel({
    id: COUNTDOWN_ID,
    name: COUNTDOWN_TITLE,
    importance: AndroidImportance.LOW,
    badge: false,
    vibration: false,
  });
  const remainingMs = endsAt - Date.now();
  if (remainingMs <= 0) {
    return;
  }
  await notifee.displayNotification({
    id: COUNTDOWN_ID,
    title: COUNTDOWN_TITLE,
    // iOS notifications cannot count down, so the text gives the end time.
    body: `Your lights fade out at ${formatClockTime(endsAt, uses24HourClock())}, as long as Emberbeat is open.`,
    android: {
      channelId: COUNTDOWN_ID,
      smallIcon: 'ic_logo_monochrome',
      visibility: AndroidVisibility.PUBLIC,
      pressAction: {id: 'default'},
      autoCancel: false,
      showChronometer: true,
      chronometerDirection: 'down',
      timestamp: endsAt,
      timeoutAfter: remainingMs,
    },
    ios: {
      interruptionLevel: 'passive',
      foregroundPresentationOptions: {
        alert: false,
        badge: false,
        banner: false,
        list: true,
        sound: false,
      },
    },
  });
}

function isAuthorized({authorizationStatus}) {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** Creates the service for the sleep timer's silent countdown notification. */
export function createNotificationsService() {
  // Serializes calls, so that cancelCountdown runs after a pending display.
  const enqueueTask = createTaskQueue();

  // Notifee requires a handler, although no background event needs an action.
  notifee.onBackgroundEvent(async () => {});

  return {
    /** @returns {Promise<boolean>} Whether notifications are allowed. */
    async requestPermission() {
      return isAuthorized(
        await notifee.requestPermission({
          alert: true,
          badge: false,
          carPlay: false,
          sound: false,
        }),
      );
    },

    /** Does nothing without permission. `endsAt` is in epoch milliseconds. */
    showCountdown: ({endsAt}) =>
      enqueueTask(async () => {
        if (isAuthorized(await notifee.getNotificationSettings())) {
          await displayCountdown(endsAt);
        }
      }),

    cancelCountdown: () =>
      enqueueTask(() => notifee.cancelDisplayedNotification(COUNTDOWN_ID)),
  };
}
