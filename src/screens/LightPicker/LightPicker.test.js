import {fireEvent, screen} from '@testing-library/react-native';
import {createLight} from '../../../dev/lights.fake';
import {createNumberedLights, DEMO_LIGHTS} from '../../../dev/seeds/lights';
import {
  applyEvent,
  getButton,
  pressButton,
  pressControl,
  relaunchApp,
  renderApp,
} from '../../../dev/testing/renderApp';

async function openLightPicker(lights) {
  const services = await renderApp({
    stored: {enabledLights: []},
    fakes: {lights: {lights}},
  });
  await pressButton('0 lights');
  return services;
}

test.each([
  [{}, 'Lamp, Colour, Connected'],
  [{supportsColor: false}, 'Lamp, White only, Connected'],
  [
    {supportsColor: false, supportsBrightness: false},
    'Lamp, On or off only, Connected',
  ],
  [{reachable: false}, 'Lamp, Colour, Not responding'],
])('describes a light with %j', async (fields, expectedLabel) => {
  await openLightPicker([createLight({id: 'lamp', name: 'Lamp', ...fields})]);

  expect(screen.getByRole('checkbox')).toHaveAccessibleName(expectedLabel);
});

test('saves a toggle at once', async () => {
  const services = await openLightPicker(DEMO_LIGHTS);
  await pressControl('checkbox', /Bedside/);

  await relaunchApp(services);

  expect(getButton('Plays in: Bedroom')).toBeVisible();
});

test('selects a whole room', async () => {
  await openLightPicker(DEMO_LIGHTS);

  await pressButton('Select all, Bedroom');

  expect(screen.getAllByRole('checkbox', {checked: true})).toHaveLength(2);
});

test('selects lights with the same name separately', async () => {
  await openLightPicker(
    ['left', 'right'].map(id => createLight({id, name: 'Lamp'})),
  );

  await applyEvent(() => fireEvent.press(screen.getAllByRole('checkbox')[0]));

  expect(screen.getAllByRole('checkbox', {checked: true})).toHaveLength(1);
});

test('separates rooms with the same name in two homes', async () => {
  await openLightPicker(
    ['Flat', 'Cottage'].map(homeName =>
      createLight({id: homeName, roomName: 'Kitchen', homeName}),
    ),
  );

  expect(screen.getByText('Kitchen · Flat')).toBeVisible();
  expect(screen.getByText('Kitchen · Cottage')).toBeVisible();
});

test('virtualizes a list of 50 lights', async () => {
  await openLightPicker(createNumberedLights(50));

  expect(screen.getAllByRole('checkbox').length).toBeLessThan(20);
});

test('excludes a removed light from the count', async () => {
  const {lights} = await renderApp();

  await applyEvent(() => lights.setLights(DEMO_LIGHTS.slice(1)));

  expect(getButton('4 lights')).toBeVisible();
});

test('keeps the selection when the list is briefly empty at launch', async () => {
  const {lights} = await renderApp({fakes: {lights: {lights: []}}});

  await applyEvent(() => lights.setLights(DEMO_LIGHTS));

  expect(getButton('5 lights')).toBeVisible();
});
