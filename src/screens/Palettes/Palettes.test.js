import {screen} from '@testing-library/react-native';
import {createUserPalette} from '../../../dev/seeds/palettes';
import {openPalettes} from '../../../dev/testing/palettes';
import {
  getButton,
  pressButton,
  pressControl,
} from '../../../dev/testing/renderApp';
import {readStoredPalettes} from '../../../dev/testing/storedState';
import {BUY_LABEL} from '../../../dev/testing/unlock';

const getPaletteCard = name => screen.getByRole('radio', {name});

describe('on the free tier', () => {
  beforeEach(() => openPalettes({isUnlocked: false}));

  test('selects a built-in palette for Beat Sync', async () => {
    await pressControl('radio', 'Neon');

    expect(screen.getByRole('radio', {checked: true})).toHaveAccessibleName(
      'Neon',
    );
  });

  test.each([
    'New palette, locked',
    'Edit Friday Night, locked',
    'Duplicate Neon, locked',
  ])('opens Unlock from %p', async label => {
    await pressButton(label);

    expect(getButton(BUY_LABEL)).toBeOnTheScreen();
  });

  test('opens the editor after the purchase', async () => {
    await pressButton('Duplicate Neon, locked');

    await pressButton(BUY_LABEL);

    expect(screen.getByLabelText('Palette name')).toHaveDisplayValue(
      'Neon copy',
    );
  });
});

test('saves a duplicate of a built-in palette as a user palette', async () => {
  const {storage} = await openPalettes();

  await pressButton('Duplicate Neon');
  await pressButton('Save');

  expect(readStoredPalettes(storage)).toMatchObject([
    {
      name: 'Neon copy',
      colors: ['#FF2E93', '#8A2BFF', '#3DE8FF'],
      builtIn: false,
    },
    {name: 'Friday Night'},
  ]);
});

test('saves a duplicate of a palette with the longest name', async () => {
  const name = '🎉'.repeat(30);
  await openPalettes({palettes: [createUserPalette({name})]});

  await pressButton(`Duplicate ${name}`);
  await pressButton('Save');

  expect(getPaletteCard(`${'🎉'.repeat(25)} copy`)).toBeOnTheScreen();
});

test('keeps built-in palettes read-only', async () => {
  await openPalettes({palettes: []});

  expect(screen.queryByRole('button', {name: /^(Edit|Delete) /})).toBeNull();
});

describe('deleting', () => {
  test('keeps the palette when canceled', async () => {
    const {storage} = await openPalettes();

    await pressButton('Delete Friday Night');
    await pressButton('Cancel');

    expect(readStoredPalettes(storage)).toHaveLength(1);
  });

  test('removes the palette when confirmed', async () => {
    const {storage} = await openPalettes();

    await pressButton('Delete Friday Night');
    await pressButton('Delete');

    expect(readStoredPalettes(storage)).toEqual([]);
  });

  test('reverts Beat Sync to its default palette', async () => {
    await openPalettes();
    await pressControl('radio', 'Friday Night');

    await pressButton('Delete Friday Night');
    await pressButton('Delete');

    expect(getPaletteCard('Ember')).toBeChecked();
  });
});
