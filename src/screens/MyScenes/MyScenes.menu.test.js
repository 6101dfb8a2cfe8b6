import {fireEvent, screen} from '@testing-library/react-native';
import {createSavedScene} from '../../../dev/seeds/scenes';
import {
  getRowLabels,
  openMyScenes,
  pressMenuItem,
} from '../../../dev/testing/myScenes';
import {
  applyEvent,
  getButton,
  pressButton,
  pressControl,
  relaunchApp,
  setSlider,
} from '../../../dev/testing/renderApp';
import {
  readStoredField,
  readStoredScene,
} from '../../../dev/testing/storedState';
import {BUILT_IN_PALETTES} from '../../constants/palettes';

const OVERRIDES = {paletteId: 'forest', intensity: 90, lightIds: ['sofa']};

const openWithOverrides = () =>
  openMyScenes(1, {modeSettings: {byModeId: {'scene-1': OVERRIDES}}});

const readSettings = storage =>
  readStoredField(storage, 'modeSettings', 'byModeId');

test.each([
  [{soundscape: 'waves'}, 'sea'],
  [{soundscape: 'city'}, 'skyline'],
  [{soundscape: null}, 'mountains'],
  [{soundscape: null, beatReactive: true}, 'stage'],
])('a version 1 scene with %j is drawn as %s', async (fields, landscape) => {
  const scene = createSavedScene({...fields, landscape: undefined});

  await openMyScenes(0, {scenes: [scene]});

  expect(
    screen.getByTestId(`landscape-${landscape}`, {includeHiddenElements: true}),
  ).toBeOnTheScreen();
});

test.each(['Cafe\u0301', '\u200B'])(
  'the version 1 name %j loads',
  async name => {
    await openMyScenes(0, {scenes: [createSavedScene({name})]});

    expect(getRowLabels()).toEqual([`${name}, Today`]);
  },
);

describe('Edit', () => {
  test('starts from the mode settings', async () => {
    await openWithOverrides();

    await pressMenuItem('Scene 1', 'Edit');

    expect(screen.getByLabelText('Intensity')).toHaveAccessibilityValue({
      text: '90',
    });
    expect(screen.getByRole('radio', {name: 'Forest palette'})).toBeChecked();
  });

  test('resets the settings that would hide its changes', async () => {
    const {storage} = await openWithOverrides();
    await pressMenuItem('Scene 1', 'Edit');
    await setSlider('Intensity', 20);
    await pressControl('radio', 'Neon palette');

    await pressButton('Save');

    expect(await readSettings(storage)).toEqual({
      'scene-1': {lightIds: ['sofa']},
    });
  });

  test('keeps the original colors under an unchanged palette setting', async () => {
    const {storage} = await openWithOverrides();
    await pressMenuItem('Scene 1', 'Edit');
    await pressControl('radio', 'Flash');

    await pressButton('Save');

    expect(await readStoredScene(storage, 'Scene 1')).toMatchObject({
      motion: 'flash',
      intensity: 90,
      palette: {colors: BUILT_IN_PALETTES[0].colors},
    });
    expect(await readSettings(storage)).toMatchObject({
      'scene-1': {paletteId: 'forest'},
    });
  });

  test('saves in place at the free limit', async () => {
    await openMyScenes(2);
    await pressMenuItem('Scene 2', 'Edit');
    await pressControl('radio', 'Dunes');

    await pressButton('Save');

    expect(getRowLabels()).toEqual(['Scene 1, Today', 'Scene 2, Yesterday']);
  });
});

describe('Duplicate', () => {
  test('adds one copy on a double tap', async () => {
    await openMyScenes(1, {isUnlocked: true});
    await pressButton('More options for Scene 1');
    const item = getButton('Duplicate');

    await applyEvent(() => {
      fireEvent.press(item);
      fireEvent.press(item);
    });

    expect(getRowLabels()).toEqual(['Scene 1 copy, Today', 'Scene 1, Today']);
  });

  test('copies the mode settings', async () => {
    const {storage} = await openWithOverrides();

    await pressMenuItem('Scene 1', 'Duplicate');

    const {id} = await readStoredScene(storage, 'Scene 1 copy');
    expect(await readSettings(storage)).toMatchObject({[id]: OVERRIDES});
  });

  test('opens Unlock at the free limit', async () => {
    await openMyScenes(2);

    await pressMenuItem('Scene 1', 'Duplicate');

    expect(screen.getByText(/Unlock to save “Scene 1 copy”/)).toBeVisible();
  });
});

describe('Delete', () => {
  test('removes the mode settings at the next launch', async () => {
    const services = await openWithOverrides();
    await pressMenuItem('Scene 1', 'Delete');

    await relaunchApp(services);

    expect(await readSettings(services.storage)).toEqual({});
  });

  test('keeps the mode settings after Undo', async () => {
    const services = await openWithOverrides();
    await pressMenuItem('Scene 1', 'Delete');
    await pressButton('Undo');

    await relaunchApp(services);

    expect(await readSettings(services.storage)).toEqual({
      'scene-1': OVERRIDES,
    });
  });
});

test('Rename opens the name field', async () => {
  await openMyScenes(1);

  await pressMenuItem('Scene 1', 'Rename');

  expect(screen.getByLabelText('Scene name')).toHaveDisplayValue('Scene 1');
});

test('Plays in opens the lights of that scene', async () => {
  await openWithOverrides();

  await pressMenuItem('Scene 1', 'Plays in: Living Room');

  expect(screen.getByRole('checkbox', {name: /Sofa/})).toBeChecked();
  expect(screen.getByRole('checkbox', {name: /Shelf/})).not.toBeChecked();
});
