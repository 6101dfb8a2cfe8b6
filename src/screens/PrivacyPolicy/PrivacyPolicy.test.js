import {screen} from '@testing-library/react-native';
import {
  openFromSettings,
  pressButton,
  queryButton,
  renderApp,
} from '../../../dev/testing/renderApp';

async function openPrivacyPolicy(fakes) {
  const services = await renderApp({fakes});
  await openFromSettings('About');
  await pressButton('Privacy policy');
  return services;
}

test.each(['How long data is kept', 'Deleting your data'])(
  'has the section "%s"',
  async name => {
    await openPrivacyPolicy();

    expect(screen.getByRole('heading', {name})).toBeOnTheScreen();
  },
);

test("omits the other platform's sections", async () => {
  await openPrivacyPolicy();

  expect(screen.queryByText(/Google/)).toBeNull();
});

test('opens the configured web page', async () => {
  const {support} = await openPrivacyPolicy();

  await pressButton('Read this on the web');

  expect(support.openedUrls).toEqual([support.privacyPolicyUrl]);
});

test('shows the URL when no browser opens', async () => {
  const {support} = await openPrivacyPolicy();
  jest.spyOn(support, 'openUrl').mockRejectedValue(new Error('No activity'));

  await pressButton('Read this on the web');

  expect(
    screen.getByText(`Couldn't open ${support.privacyPolicyUrl}`),
  ).toBeOnTheScreen();
});

test('has no link in a build without the URL', async () => {
  await openPrivacyPolicy({support: {privacyPolicyUrl: null}});

  expect(queryButton('Read this on the web')).toBeNull();
});
