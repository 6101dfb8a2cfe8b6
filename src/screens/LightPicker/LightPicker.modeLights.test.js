import {screen} from '@testing-library/react-native';
import {openStartLink} from '../../../dev/testing/deviceEvents';
import {recordWrites} from '../../../dev/testing/engine/testEngine';
import {
  advanceTime,
  pressButton,
  pressControl,
  queryButton,
  relaunchApp,
  renderApp,
} from '../../../dev/testing/renderApp';

const renderWithCampfireLights = (lightIds, stored) =>
  renderApp({
    stored: {modeSettings: {byModeId: {campfire: {lightIds}}}, ...stored},
  });

async function openCampfirePicker() {
  await pressButton('Campfire');
  await pressButton(/^Plays in/);
}

async function runShortcut({deepLinks}, modeId) {
  await openStartLink(deepLinks, modeId);
  await advanceTime(2000);
}

const listWrittenIds = writes => [
  ...new Set(writes.map(write => write.lightId)),
];

test('keeps the lights of a mode across a relaunch', async () => {
  const services = await renderApp();
  await openCampfirePicker();
  await pressButton('Clear, Living Room');
  await pressButton('Select all, Bedroom');
  await advanceTime(600);

  await relaunchApp(services);
  await pressButton('Campfire');

  expect(queryButton('Plays in: Bedroom')).toBeOnTheScreen();
});

test('applies a toggle to that mode only', async () => {
  await renderApp();
  await openCampfirePicker();

  await pressControl('checkbox', /^Bedside/);
  await pressButton('Use 6 lights');
  await pressButton('Back');
  await pressButton('Movie Night');

  expect(queryButton('Plays in: Living Room')).toBeOnTheScreen();
});

test('returns a mode to the enabled lights', async () => {
  await renderWithCampfireLights(['bedside']);
  await openCampfirePicker();

  await pressControl('radio', 'My usual lights');
  await pressButton('Use 5 lights');

  expect(queryButton('Plays in: Living Room')).toBeOnTheScreen();
});

test('keeps the lights of a mode across two switches of scope', async () => {
  await renderWithCampfireLights(['bedside']);
  await openCampfirePicker();

  await pressControl('radio', 'My usual lights');
  await pressControl('radio', 'Only for this scene');

  expect(screen.getByRole('checkbox', {checked: true})).toHaveAccessibleName(
    /^Bedside/,
  );
});

test('enables the first lights that are chosen for any mode', async () => {
  const services = await renderApp({stored: {enabledLights: []}});
  await runShortcut(services, 'campfire');

  await pressControl('checkbox', /^Sofa/);
  await pressControl('checkbox', /^Shelf/);

  expect(screen.getByRole('radio', {name: 'My usual lights'})).toBeChecked();
});

describe('a shortcut', () => {
  test.each([
    ['other lights are enabled', {}],
    ['no light is enabled', {enabledLights: []}],
  ])(
    'writes only to the lights of its mode when %s',
    async (_title, stored) => {
      const services = await renderWithCampfireLights(['bedside'], stored);
      const writes = recordWrites(services.lights);

      await runShortcut(services, 'campfire');

      expect(listWrittenIds(writes)).toEqual(['bedside']);
    },
  );

  test('reports lightIds that are absent from the light list', async () => {
    const services = await renderWithCampfireLights(['removed']);

    await runShortcut(services, 'campfire');

    expect(
      screen.getByText("Can't find the lights you chose"),
    ).toBeOnTheScreen();
  });

  test('starts on the enabled lights once they replace missing ones', async () => {
    const services = await renderWithCampfireLights(['removed']);
    const writes = recordWrites(services.lights);
    await runShortcut(services, 'campfire');

    await pressControl('radio', 'My usual lights');
    await pressButton('Start Campfire');
    await advanceTime(3000);

    expect(listWrittenIds(writes)).toHaveLength(5);
  });
});

test.each([
  ['Live Show', []],
  ['Home', ['Stop']],
])(
  'edits the empty lightIds of a mode from %s',
  async (_title, buttonNames) => {
    await renderApp();
    await pressButton('Beat Sync');
    await pressButton('Lights in this show');
    await pressButton('Clear, Living Room');
    for (const name of ['Done', ...buttonNames]) {
      await pressButton(name);
    }

    await pressButton('Choose lights');

    expect(screen.getByText('Lights for Beat Sync')).toBeVisible();
  },
);
