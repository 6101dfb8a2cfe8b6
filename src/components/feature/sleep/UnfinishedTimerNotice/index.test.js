import {screen} from '@testing-library/react-native';
import {pressButton, relaunchApp} from '../../../../../dev/testing/renderApp';
import {submitCustomTimer} from '../../../../../dev/testing/sleepTimer';

const queryNotice = () => screen.queryByText("Your sleep timer didn't finish");

let services;

beforeEach(async () => {
  services = await submitCustomTimer('30');
});

test('is shown after a relaunch during a sleep timer', async () => {
  await relaunchApp(services);

  expect(queryNotice()).toBeVisible();
});

test('is not shown while the timer runs', async () => {
  await pressButton('Minimise');

  expect(queryNotice()).toBeNull();
});

test('is not shown for a session that was stopped', async () => {
  await pressButton('Stop');

  await relaunchApp(services);

  expect(queryNotice()).toBeNull();
});

test.each(['Got it', 'Beat Sync'])(
  'is not shown again after "%s"',
  async buttonName => {
    await relaunchApp(services);
    await pressButton(buttonName);

    await relaunchApp(services);

    expect(queryNotice()).toBeNull();
  },
);
