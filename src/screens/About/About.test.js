import {screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {
  openFromSettings,
  openTab,
  pressButton,
  queryButton,
  renderApp,
} from '../../../dev/testing/renderApp';
import {version} from '../../../package.json';

async function openAbout(fakes) {
  const services = await renderApp({fakes});
  await openFromSettings('About');
  return services;
}

afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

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

test.each([
  ['ios', /our server.*Branch.*first open.*tracking off.*App Store receipt/],
  ['android', /Google Home.*ML Kit.*our server.*Branch/],
])('names each recipient of data on %s', async (os, expectedText) => {
  await renderApp();
  await openTab('Settings');
  jest.replaceProperty(Platform, 'OS', os);

  await pressButton('About');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('Contact us', () => {
  test('starts an email that holds the support code', async () => {
    const {support} = await openAbout();

    await pressButton(/^Contact us/);

    const url = decodeURIComponent(support.openedUrls[0]);
    expect(url).toMatch(/^mailto:support@example\.com\?/);
    expect(url).toMatch(/Support code: [0-9a-f-]{36}$/);
  });

  test('shows the address when no mail app opens', async () => {
    const {support} = await openAbout();
    jest.spyOn(support, 'openUrl').mockRejectedValue(new Error('No activity'));

    await pressButton(/^Contact us/);

    expect(screen.getByText(/Write to support@example\.com/)).toBeOnTheScreen();
  });

  test('is absent from a build without the address', async () => {
    await openAbout({support: {emailAddress: null}});

    expect(queryButton(/^Contact us/)).toBeNull();
  });
});
