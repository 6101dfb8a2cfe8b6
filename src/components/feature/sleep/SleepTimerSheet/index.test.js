import {screen} from '@testing-library/react-native';
import {
  leaveAndReturn,
  moveWallClock,
} from '../../../../../dev/testing/deviceEvents';
import {renderLiveShow} from '../../../../../dev/testing/liveShow';
import {
  advanceTime,
  pressButton,
  pressControl,
  queryButton,
  relaunchApp,
  renderApp,
  typeText,
} from '../../../../../dev/testing/renderApp';
import {
  renderCampfire,
  submitCustomTimer,
} from '../../../../../dev/testing/sleepTimer';

const HOUR_MS = 60 * 60 * 1000;

test('rejects a duration outside the range', async () => {
  const {notifications} = await submitCustomTimer('241');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Enter whole minutes, from 5 to 240',
  );
  expect(notifications.getCountdown()).toBeNull();
});

test('clears the error when a step corrects the duration', async () => {
  await submitCustomTimer('2');

  await pressButton('5 minutes more');

  expect(screen.getByLabelText('Custom minutes')).toHaveDisplayValue('5');
  expect(screen.queryByRole('alert')).toBeNull();
});

test('shows no error for the first digit of a duration', async () => {
  await renderApp();
  await pressButton('Sleep Timer');

  await typeText('Custom minutes', '1');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('keeps the end time current while the sheet is open', async () => {
  jest.setSystemTime(new Date(2027, 0, 8, 23, 41, 58));
  await renderCampfire();
  await pressButton('Sleep Timer');
  expect(screen.getByText('Lights off at 12:11 am')).toBeOnTheScreen();

  await advanceTime(2000);

  expect(screen.getByText('Lights off at 12:12 am')).toBeOnTheScreen();
});

test("states the end time in the phone's 24-hour format", async () => {
  jest.setSystemTime(new Date(2027, 0, 8, 21, 41));
  await renderLiveShow('campfire', {fakes: {clock: {is24Hour: true}}});

  await pressButton('Sleep Timer');

  expect(screen.getByText('Lights off at 22:11')).toBeOnTheScreen();
});

test('changes a running timer', async () => {
  await submitCustomTimer('20');

  await pressButton('Sleep Timer');
  await pressControl('radio', '90 minutes');
  await pressButton('Change timer');

  expect(screen.getByText('Off in 1:30:00')).toBeOnTheScreen();
});

test('shows the countdown on Home', async () => {
  await submitCustomTimer('20');

  await pressButton('Minimise');

  expect(screen.getByText('Off in 20:00')).toBeOnTheScreen();
});

test('cancels a running timer from Home', async () => {
  await submitCustomTimer('20');
  await pressButton('Minimise');

  await pressButton('Sleep Timer');
  await pressButton('Cancel timer');
  await advanceTime(1000);

  expect(queryButton('Sleep Timer')).toHaveAccessibilityValue({text: 'Off'});
});

test('starts a timer that was set before the session at Start', async () => {
  await renderApp();
  await pressButton('Sleep Timer');
  await pressControl('radio', '15 minutes');
  await pressButton('Set timer');
  await advanceTime(3000);

  await pressButton('Beat Sync');

  expect(screen.getByText('Off in 15:00')).toBeOnTheScreen();
});

test('darkens the screen when a timer is started from Home', async () => {
  await renderCampfire();
  await pressButton('Minimise');

  await pressButton('Sleep Timer');
  await pressButton('Start timer');

  expect(screen.getByText('Tap to show Stop')).toBeOnTheScreen();
});

test('keeps a running deadline when no duration is chosen', async () => {
  await submitCustomTimer('30');
  await advanceTime(3000);

  await pressButton('Sleep Timer');
  await pressButton('Change timer');

  expect(screen.getByText('Off in 29:57')).toBeOnTheScreen();
});

test('restarts a running timer when its duration is chosen again', async () => {
  await submitCustomTimer('30');
  await advanceTime(3000);

  await pressButton('Sleep Timer');
  await pressControl('radio', '30 minutes');
  await pressButton('Change timer');

  expect(screen.getByText('Off in 30:00')).toBeOnTheScreen();
});

test('keeps the last duration across a relaunch', async () => {
  await relaunchApp(await submitCustomTimer('45'));

  await pressButton('Sleep Timer');

  expect(screen.getByLabelText('Custom minutes')).toHaveDisplayValue('45');
});

describe('a pending timer', () => {
  async function setPendingTimer() {
    const services = await renderApp();
    await pressButton('Sleep Timer');
    await pressButton('Set timer');
    // The storage write is coalesced.
    await advanceTime(1000);
    return services;
  }

  test.each([
    [11, '30 min'],
    [12, 'Off'],
  ])('at a relaunch %i hours later reads %s', async (hourCount, text) => {
    const services = await setPendingTimer();

    moveWallClock(hourCount * HOUR_MS);
    await relaunchApp(services);

    expect(queryButton('Sleep Timer')).toHaveAccessibilityValue({text});
  });

  test('starts with the first session after a relaunch', async () => {
    await relaunchApp(await setPendingTimer());

    await pressButton('Beat Sync');

    expect(screen.getByText('Off in 30:00')).toBeOnTheScreen();
  });

  test('expires during a day in the background', async () => {
    await leaveAndReturn(await setPendingTimer(), 24 * HOUR_MS);

    expect(queryButton('Sleep Timer')).toHaveAccessibilityValue({text: 'Off'});
  });
});
