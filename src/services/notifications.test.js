import notifee, {AuthorizationStatus} from '@notifee/react-native';
import {uses24HourClock} from 'react-native-localize';

import {createNotificationsService} from './notifications';

jest.mock('@notifee/react-native', () => ({
  AndroidImportance: {LOW: 2},
  AndroidVisibility: {PUBLIC: 1},
  AuthorizationStatus: {DENIED: 0, AUTHORIZED: 1, PROVISIONAL: 2},
  cancelDisplayedNotification: jest.fn(),
  createChannel: jest.fn(),
  displayNotification: jest.fn(),
  getNotificationSettings: jest.fn(async () => ({authorizationStatus: 1})),
  onBackgroundEvent: jest.fn(),
  requestPermission: jest.fn(),
}));
jest.mock('react-native-localize', () => ({uses24HourClock: jest.fn()}));

const START_TIME = new Date(2026, 0, 1, 22, 50).getTime();
const DURATION_MS = 15 * 60 * 1000;
const endsAt = START_TIME + DURATION_MS;

async function showTestCountdown() {
  await createNotificationsService().showCountdown({endsAt});
  return notifee.displayNotification.mock.lastCall?.[0];
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.setSystemTime(START_TIME);
});

test('registers a background event handler that resolves', async () => {
  createNotificationsService();

  const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;

  await expect(handleEvent({})).resolves.toBeUndefined();
});

test('counts down to endsAt on Android', async () => {
  expect((await showTestCountdown()).android).toMatchObject({
    showChronometer: true,
    chronometerDirection: 'down',
    timestamp: endsAt,
  });
});

test('expires at endsAt on Android', async () => {
  expect((await showTestCountdown()).android.timeoutAfter).toBe(DURATION_MS);
});

test.each([
  [true, '23:05'],
  [false, '11:05 pm'],
])(
  'states the local end time when uses24HourClock is %s',
  async (is24Hour, expectedTime) => {
    uses24HourClock.mockReturnValueOnce(is24Hour);

    expect((await showTestCountdown()).body).toContain(expectedTime);
  },
);

test('appears silently on iOS', async () => {
  const {ios} = await showTestCountdown();

  expect(ios.foregroundPresentationOptions).toMatchObject({
    banner: false,
    sound: false,
  });
});

test('shows nothing without permission', async () => {
  notifee.getNotificationSettings.mockResolvedValueOnce({
    authorizationStatus: AuthorizationStatus.DENIED,
  });

  expect(await showTestCountdown()).toBeUndefined();
});

test('shows nothing for an expired deadline', async () => {
  jest.setSystemTime(endsAt);

  expect(await showTestCountdown()).toBeUndefined();
});

test('cancels a countdown whose display is still pending', async () => {
  const {showCountdown, cancelCountdown} = createNotificationsService();

  await Promise.all([showCountdown({endsAt}), cancelCountdown()]);

  const display = notifee.displayNotification.mock;
  const cancel = notifee.cancelDisplayedNotification.mock;
  expect(cancel.lastCall).toEqual([display.lastCall[0].id]);
  expect(cancel.invocationCallOrder[0]).toBeGreaterThan(
    display.invocationCallOrder[0],
  );
});

test.each([
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
  ['DENIED', false],
])('resolves a permission request of %s to %s', async (status, expected) => {
  notifee.requestPermission.mockResolvedValueOnce({
    authorizationStatus: AuthorizationStatus[status],
  });

  expect(await createNotificationsService().requestPermission()).toBe(expected);
});

test('states that the fade needs the app in the foreground', async () => {
  expect((await showTestCountdown()).body).toMatch(/Emberbeat is open/);
});
