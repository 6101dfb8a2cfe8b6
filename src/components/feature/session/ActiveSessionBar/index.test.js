import {screen} from '@testing-library/react-native';
import {
  renderLiveShow,
  renderMinimizedCampfire,
} from '../../../../../dev/testing/liveShow';
import {
  advanceTime,
  applyEvent,
  openTab,
  pressButton,
  queryButton,
} from '../../../../../dev/testing/renderApp';

const queryBar = () => queryButton('Open Campfire');

test('shows the light count on another tab', async () => {
  await renderMinimizedCampfire();

  await openTab('Scenes');

  expect(queryBar()).toHaveAccessibilityValue({text: '5 lights'});
});

test('reopens Live Show', async () => {
  await renderMinimizedCampfire();

  await pressButton('Open Campfire');

  expect(queryButton('Minimise')).toBeOnTheScreen();
});

test('restores the lights on Stop', async () => {
  const {lights} = await renderMinimizedCampfire();

  await pressButton('Stop Campfire');

  expect(lights.getState('sofa')).toMatchObject({brightness: 40, hue: null});
});

test('unmounts when the session ends', async () => {
  await renderMinimizedCampfire();

  await pressButton('Stop Campfire');

  expect(queryBar()).toBeNull();
});

test('reports a restore in progress', async () => {
  const {lights} = await renderMinimizedCampfire();
  lights.setErrorCode('sofa', 'timeout');

  await pressButton('Stop Campfire');

  expect(queryBar()).toHaveTextContent(/Putting your lights back…/);
});

test('reports a pause', async () => {
  const {audioSession} = await renderMinimizedCampfire();

  await applyEvent(() => audioSession.setInterrupted(true));

  expect(queryBar()).toHaveTextContent(/Paused/);
});

test('reports an unreachable light', async () => {
  const {lights} = await renderMinimizedCampfire();

  await applyEvent(() => lights.setReachable('corner', false));

  expect(queryBar()).toHaveTextContent(/1 light not responding/);
});

test('excludes a light that was powered off elsewhere', async () => {
  const {lights} = await renderMinimizedCampfire();
  await advanceTime(5000);

  await applyEvent(() => lights.setState('corner', {on: false}));
  await advanceTime(5000);

  expect(queryBar()).toHaveAccessibilityValue({text: '4 of 5 lights'});
});

test('counts down to the sleep deadline', async () => {
  await renderLiveShow('campfire');
  await pressButton('Sleep Timer');
  await pressButton('Start timer');
  await pressButton('Minimise');

  await advanceTime(1000);

  expect(screen.getByText('5 lights · off in 29:59')).toBeOnTheScreen();
});
