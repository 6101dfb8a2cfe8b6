import {screen} from '@testing-library/react-native';
import {
  applyEvent,
  getButton,
  pressButton,
  renderApp,
} from '../../../dev/testing/renderApp';

const renderWithAccess = accessStatus =>
  renderApp({fakes: {lights: {accessStatus}}});

test('replaces the app when home access is revoked', async () => {
  const {lights} = await renderApp();

  await applyEvent(() => lights.setAccessStatus('denied'));

  expect(screen.getByText("We can't see your lights")).toBeVisible();
  expect(screen.queryAllByRole('tab')).toEqual([]);
});

test('stops the session when home access is revoked', async () => {
  const {lights, microphone} = await renderApp();
  await pressButton('Beat Sync');

  await applyEvent(() => lights.setAccessStatus('denied'));

  expect(microphone.isCapturing()).toBe(false);
});

test.each([
  ['denied', 'Open Settings'],
  ['undetermined', 'Continue'],
])(
  'returns to the selected lights from status %s',
  async (status, buttonLabel) => {
    await renderWithAccess(status);

    await pressButton(buttonLabel);

    expect(getButton('5 lights')).toBeVisible();
  },
);

test('reports an unavailable home platform', async () => {
  await renderWithAccess('unavailable');

  expect(screen.getByText("Apple Home isn't available")).toBeVisible();
});
