import {screen} from '@testing-library/react-native';
import {openTab, pressButton, renderApp} from '../../../dev/testing/renderApp';
import {version} from '../../../package.json';

async function openAbout() {
  const services = await renderApp();
  await openTab('Settings');
  await pressButton('About');
  return services;
}

test('shows the version', async () => {
  await openAbout();

  expect(screen.getByText(`Version ${version}`)).toBeVisible();
});

test('shares the logged errors', async () => {
  const {logger, shareSheet} = await openAbout();
  logger.logError('billing.buy', new Error('Store failure'));

  await pressButton('Share diagnostics');

  expect(shareSheet.sharedTexts).toEqual([
    expect.stringContaining('billing.buy'),
  ]);
});

test('shows a toast when the share sheet fails', async () => {
  const {shareSheet} = await openAbout();
  jest
    .spyOn(shareSheet, 'shareText')
    .mockRejectedValue(new Error('No activity'));

  await pressButton('Share diagnostics');

  expect(screen.getByText(/Couldn't share the diagnostics/)).toBeOnTheScreen();
});
