import {screen} from '@testing-library/react-native';
import {createStoredItems} from '../../../dev/seeds/storedItems';
import {
  advanceTime,
  pressButton,
  renderApp,
} from '../../../dev/testing/renderApp';

const ERROR_TITLE = "We can't open your saved data";
const ITEMS_WITH_CORRUPT_SCENES = {
  ...createStoredItems({isUnlocked: true}),
  'persist:scenes': '{corrupt',
};

const renderWithStorage = storage => renderApp({fakes: {storage}});

test('replaces the launch screen after a read error', async () => {
  const {splashScreen} = await renderWithStorage({isReadFailing: true});

  expect(screen.getByText(ERROR_TITLE)).toBeVisible();
  expect(splashScreen.isVisible()).toBe(false);
});

test('opens the stored data when Try again succeeds', async () => {
  const {storage} = await renderWithStorage({isReadFailing: true});
  storage.setFaults({});

  await pressButton('Try again');

  expect(screen.getByRole('button', {name: '5 lights'})).toBeVisible();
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

test('keeps the readable slices on Start fresh', async () => {
  await renderWithStorage({items: ITEMS_WITH_CORRUPT_SCENES});

  await pressButton('Start fresh');

  // A lost entitlement would name the tile "Storm, locked".
  expect(screen.getByRole('button', {name: 'Storm'})).toHaveAccessibleName(
    'Storm',
  );
});

test('keeps a backup on Start fresh', async () => {
  const {storage} = await renderWithStorage({items: ITEMS_WITH_CORRUPT_SCENES});

  await pressButton('Start fresh');

  expect(Object.values(storage.getItems())).toContain('{corrupt');
});

test('reports a backup that fails', async () => {
  await renderWithStorage({isReadFailing: true});

  await pressButton('Start fresh');

  expect(screen.getByText(/Couldn't make a backup/)).toBeOnTheScreen();
});
