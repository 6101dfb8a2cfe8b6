import {screen} from '@testing-library/react-native';
import {
  advanceTime,
  pressButton,
  relaunchApp,
} from '../../../../../dev/testing/renderApp';
import {renderCampfire} from '../../../../../dev/testing/sleepTimer';

const renderFirstSession = () =>
  renderCampfire({settings: {hasSeenLeaveNotice: false}});

const queryNotice = () => screen.queryByText(/^Leaving the app/);

test('appears in the first session', async () => {
  await renderFirstSession();

  expect(queryNotice()).toBeVisible();
});

test('closes on Got it', async () => {
  await renderFirstSession();

  await pressButton('Got it');

  expect(queryNotice()).toBeNull();
});

test('does not appear again after a relaunch', async () => {
  const services = await renderFirstSession();
  await advanceTime(1000);
  await relaunchApp(services);

  await pressButton('Beat Sync');

  expect(queryNotice()).toBeNull();
});
