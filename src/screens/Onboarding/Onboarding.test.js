import {screen} from '@testing-library/react-native';
import {createLight} from '../../../dev/lights.fake';
import {createNumberedLights} from '../../../dev/seeds/lights';
import {
  advanceTime,
  applyEvent,
  pressButton,
  relaunchApp,
  renderApp,
} from '../../../dev/testing/renderApp';

const renderFirstLaunch = ({lights, microphone} = {}) =>
  renderApp({
    stored: null,
    fakes: {
      lights: {accessStatus: 'undetermined', ...lights},
      microphone: {permissionStatus: 'undetermined', ...microphone},
    },
  });

async function openLightSelectionStep(fakeOptions) {
  const services = await renderFirstLaunch(fakeOptions);
  await pressButton('Continue');
  await pressButton('Continue');
  return services;
}

test('requests no permission before the user continues', async () => {
  const {lights, microphone} = await renderFirstLaunch();

  expect(await lights.getAccessStatus()).toBe('undetermined');
  expect(await microphone.getPermissionStatus()).toBe('undetermined');
});

test('requests home access before microphone access', async () => {
  const {lights, microphone} = await renderFirstLaunch();

  await pressButton('Continue');

  expect(await lights.getAccessStatus()).toBe('granted');
  expect(await microphone.getPermissionStatus()).toBe('undetermined');
});

test('shows the photosensitivity notice', async () => {
  await renderFirstLaunch();

  await pressButton('Continue');

  expect(screen.getByText(/photosensitive/)).toBeVisible();
});

test('blocks the app when home access is denied', async () => {
  await renderFirstLaunch({lights: {accessRequestResult: 'denied'}});

  await pressButton('Continue');

  expect(screen.getByRole('button', {name: 'Open Settings'})).toBeVisible();
});

test('reports a home access request that fails', async () => {
  const {lights} = await renderFirstLaunch();
  jest.spyOn(lights, 'requestAccess').mockRejectedValue(new Error('timeout'));

  await pressButton('Continue');

  expect(screen.getByText(/Couldn't reach Apple Home/)).toBeOnTheScreen();
});

test('continues at the microphone step once home access is granted', async () => {
  const {lights} = await renderFirstLaunch({lights: {accessStatus: 'denied'}});

  await applyEvent(() => lights.setAccessStatus('granted'));

  expect(screen.getByText(/Allow the microphone/)).toBeVisible();
});

test('keeps its step while home access is revoked', async () => {
  const {lights} = await openLightSelectionStep();

  await applyEvent(() => lights.setAccessStatus('denied'));
  await applyEvent(() => lights.setAccessStatus('granted'));

  expect(screen.getByText('We found 7 lights')).toBeVisible();
});

test('continues when microphone access is denied', async () => {
  await openLightSelectionStep({
    microphone: {permissionRequestResult: 'denied'},
  });

  expect(screen.getByText('We found 7 lights')).toBeVisible();
});

test('selects the lights of one room by default', async () => {
  await openLightSelectionStep();

  expect(screen.getAllByRole('checkbox', {checked: true})).toHaveLength(5);
});

test('lists the largest room of the primary home first, selected', async () => {
  const createRoom = (roomName, lightCount, fields) =>
    Array.from({length: lightCount}, (_value, index) =>
      createLight({
        id: `${roomName} ${index}`,
        name: roomName,
        roomName,
        ...fields,
      }),
    );
  const lights = [
    ...createRoom('Bedroom', 6, {homeName: 'Cottage', isPrimaryHome: false}),
    ...createRoom('Hall', 1),
    ...createRoom('Lounge', 2),
  ];

  await openLightSelectionStep({lights: {lights}});

  const [firstRow] = screen.getAllByRole('checkbox');
  expect(firstRow).toHaveAccessibleName(/^Lounge/);
  expect(firstRow).toBeChecked();
  expect(screen.getByRole('button', {name: 'Use 2 lights'})).toBeVisible();
});

test('blinks a light that is not selected', async () => {
  const {lights} = await openLightSelectionStep();

  await pressButton('Blink Bedside');
  await advanceTime(200);

  expect(lights.getState('bedside').brightness).toBe(100);
});

test('names the home app when the light list is empty', async () => {
  await openLightSelectionStep({lights: {lights: []}});

  expect(
    screen.getByText(/Add your lights in the Apple Home app/),
  ).toBeVisible();
});

test('selects a room when the lights arrive late', async () => {
  const {lights} = await openLightSelectionStep({lights: {lights: []}});

  await applyEvent(() => lights.setLights(createNumberedLights(3)));

  expect(screen.getByRole('button', {name: 'Use 3 lights'})).toBeVisible();
});

test('does not run again after a relaunch', async () => {
  const services = await openLightSelectionStep();
  await pressButton('Use 5 lights');

  await relaunchApp(services);

  expect(screen.getByRole('button', {name: 'Beat Sync'})).toBeVisible();
});
