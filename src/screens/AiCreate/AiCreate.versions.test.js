import {screen} from '@testing-library/react-native';
import {createNumberedScenes} from '../../../dev/seeds/scenes';
import {
  openDraft,
  submitMood,
  waitForReply,
} from '../../../dev/testing/aiCreate';
import {getRowLabels} from '../../../dev/testing/myScenes';
import {
  applyEvent,
  pressButton,
  pressControl,
  typeText,
} from '../../../dev/testing/renderApp';
import {readStoredScene} from '../../../dev/testing/storedState';

describe('one version', () => {
  test('is saved with the landscape from the reply', async () => {
    const {storage} = await openDraft();
    await submitMood('jazz bar');
    await waitForReply();

    await pressButton('Save');

    expect(await readStoredScene(storage, 'Velvet Jazz Bar')).toMatchObject({
      landscape: 'stage',
    });
  });

  test('is saved from the editor', async () => {
    await openDraft();
    await pressButton('Edit');
    await typeText('Scene name', 'My Tide');

    await pressButton('Save');

    expect(getRowLabels()).toEqual(['My Tide, Today']);
  });

  test('replaces a saved scene at the free limit', async () => {
    await openDraft({stored: {scenes: createNumberedScenes(2)}});

    await pressButton('Replace a saved scene');
    await pressControl('radio', 'Scene 1');
    await pressButton('Replace');

    expect(getRowLabels()).toEqual(['Dusk Tide, Today', 'Scene 2, Yesterday']);
  });

  test('keeps a newly typed mood when it is saved', async () => {
    await openDraft();
    await typeText('Mood', 'half a thought');

    await pressButton('Save');

    expect(screen.getByLabelText('Mood')).toHaveDisplayValue('half a thought');
  });

  test('survives a loss of home access', async () => {
    const {lights} = await openDraft();

    await applyEvent(() => lights.setAccessStatus('denied'));
    await applyEvent(() => lights.setAccessStatus('granted'));

    expect(screen.getByRole('heading', {name: 'Dusk Tide'})).toBeVisible();
    expect(screen.getByLabelText('Mood')).toHaveDisplayValue(
      'calm ocean at dusk',
    );
  });
});

describe('two versions', () => {
  beforeEach(async () => {
    await openDraft();
    await submitMood('misty forest');
    await waitForReply();
  });

  test('can both be saved', async () => {
    await pressButton('Save');
    await pressButton('Previous version');
    await pressButton('Save');

    expect(getRowLabels()).toEqual(['Dusk Tide, Today', 'Misty Forest, Today']);
  });

  test('require confirmation to discard the unsaved one', async () => {
    await pressButton('Save');

    await pressButton('Done');

    expect(
      screen.getByText("“Dusk Tide” hasn't been saved."),
    ).toBeOnTheScreen();
  });

  test('each set the mood field to their promptText', async () => {
    await pressButton('Previous version');

    expect(screen.getByLabelText('Mood')).toHaveDisplayValue(
      'calm ocean at dusk',
    );
  });

  test('show their mood without replacing a newly typed one', async () => {
    await typeText('Mood', 'half a thought');

    await pressButton('Previous version');

    expect(screen.getByText('“calm ocean at dusk”')).toBeVisible();
    expect(screen.getByLabelText('Mood')).toHaveDisplayValue('half a thought');
  });

  test('remain after one is saved from the editor', async () => {
    await pressButton('Edit');
    await typeText('Scene name', 'My Forest');

    await pressButton('Save');

    expect(screen.getByRole('heading', {name: 'My Forest'})).toBeVisible();
    expect(screen.getByLabelText('Version 2 of 2')).toBeVisible();
  });
});
