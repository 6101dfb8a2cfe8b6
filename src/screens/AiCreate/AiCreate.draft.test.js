import {fireEvent, screen} from '@testing-library/react-native';
import {createNumberedScenes} from '../../../dev/seeds/scenes';
import {
  openDraft,
  submitMood,
  waitForReply,
} from '../../../dev/testing/aiCreate';
import {disconnectLights} from '../../../dev/testing/deviceEvents';
import {emitKeyboardEvent} from '../../../dev/testing/keyboard';
import {
  advanceTime,
  applyEvent,
  getButton,
  openTab,
  pressButton,
  relaunchApp,
} from '../../../dev/testing/renderApp';

const LIGHT_UPDATE_DURATION_MS = 1000;

const openDraftWithScenes = sceneCount =>
  openDraft({stored: {scenes: createNumberedScenes(sceneCount)}});

const getSavedDraftRows = () =>
  screen.queryAllByRole('button', {name: 'Dusk Tide, Today'});

describe('Save', () => {
  test('acceptance check 5: My Scenes lists a previewed scene', async () => {
    await openDraft();
    expect(screen.getByRole('heading', {name: 'Dusk Tide'})).toBeVisible();

    await pressButton('Save');

    expect(screen.getByRole('tab', {name: 'My Scenes'})).toBeSelected();
    expect(getSavedDraftRows()).toHaveLength(1);
  });

  test('persists the scene', async () => {
    const services = await openDraft();
    await pressButton('Save');

    await relaunchApp(services);
    await openTab('My Scenes');

    expect(getSavedDraftRows()).toHaveLength(1);
  });

  test('saves the last free scene once on a double tap', async () => {
    await openDraftWithScenes(1);
    const saveButton = getButton('Save');

    await applyEvent(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(getSavedDraftRows()).toHaveLength(1);
  });

  test('works offline', async () => {
    const {network} = await openDraft();
    await applyEvent(() => network.setState('offline'));

    await pressButton('Save');

    expect(getSavedDraftRows()).toHaveLength(1);
  });

  describe('at the free limit', () => {
    beforeEach(async () => {
      await openDraftWithScenes(2);
      await pressButton('Save');
    });

    test('acceptance check 7: a third save leads to Unlock', () => {
      expect(screen.getByText('Unlock everything')).toBeVisible();
    });

    test('passes the free limit to Unlock as its reason', () => {
      expect(screen.getByText(/Unlock to save “Dusk Tide”/)).toBeVisible();
    });

    test('completes after a purchase', async () => {
      await pressButton(/^Buy for/);
      await advanceTime();

      expect(getSavedDraftRows()).toHaveLength(1);
    });

    test('keeps the draft when Unlock is closed', async () => {
      await pressButton('Close');

      expect(screen.getByRole('heading', {name: 'Dusk Tide'})).toBeVisible();
    });
  });
});

describe('Try', () => {
  async function startPreview() {
    const services = await openDraft({
      stored: {
        scenes: createNumberedScenes(2),
        settings: {restoreOnExit: false},
      },
    });
    const initialState = services.lights.getState('sofa');
    await pressButton('Try');
    await advanceTime(LIGHT_UPDATE_DURATION_MS);
    return {...services, initialState};
  }

  async function discardDraft() {
    await pressButton('Back');
    await pressButton('Discard');
  }

  test('plays the draft on the lights', async () => {
    const {lights, initialState} = await startPreview();

    expect(lights.getState('sofa')).not.toEqual(initialState);
  });

  test.each([
    ['Stop is pressed', () => pressButton('Stop')],
    ['the screen is closed', discardDraft],
    ['Unlock covers the screen', () => pressButton('Save')],
    [
      'the app is left',
      appLifecycle => applyEvent(() => appLifecycle.setState('background')),
    ],
  ])('restores the lights when %s', async (_title, endPreview) => {
    const {lights, appLifecycle, initialState} = await startPreview();

    await endPreview(appLifecycle);
    await advanceTime(LIGHT_UPDATE_DURATION_MS);

    expect(lights.getState('sofa')).toEqual(initialState);
  });

  test('shows a warning when no light responds', async () => {
    const {lights} = await startPreview();

    await disconnectLights(lights);

    expect(screen.getByText("Your lights aren't responding")).toBeVisible();
  });

  test('switches to a newly generated draft', async () => {
    const {soundscape} = await startPreview();

    await submitMood('thunder');
    await waitForReply();
    await advanceTime();

    expect(soundscape.getLoopKey()).toBe('storm');
  });

  test('is disabled while a request hides the draft', async () => {
    await openDraft();

    await pressButton('Regenerate');

    expect(getButton('Try')).toBeDisabled();
  });

  test('opens the Light Picker when no light is selected', async () => {
    await openDraft({stored: {enabledLights: []}});

    await pressButton('Try');

    expect(screen.getByRole('heading', {name: 'Lights'})).toBeVisible();
  });
});

describe('the keyboard', () => {
  afterEach(() => emitKeyboardEvent('keyboardDidHide'));

  test('collapses the footer to Regenerate', async () => {
    const {sceneAi} = await openDraft();
    sceneAi.setReplyMode('error');
    await pressButton('Regenerate');
    await waitForReply();

    await emitKeyboardEvent('keyboardDidShow');

    expect(
      screen.getByText(/^(Couldn't create.*|Try|Regenerate|Save)$/),
    ).toHaveTextContent('Regenerate');
  });

  test('does not end a running preview', async () => {
    await openDraft();
    await pressButton('Try');

    await emitKeyboardEvent('keyboardDidShow');
    await emitKeyboardEvent('keyboardDidHide');

    expect(getButton('Stop')).toBeVisible();
  });
});
