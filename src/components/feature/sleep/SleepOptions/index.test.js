import {screen} from '@testing-library/react-native';
import {leaveAndReturn} from '../../../../../dev/testing/deviceEvents';
import {
  advanceTime,
  applyEvent,
  pressButton,
  pressControl,
  queryButton,
  relaunchApp,
  renderApp,
} from '../../../../../dev/testing/renderApp';
import {submitCustomTimer} from '../../../../../dev/testing/sleepTimer';

const END_EARLY = {endsEarlyOnLeave: true};

const listCheckedLabels = () =>
  ['Off', 'Night light', 'Put lights back', 'End early'].filter(name =>
    screen.queryByRole('radio', {name, checked: true}),
  );

async function openSheet(settings) {
  const services = await renderApp({stored: {settings}});
  await pressButton('Sleep Timer');
  return services;
}

async function lockPhone({appLifecycle}) {
  await applyEvent(() => appLifecycle.setState('inactive'));
  await applyEvent(() => appLifecycle.setState('background'));
}

test('defaults to Off and Put lights back', async () => {
  await openSheet();

  expect(listCheckedLabels()).toEqual(['Off', 'Put lights back']);
});

test('keeps both choices across a relaunch', async () => {
  const services = await openSheet();
  await pressControl('radio', 'Night light');
  await pressControl('radio', 'End early');
  await advanceTime(1000);

  await relaunchApp(services);
  await pressButton('Sleep Timer');

  expect(listCheckedLabels()).toEqual(['Night light', 'End early']);
});

test.each([
  [{}, /^Locking puts your lights back/],
  [{restoreOnExit: false}, 'Locking leaves your lights on'],
  [END_EARLY, 'Locking turns your lights off'],
  [
    {...END_EARLY, endsWithNightLight: true},
    'Locking skips to the night light',
  ],
])('describes the effect of locking for %j', async (settings, expected) => {
  await openSheet(settings);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('restores the lights on a lock by default', async () => {
  const services = await submitCustomTimer('30');

  await lockPhone(services);

  expect(services.lights.getState('sofa')).toMatchObject({
    on: true,
    brightness: 40,
  });
});

test('applies End early to a running timer', async () => {
  const services = await submitCustomTimer('30');
  await pressButton('Sleep Timer');
  await pressControl('radio', 'End early');

  await lockPhone(services);

  expect(services.lights.getState('sofa').on).toBe(false);
});

test('offers Resume after an early end', async () => {
  const services = await submitCustomTimer('30', {settings: END_EARLY});

  await leaveAndReturn(services, 60000);

  expect(queryButton('Resume Campfire')).toBeVisible();
});

test('names the night light in the countdown', async () => {
  await submitCustomTimer('30', {settings: {endsWithNightLight: true}});

  expect(screen.getByText('Night light in 30:00')).toBeOnTheScreen();
});
