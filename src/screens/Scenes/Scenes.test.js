import {screen} from '@testing-library/react-native';
import {
  getButton,
  openTab,
  pressButton,
  renderApp,
} from '../../../dev/testing/renderApp';

beforeEach(async () => {
  await renderApp();
  await openTab('Scenes');
});

test('marks ten presets as locked on the free tier', () => {
  expect(screen.getAllByRole('button', {name: /, locked$/})).toHaveLength(10);
});

test('opens Scene Detail for a free preset', async () => {
  await pressButton('Campfire');

  expect(getButton('Start')).toBeVisible();
});

test('opens Unlock for a locked preset', async () => {
  await pressButton('Storm, locked');

  expect(getButton(/^Buy for /)).toBeVisible();
});
