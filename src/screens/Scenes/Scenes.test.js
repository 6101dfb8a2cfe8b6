import {screen} from '@testing-library/react-native';
import {openTab, pressButton, renderApp} from '../../../dev/testing/renderApp';

beforeEach(async () => {
  await renderApp();
  await openTab('Scenes');
});

test('marks ten presets as locked on the free tier', () => {
  expect(screen.getAllByRole('button', {name: /, locked$/})).toHaveLength(10);
});

test('opens Scene Detail for a free preset', async () => {
  await pressButton('Campfire');

  expect(screen.getByRole('button', {name: 'Start'})).toBeVisible();
});

test('opens Unlock for a locked preset', async () => {
  await pressButton('Storm, locked');

  expect(screen.getByRole('button', {name: /^Buy for /})).toBeVisible();
});
