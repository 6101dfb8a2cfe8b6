import {screen} from '@testing-library/react-native';
import {createSavedScene} from '../../../dev/seeds/scenes';
import {createStoredItems} from '../../../dev/seeds/storedItems';
import {loadStoredState} from '../../../dev/testing/loadRuntime';
import {
  advanceTime,
  getButton,
  pressButton,
  relaunchApp,
  renderApp,
} from '../../../dev/testing/renderApp';
import {SLOW_READ_MS} from '../../stores/persistence';

const ERROR_TITLE = "We can't open your saved data";
const RESET_LABEL = 'Reset and continue';
const ITEMS = createStoredItems({
  isUnlocked: true,
  scenes: [createSavedScene({id: 'saved'})],
});
const CORRUPT_ITEMS = {...ITEMS, 'persist:scenes': '{corrupt'};

const renderWithStorage = storage =>
  renderApp({fakes: {storage: {items: ITEMS, ...storage}}});

async function pressAndWaitForReads(label) {
  await pressButton(label);
  await advanceTime(SLOW_READ_MS);
}

async function confirmReset() {
  await pressAndWaitForReads('Start fresh');
  await pressAndWaitForReads(RESET_LABEL);
}

test('replaces the launch screen after a read error', async () => {
  const {splashScreen} = await renderWithStorage({isReadFailing: true});

  expect(screen.getByText(ERROR_TITLE)).toBeVisible();
  expect(splashScreen.isVisible()).toBe(false);
});

test('opens the stored data when Try again succeeds', async () => {
  const {storage} = await renderWithStorage({isReadFailing: true});
  storage.setFaults({});

  await pressButton('Try again');

  expect(getButton('5 lights')).toBeVisible();
});

test('starts the launch link when Try again succeeds', async () => {
  const {storage} = await renderApp({
    fakes: {
      storage: {isReadFailing: true},
      deepLinks: {initialUrl: 'emberbeat://start/campfire'},
    },
  });
  storage.setFaults({});

  await pressButton('Try again');

  expect(screen.getByRole('heading', {name: 'Campfire'})).toBeVisible();
});

test('appears when a read is slow', async () => {
  await renderWithStorage({readDelayMs: 12000});

  await advanceTime(9000);

  expect(screen.getByText(ERROR_TITLE)).toBeVisible();
});

test('closes when the slow read completes', async () => {
  await renderWithStorage({readDelayMs: 12000});
  await advanceTime(9000);

  await advanceTime(3000);

  expect(screen.queryByText(ERROR_TITLE)).toBeNull();
});

test('reports a failed retry', async () => {
  await renderWithStorage({isReadFailing: true});

  await pressButton('Try again');

  expect(screen.getByText(/That didn't work/)).toBeVisible();
});

describe('readable data is kept', () => {
  const EXPECTED_STATE = {
    scenes: {ids: ['saved']},
    entitlement: {unlocked: true},
    settings: {hasCompletedOnboarding: true},
  };

  test.each([
    ['take 14 s', {readDelayMs: 14000}, {readDelayMs: 14000}],
    ['fail once', {isReadFailing: true}, {}],
  ])(
    'on Start fresh when reads %s',
    async (_description, faults, laterFaults) => {
      const {storage} = await renderWithStorage(faults);
      await advanceTime(SLOW_READ_MS);
      storage.setFaults(laterFaults);

      await pressAndWaitForReads('Start fresh');
      await advanceTime(14000);

      expect(screen.getByLabelText('Storm')).toBeOnTheScreen();
      expect(await loadStoredState(storage)).toMatchObject(EXPECTED_STATE);
    },
  );

  test('when reads recover before the reset is confirmed', async () => {
    const {storage} = await renderWithStorage({isReadFailing: true});
    await pressButton('Start fresh');
    storage.setFaults({});

    await pressAndWaitForReads(RESET_LABEL);

    expect(await loadStoredState(storage)).toMatchObject(EXPECTED_STATE);
  });
});

describe.each([
  ['is corrupt', {items: CORRUPT_ITEMS}],
  ['is corrupt on a full disk', {items: CORRUPT_ITEMS, isWriteFailing: true}],
  ['always fails to read', {keyPrefix: 'persist:scenes', isReadFailing: true}],
  ['never finishes reading', {keyPrefix: 'persist:scenes', readDelayMs: 1e9}],
])('when the scenes item %s', (_description, faults) => {
  test('Start fresh names only the scenes', async () => {
    await renderWithStorage(faults);
    await advanceTime(SLOW_READ_MS);

    await pressAndWaitForReads('Start fresh');

    expect(screen.getByText(/^Your /)).toHaveTextContent('Your saved scenes');
  });

  test('a confirmed reset opens the app with the other slices', async () => {
    await renderWithStorage(faults);
    await advanceTime(SLOW_READ_MS);

    await confirmReset();

    // A lost entitlement would name the tile "Storm, locked".
    expect(screen.getByLabelText('Storm')).toBeOnTheScreen();
    expect(getButton('5 lights')).toBeVisible();
  });
});

test('resets nothing on Cancel', async () => {
  const {storage} = await renderWithStorage({items: CORRUPT_ITEMS});
  await pressButton('Start fresh');

  await pressButton('Cancel');

  expect(screen.getByText(ERROR_TITLE)).toBeVisible();
  expect(storage.getItems()['persist:scenes']).toBe('{corrupt');
});

test('backs up the item that it resets', async () => {
  const {storage} = await renderWithStorage({items: CORRUPT_ITEMS});

  await confirmReset();

  expect(Object.entries(storage.getItems())).toContainEqual([
    expect.stringMatching(/^backup:scenes:/),
    '{corrupt',
  ]);
});

test('does not appear at the launch after a reset', async () => {
  const services = await renderWithStorage({items: CORRUPT_ITEMS});
  await confirmReset();

  await relaunchApp(services);

  expect(screen.getByLabelText('Storm')).toBeOnTheScreen();
});
