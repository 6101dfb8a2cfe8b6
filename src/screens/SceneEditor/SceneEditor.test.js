import {fireEvent, screen} from '@testing-library/react-native';
import {createSavedScene} from '../../../dev/seeds/scenes';
import {disconnectLights} from '../../../dev/testing/deviceEvents';
import {getRowLabels, openNewScene} from '../../../dev/testing/myScenes';
import {
  advanceTime,
  applyEvent,
  getButton,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  setSlider,
  typeText,
} from '../../../dev/testing/renderApp';
import {readStoredScene} from '../../../dev/testing/storedState';
import {BRAND_PALETTE_COLORS} from '../../constants/palettes';

const LIGHT_UPDATE_DURATION_MS = 1500;

async function chooseSound(name) {
  await pressButton(/^Sound,/);
  await pressControl('radio', name);
  await pressButton('Done');
}

test('opens from Scenes on a starter that is not saved yet', async () => {
  await renderApp({
    stored: {scenes: [createSavedScene({name: 'Evening Tide'})]},
  });
  await openTab('Scenes');

  await pressButton('Build it yourself');

  expect(screen.getByLabelText('Scene name')).toHaveDisplayValue('Pine Glow');
});

describe('Save', () => {
  test('stores every field on the free tier', async () => {
    const {storage} = await openNewScene();
    await pressControl('radio', 'Dunes');
    await typeText('Scene name', ' Cafe\u0301  Nights ');
    await pressControl('radio', 'Ember palette');
    await pressControl('radio', 'Flicker');
    await chooseSound('Fire');
    await setSlider('Intensity', 25);
    await setSlider('Speed', 12);
    await pressControl('switch', 'Follow the music');

    await pressButton('Save');

    expect(await readStoredScene(storage, 'Caf\u00E9 Nights')).toMatchObject({
      landscape: 'dunes',
      palette: {colors: BRAND_PALETTE_COLORS},
      motion: 'flicker',
      soundscape: 'fire',
      intensity: 25,
      speed: 2,
      beatReactive: true,
    });
  });

  test('stores a scene with no sound as silent', async () => {
    const {soundscape} = await openNewScene();
    await chooseSound('No sound');
    await pressButton('Save');

    await pressButton('Evening Tide, Today');

    expect(soundscape.getLoopKey()).toBeNull();
  });

  test('adds the last free scene once on a double tap', async () => {
    await openNewScene(1);
    const saveButton = getButton('Save');

    await applyEvent(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(getRowLabels()).toEqual(['Evening Tide, Today', 'Scene 1, Today']);
  });

  test('refuses an invisible name', async () => {
    await openNewScene();
    await typeText('Scene name', '\u200B');

    await pressButton('Save');

    expect(screen.getByText('Give your scene a name')).toBeVisible();
  });
});

describe('single colors', () => {
  test('need the unlock', async () => {
    await openNewScene();

    await pressButton('Change colours, locked');

    expect(screen.getByText(/Changing single colours/)).toBeVisible();
  });

  test('open after a purchase', async () => {
    await openNewScene();
    await pressButton('Change colours, locked');

    await pressButton(/^Buy for/);
    await advanceTime();

    expect(screen.getByLabelText('Add a colour')).toBeOnTheScreen();
  });

  test('are saved with the scene', async () => {
    const {storage} = await openNewScene(0, {isUnlocked: true});
    await pressButton('Change colours');
    await pressButton('Remove colour 1');
    await pressButton('Done');

    await pressButton('Save');

    const {palette} = await readStoredScene(storage, 'Evening Tide');
    expect(palette.colors).toEqual(['#8A2BFF', '#3DE8FF']);
  });
});

describe('Try', () => {
  async function startPreview(options) {
    const services = await openNewScene(0, options);
    const initialState = services.lights.getState('sofa');
    await pressButton('Try');
    await advanceTime(LIGHT_UPDATE_DURATION_MS);
    return {...services, initialState};
  }

  test('follows the palette', async () => {
    const {lights} = await startPreview();

    await pressControl('radio', 'Forest palette');
    await advanceTime(LIGHT_UPDATE_DURATION_MS);

    expect(lights.getState('sofa').hue).toBeGreaterThan(60);
    expect(lights.getState('sofa').hue).toBeLessThan(160);
  });

  test('follows the motion', async () => {
    const {lights} = await startPreview();
    await pressControl('radio', 'Still');
    await advanceTime(LIGHT_UPDATE_DURATION_MS);
    const staticState = lights.getState('sofa');

    await advanceTime(2 * LIGHT_UPDATE_DURATION_MS);

    expect(lights.getState('sofa')).toEqual(staticState);
  });

  test('follows the sound', async () => {
    const {soundscape} = await startPreview();

    await chooseSound('Rain');

    expect(soundscape.getLoopKey()).toBe('rain');
  });

  test('requests the microphone when beatReactive is turned on', async () => {
    const {microphone} = await startPreview({
      fakes: {microphone: {permissionStatus: 'undetermined'}},
    });

    await pressControl('switch', 'Follow the music');
    await advanceTime();

    expect(microphone.isCapturing()).toBe(true);
  });

  test('shows a warning when no light responds', async () => {
    const {lights} = await startPreview();

    await disconnectLights(lights);

    expect(screen.getByText("Your lights aren't responding")).toBeVisible();
  });

  test('restores the lights after Save', async () => {
    const {lights, initialState} = await startPreview();

    await pressButton('Save');
    await advanceTime(LIGHT_UPDATE_DURATION_MS);

    expect(lights.getState('sofa')).toEqual(initialState);
  });

  test('ends when home access is lost', async () => {
    const {lights, soundscape} = await startPreview();

    await applyEvent(() => lights.setAccessStatus('denied'));

    expect(soundscape.getLoopKey()).toBeNull();
  });
});

describe('Back', () => {
  test('closes an unchanged scene', async () => {
    await openNewScene(0, {isUnlocked: true});
    await pressButton('Change colours');
    await pressButton('Done');

    await pressButton('Back');

    expect(screen.getByRole('tab', {name: 'My Scenes'})).toBeSelected();
  });

  test('requires confirmation to discard a change', async () => {
    await openNewScene();
    await pressControl('radio', 'Stage');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByRole('radio', {name: 'Stage'})).toBeChecked();
  });
});
