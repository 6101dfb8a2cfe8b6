import {fireEvent, screen} from '@testing-library/react-native';
import {renderLiveShow, showControls} from '../../../dev/testing/liveShow';
import {
  advanceTime,
  applyEvent,
  performAccessibilityAction,
  pressButton,
  pressControl,
  queryButton,
} from '../../../dev/testing/renderApp';

const renderDarkScreen = () =>
  renderLiveShow('movie-night', {stored: {settings: {keepScreenDark: true}}});

test('shows only the Stop hint', async () => {
  await renderDarkScreen();

  expect(screen.getByRole('button')).toHaveTextContent(/Tap to show Stop$/);
});

test('hides the status bar', async () => {
  await renderDarkScreen();

  expect(screen.UNSAFE_queryAllByProps({statusBarHidden: true})).not.toEqual(
    [],
  );
});

test('shows the controls for 5 s after a tap', async () => {
  await renderDarkScreen();

  await pressButton('Show controls');
  await advanceTime(4800);
  expect(queryButton('Stop')).toBeOnTheScreen();
  await advanceTime(100);

  expect(queryButton('Stop')).toBeNull();
});

test('restarts the 5 s at each touch', async () => {
  await renderDarkScreen();
  await pressButton('Show controls');
  await advanceTime(4000);

  fireEvent(screen.getByText('Movie Night'), 'startShouldSetResponderCapture');
  await advanceTime(4000);

  expect(queryButton('Stop')).toBeOnTheScreen();
});

test("restarts the timeout at a screen reader's press", async () => {
  await renderLiveShow('beat-sync', {
    stored: {settings: {keepScreenDark: true}},
  });
  await showControls();
  await advanceTime(4000);

  await pressControl('radio', 'Chase');
  await advanceTime(4000);

  expect(queryButton('Stop')).toBeOnTheScreen();
});

test('does not turn dark under an open sheet', async () => {
  await renderDarkScreen();
  await pressButton('Show controls');

  await pressButton('Adjust the show');
  await advanceTime(6000);

  expect(screen.getByText('Intensity')).toBeOnTheScreen();
});

test('keeps the controls once Keep Screen Dark is turned off', async () => {
  await renderDarkScreen();
  await showControls();

  await pressControl('switch', 'Keep Screen Dark');
  await advanceTime(6000);

  expect(queryButton('Stop')).toBeOnTheScreen();
});

test('shows the controls for longer to a screen reader', async () => {
  await renderDarkScreen();

  await performAccessibilityAction(queryButton('Show controls'), 'activate');
  await advanceTime(15000);

  expect(queryButton('Stop')).toBeOnTheScreen();
});

test('stops the session from a screen-reader action', async () => {
  await renderDarkScreen();

  await performAccessibilityAction(queryButton('Show controls'), 'stop');

  expect(screen.getByText(/Nothing playing/)).toBeOnTheScreen();
});

test('closes when the session ends in the background', async () => {
  const {appLifecycle} = await renderDarkScreen();

  await applyEvent(() => appLifecycle.setState('background'));

  expect(queryButton('Beat Sync')).toBeOnTheScreen();
});

describe('with a sleep timer', () => {
  const getSwitch = () =>
    screen.getByRole('switch', {name: 'Keep Screen Dark'});

  async function submitTimerSheet(buttonName) {
    await pressButton('Sleep Timer');
    await pressButton(buttonName);
  }

  test('turns Keep Screen Dark off again when the timer is canceled', async () => {
    await renderLiveShow('movie-night');
    await submitTimerSheet('Start timer');
    expect(getSwitch()).toBeChecked();

    await submitTimerSheet('Cancel timer');

    expect(getSwitch()).not.toBeChecked();
  });

  test('keeps the controls once Keep Screen Dark is turned off', async () => {
    await renderLiveShow('movie-night');
    await submitTimerSheet('Start timer');

    await pressControl('switch', 'Keep Screen Dark');
    await advanceTime(6000);

    expect(queryButton('Stop')).toBeOnTheScreen();
  });

  test('keeps the setting when the switch is turned off for the timer', async () => {
    await renderDarkScreen();
    await showControls();
    await submitTimerSheet('Start timer');
    await pressControl('switch', 'Keep Screen Dark');

    await submitTimerSheet('Cancel timer');

    expect(getSwitch()).toBeChecked();
  });
});
