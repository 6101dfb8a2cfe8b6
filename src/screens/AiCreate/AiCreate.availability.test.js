import {screen} from '@testing-library/react-native';
import {DOWNLOAD_DURATION_MS} from '../../../dev/sceneai.fake';
import {
  openAiCreate,
  submitMood,
  waitForReply,
} from '../../../dev/testing/aiCreate';
import {leaveAndReturn} from '../../../dev/testing/deviceEvents';
import {
  advanceTime,
  applyEvent,
  getButton,
  pressButton,
} from '../../../dev/testing/renderApp';
import {AVAILABILITY_TIMEOUT_MS} from '../../constants/sceneAi';

const openWithAvailability = (availability, replyMode) =>
  openAiCreate({fakes: {sceneAi: {availability, replyMode}}});

test('acceptance check 6: Generate is disabled without on-device AI', async () => {
  await openWithAvailability('unsupported');

  expect(screen.getByText('AI Create is unavailable')).toBeVisible();
  expect(getButton('Generate')).toBeDisabled();
});

test('offers the presets on an unsupported phone', async () => {
  await openWithAvailability('unsupported');

  await pressButton('Browse scenes');

  expect(screen.getByRole('tab', {name: 'Scenes'})).toBeSelected();
});

test('hides the mood field on an unsupported phone', async () => {
  await openWithAvailability('unsupported');

  expect(screen.queryByLabelText('Mood')).toBeNull();
});

test('does not suggest reconnecting on an unsupported phone', async () => {
  const {network} = await openWithAvailability('unsupported');

  await applyEvent(() => network.setState('offline'));

  expect(screen.queryByText("You're offline")).toBeNull();
});

test.each([
  ['disabled', 'Apple Intelligence is off'],
  ['downloadable', 'One download to go'],
  ['downloading', "Downloading your phone's AI"],
])(
  'explains why Generate is disabled when %s',
  async (availability, expected) => {
    await openWithAvailability(availability);

    expect(screen.getByText(expected)).toBeVisible();
    expect(getButton('Generate')).toBeDisabled();
  },
);

test('explains why Generate is disabled when offline', async () => {
  await openAiCreate({fakes: {network: {state: 'offline'}}});

  expect(screen.getByText("You're offline")).toBeVisible();
  expect(getButton('Generate')).toBeDisabled();
});

test('enables Generate on reconnect', async () => {
  const {network} = await openAiCreate({fakes: {network: {state: 'offline'}}});

  await applyEvent(() => network.setState('online'));

  expect(getButton('Generate')).toBeEnabled();
});

test('enables Generate after the download', async () => {
  await openWithAvailability('downloadable');

  await pressButton('Download');
  await advanceTime(DOWNLOAD_DURATION_MS);

  expect(getButton('Generate')).toBeEnabled();
});

test('offers to retry a failed download', async () => {
  await openWithAvailability('downloadable', 'error');

  await pressButton('Download');
  await advanceTime(DOWNLOAD_DURATION_MS);

  expect(getButton('Download again')).toBeEnabled();
});

test('polls a download that the system started', async () => {
  const {sceneAi} = await openWithAvailability('downloading');

  sceneAi.setAvailability('available');
  await advanceTime(DOWNLOAD_DURATION_MS);

  expect(getButton('Generate')).toBeEnabled();
});

test('rechecks availability on return to the app', async () => {
  const {sceneAi, appLifecycle} = await openWithAvailability('disabled');

  sceneAi.setAvailability('available');
  await leaveAndReturn({appLifecycle});

  expect(getButton('Generate')).toBeEnabled();
});

test('rechecks availability after a failed request', async () => {
  const {sceneAi} = await openAiCreate();
  sceneAi.setAvailability('disabled');

  await submitMood();
  await waitForReply();

  expect(screen.getByText('Apple Intelligence is off')).toBeVisible();
});

test('does not suggest a retry once the model is unavailable', async () => {
  const {sceneAi} = await openAiCreate();
  sceneAi.setAvailability('disabled');

  await submitMood();
  await waitForReply();

  expect(screen.queryByText(/try again$/)).toBeNull();
});

test('recovers from a failed availability check', async () => {
  const {sceneAi, appLifecycle} = await openAiCreate();
  jest
    .spyOn(sceneAi, 'getAvailability')
    .mockRejectedValueOnce(new Error('Service disconnected'));
  await leaveAndReturn({appLifecycle});

  await pressButton('Check again');

  expect(getButton('Generate')).toBeEnabled();
});

describe('an availability check that hangs', () => {
  test('shows a waiting message', async () => {
    await openWithAvailability('unresponsive');

    await advanceTime(AVAILABILITY_TIMEOUT_MS / 2);

    expect(screen.getByText("Checking your phone's AI…")).toBeVisible();
  });

  test('can be repeated after its timeout', async () => {
    const {sceneAi} = await openWithAvailability('unresponsive');
    await advanceTime(AVAILABILITY_TIMEOUT_MS);
    sceneAi.setAvailability('available');

    await pressButton('Check again');

    expect(getButton('Generate')).toBeEnabled();
  });
});

test.each([
  ['unsupported', {sceneAi: {availability: 'unsupported'}}],
  ['disabled', {sceneAi: {availability: 'disabled'}}],
  ['offline', {network: {state: 'offline'}}],
])('builds a scene in the editor when %s', async (_title, fakes) => {
  await openAiCreate({fakes});

  await pressButton('Build it yourself');
  await pressButton('Save');

  expect(screen.getByLabelText('Evening Tide, Today')).toBeVisible();
});
