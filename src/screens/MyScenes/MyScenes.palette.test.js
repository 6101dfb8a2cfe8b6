import {screen} from '@testing-library/react-native';
import {createUserPalette} from '../../../dev/seeds/palettes';
import {openMyScenes, pressMenuItem} from '../../../dev/testing/myScenes';
import {
  getButton,
  openFromSettings,
  openTab,
  pressButton,
  pressControl,
  relaunchApp,
} from '../../../dev/testing/renderApp';

describe('a palette chosen in Live Show', () => {
  beforeEach(async () => {
    const services = await openMyScenes(1);
    await pressButton('Scene 1, Today');
    await pressButton('Palette: Original');
    await pressControl('radio', 'Forest');
    await relaunchApp(services);
    await openTab('My Scenes');
    await pressButton('Scene 1, Today');
  });

  test('is kept at the next start', () => {
    expect(getButton('Palette: Forest')).toBeVisible();
  });

  test('keeps originalPalette selectable', async () => {
    await pressButton('Palette: Forest');

    expect(screen.getByRole('radio', {name: 'Original'})).not.toBeChecked();
  });
});

describe('a deleted user palette of a saved scene', () => {
  beforeEach(async () => {
    const palette = createUserPalette({colors: ['#FF0000', '#0000FF']});
    const services = await openMyScenes(1, {
      isUnlocked: true,
      palettes: [palette],
      modeSettings: {byModeId: {'scene-1': {paletteId: palette.id}}},
    });
    await openFromSettings(/^Palettes/);
    await pressButton('Delete Friday Night');
    await pressButton('Delete');

    await relaunchApp(services);
    await openTab('My Scenes');
  });

  test('still plays', async () => {
    await pressButton('Scene 1, Today');

    expect(getButton('Palette: Friday Night')).toBeVisible();
  });

  test('is selected in the editor', async () => {
    await pressMenuItem('Scene 1', 'Edit');

    expect(
      screen.getByRole('radio', {name: 'Friday Night palette'}),
    ).toBeChecked();
  });
});
