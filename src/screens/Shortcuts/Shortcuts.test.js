import {screen} from '@testing-library/react-native';
import {createSavedScene} from '../../../dev/seeds/scenes';
import {
  openFromSettings,
  pressButton,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import {BUY_LABEL} from '../../../dev/testing/unlock';

async function openShortcuts(stored) {
  const {shortcuts} = await renderApp({stored});
  await openFromSettings('Shortcuts');
  return shortcuts;
}

const getPinnedIds = shortcuts =>
  shortcuts
    .getShortcuts()
    .filter(shortcut => shortcut.isPinned)
    .map(shortcut => shortcut.id);

test('publishes a pinned saved scene first', async () => {
  const shortcuts = await openShortcuts({
    scenes: [createSavedScene()],
    settings: {pinnedModeIds: ['scene-1']},
  });

  expect(shortcuts.getShortcuts()[0]).toEqual({
    id: 'scene-1',
    name: 'Dusk Tide',
    url: 'emberbeat://start/scene-1',
    isPinned: true,
  });
});

test('pins a mode', async () => {
  const shortcuts = await openShortcuts();

  await pressControl('switch', 'Movie Night');

  expect(getPinnedIds(shortcuts)).toEqual([
    'beat-sync',
    'campfire',
    'movie-night',
  ]);
});

test('unpins a mode', async () => {
  const shortcuts = await openShortcuts();

  await pressControl('switch', 'Beat Sync');

  expect(getPinnedIds(shortcuts)).toEqual(['campfire']);
});

test('refuses a fifth pin', async () => {
  const pinnedModeIds = ['beat-sync', 'campfire', 'storm', 'aurora'];
  const shortcuts = await openShortcuts({
    isUnlocked: true,
    settings: {pinnedModeIds},
  });

  await pressControl('switch', 'Movie Night');

  expect(getPinnedIds(shortcuts)).toEqual(pinnedModeIds);
  expect(screen.getByText(/Turn one off first/)).toBeOnTheScreen();
});

test('ignores the pin of a deleted scene', async () => {
  const shortcuts = await openShortcuts({
    settings: {pinnedModeIds: ['deleted-scene', 'campfire']},
  });

  expect(getPinnedIds(shortcuts)).toEqual(['campfire']);
});

test('opens Unlock for a locked mode', async () => {
  await openShortcuts();

  await pressButton('Storm, locked');

  expect(screen.getByText('Unlock to pin Storm.')).toBeVisible();
});

test('pins a locked mode after the purchase', async () => {
  const shortcuts = await openShortcuts();
  await pressButton('Storm, locked');

  await pressButton(BUY_LABEL);

  expect(getPinnedIds(shortcuts)).toEqual(['beat-sync', 'campfire', 'storm']);
});

test('explains how to add the control', async () => {
  await openShortcuts();

  await pressButton('Control Centre');

  expect(screen.getByText(/Tap Add a Control/)).toBeOnTheScreen();
});
