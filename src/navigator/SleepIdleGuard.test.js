import {fireEvent, screen} from '@testing-library/react-native';
import {Keyboard} from 'react-native';
import {
  advanceTime,
  applyEvent,
  performAccessibilityAction,
  pressButton,
  pressControl,
  queryButton,
} from '../../dev/testing/renderApp';
import {submitCustomTimer} from '../../dev/testing/sleepTimer';

const IDLE_TIMEOUT_MS = 60000;

const queryDarkScreen = () => queryButton('Show controls');

async function pressDuringTimer(buttonName) {
  await submitCustomTimer('30');
  await pressButton(buttonName);
}

afterEach(() => jest.restoreAllMocks());

test.each(['Minimise', 'Lights in this show', 'Adjust the show'])(
  'shows the dark screen after "%s" and the idle timeout',
  async buttonName => {
    await pressDuringTimer(buttonName);

    await advanceTime(IDLE_TIMEOUT_MS);
    await advanceTime(5000);

    expect(queryDarkScreen()).toBeOnTheScreen();
  },
);

test('covers the Unlock screen that a link opened', async () => {
  const {deepLinks} = await submitCustomTimer('30');
  await applyEvent(() => deepLinks.openUrl('emberbeat://start/storm'));

  await advanceTime(IDLE_TIMEOUT_MS);

  expect(queryDarkScreen()).toBeOnTheScreen();
});

test('keeps the covered screen in the stack', async () => {
  await pressDuringTimer('Lights in this show');
  await advanceTime(IDLE_TIMEOUT_MS);

  await pressButton('Show controls');
  await pressButton('Minimise');

  expect(screen.getByText('Lights for Campfire')).toBeVisible();
});

test('restarts the timeout at a touch', async () => {
  await pressDuringTimer('Minimise');
  await advanceTime(IDLE_TIMEOUT_MS - 1000);

  fireEvent(screen.getByText('Set the mood'), 'startShouldSetResponderCapture');
  await advanceTime(2000);

  expect(queryDarkScreen()).toBeNull();
});

test.each([
  ['press', () => pressControl('tab', 'Settings')],
  [
    'slider adjustment',
    () =>
      performAccessibilityAction(
        screen.getByLabelText('Sensitivity'),
        'increment',
      ),
  ],
])("restarts the timeout at a screen reader's %s", async (_, performAction) => {
  await pressDuringTimer('Minimise');
  await advanceTime(IDLE_TIMEOUT_MS - 1000);

  await performAction();
  await advanceTime(2000);

  expect(queryDarkScreen()).toBeNull();
});

test('does not navigate while the keyboard is visible', async () => {
  await pressDuringTimer('Minimise');
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);

  await advanceTime(IDLE_TIMEOUT_MS);

  expect(queryDarkScreen()).toBeNull();
});

test('does not navigate with Keep Screen Dark off', async () => {
  await pressDuringTimer('Minimise');
  await pressControl('switch', 'Keep Screen Dark');

  await advanceTime(IDLE_TIMEOUT_MS);

  expect(queryButton('Open Campfire')).toBeVisible();
});
