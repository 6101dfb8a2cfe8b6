import {screen} from '@testing-library/react-native';
import {
  pressButton,
  queryButton,
  renderApp,
} from '../../../../dev/testing/renderApp';

beforeEach(() => renderApp());

test('hides the screen from screen readers', async () => {
  await pressButton('Sleep Timer');

  expect(queryButton('Beat Sync')).toBeNull();
});

test('exposes the screen again once closed', async () => {
  await pressButton('Sleep Timer');

  await pressButton('Set timer');

  expect(queryButton('Beat Sync')).toBeOnTheScreen();
});

test('removes its content when unmounted before its opening animation', async () => {
  await pressButton('Sleep Timer');

  await pressButton('Set timer');

  expect(screen.queryByLabelText('Custom minutes')).toBeNull();
});
