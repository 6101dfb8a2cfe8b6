import {screen} from '@testing-library/react-native';
import {openTab, pressButton, renderApp} from '../../../dev/testing/renderApp';
import {version} from '../../../package.json';

test('shows the version', async () => {
  await renderApp();
  await openTab('Settings');

  await pressButton('About');

  expect(screen.getByText(`Version ${version}`)).toBeVisible();
});
