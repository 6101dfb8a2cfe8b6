import {fireEvent, screen} from '@testing-library/react-native';
import {createNumberedLights} from '../../../dev/seeds/lights';
import {getRowLabels, openMyScenes} from '../../../dev/testing/myScenes';
import {
  advanceTime,
  applyEvent,
  openTab,
  performAccessibilityAction,
  pressButton,
  renderApp,
  typeText,
} from '../../../dev/testing/renderApp';
import {DURATION_WITH_ACTION_MS} from '../../utils/toast';

const EMPTY_MESSAGE = 'Describe a mood to create your first scene';

const getSceneRow = sceneName =>
  screen.getByLabelText(new RegExp(`^${sceneName},`));

const runRowAction = (sceneName, actionName) =>
  performAccessibilityAction(getSceneRow(sceneName), actionName);

test('acceptance check 1: a fresh install starts empty', async () => {
  const lights = createNumberedLights(3);
  await renderApp({stored: null, fakes: {lights: {lights}}});
  await pressButton('Continue');
  await pressButton('Continue');
  await pressButton('Use 3 lights');

  await openTab('Settings');
  await pressButton(/^Lights/);
  expect(screen.getAllByRole('checkbox', {name: /Light \d/})).toHaveLength(3);

  await pressButton('Back');
  await openTab('My Scenes');
  expect(screen.getByText(EMPTY_MESSAGE)).toBeVisible();

  await pressButton('Create a scene');
  expect(screen.getByRole('heading', {name: 'AI Create'})).toBeVisible();
});

describe('the list', () => {
  test('shows the newest scene first', async () => {
    await openMyScenes(2);

    expect(getRowLabels()).toEqual(['Scene 1, Today', 'Scene 2, Yesterday']);
  });

  test('updates its dates on return the next day', async () => {
    const {appLifecycle} = await openMyScenes(1);
    await applyEvent(() => appLifecycle.setState('background'));

    jest.setSystemTime(new Date().setHours(36));
    await applyEvent(() => appLifecycle.setState('active'));

    expect(getRowLabels()).toEqual(['Scene 1, Yesterday']);
  });

  test('mounts only the first rows of 1,000 scenes', async () => {
    await openMyScenes(1000, {isUnlocked: true});

    expect(getRowLabels()).toHaveLength(3);
  });

  test('starts a pressed scene', async () => {
    const {soundscape} = await openMyScenes(1);

    await pressButton('Scene 1, Today');

    expect(soundscape.getLoopKey()).toBe('waves');
  });

  test('reopens Live Show from the playing scene', async () => {
    await openMyScenes(1);
    await pressButton('Scene 1, Today');
    await pressButton('Minimise');

    await pressButton('Scene 1, Playing');

    expect(screen.getByRole('heading', {name: 'Scene 1'})).toBeVisible();
  });

  test('shows the free limit', async () => {
    await openMyScenes(1);

    expect(screen.getByText('1 of 2 free scenes')).toBeVisible();
  });

  test('opens Unlock from the free limit', async () => {
    await openMyScenes(1);

    await pressButton('1 of 2 free scenes');

    expect(screen.getByText('Unlock everything')).toBeVisible();
  });

  test('hides the free limit once unlocked', async () => {
    await openMyScenes(1, {isUnlocked: true});

    expect(screen.queryByText(/free scenes/)).toBeNull();
  });
});

describe('deleting', () => {
  test('the last scene shows the empty state', async () => {
    await openMyScenes(1);

    await runRowAction('Scene 1', 'delete');

    expect(screen.getByText(EMPTY_MESSAGE)).toBeVisible();
  });

  test('the playing scene stops its session', async () => {
    const {soundscape} = await openMyScenes(1);
    await pressButton('Scene 1, Today');
    await pressButton('Minimise');

    await runRowAction('Scene 1', 'delete');

    expect(soundscape.getLoopKey()).toBeNull();
  });

  test('is undone at the original index', async () => {
    await openMyScenes(2);
    await runRowAction('Scene 2', 'delete');

    await pressButton('Undo');

    expect(getRowLabels()).toEqual(['Scene 1, Today', 'Scene 2, Yesterday']);
  });

  test('two scenes is undone one at a time', async () => {
    await openMyScenes(2);
    await runRowAction('Scene 1', 'delete');
    await runRowAction('Scene 2', 'delete');

    await pressButton('Undo');
    await pressButton('Undo');

    expect(getRowLabels()).toEqual(['Scene 1, Today', 'Scene 2, Yesterday']);
  });

  test('can be undone after a slow rename', async () => {
    await openMyScenes(2);
    await runRowAction('Scene 2', 'delete');
    await runRowAction('Scene 1', 'rename');
    await advanceTime(DURATION_WITH_ACTION_MS);
    await pressButton('Save');

    await pressButton('Undo');

    expect(getRowLabels()).toHaveLength(2);
  });

  test('is not offered again after its toast expires', async () => {
    await openMyScenes(2);
    await runRowAction('Scene 1', 'delete');
    await advanceTime(DURATION_WITH_ACTION_MS);
    await runRowAction('Scene 2', 'delete');

    await pressButton('Undo');

    expect(screen.getByText('“Scene 2” is back')).toBeOnTheScreen();
  });

  test('cannot be undone beyond the free limit', async () => {
    await openMyScenes(3);
    await runRowAction('Scene 3', 'delete');

    await pressButton('Undo');
    await pressButton('Close');

    expect(getRowLabels()).toHaveLength(2);
  });
});

describe('renaming', () => {
  async function typeSceneName(name) {
    const services = await openMyScenes(1);
    await applyEvent(() => fireEvent(getSceneRow('Scene 1'), 'longPress'));
    await typeText('Scene name', name);
    return services;
  }

  async function renameScene(name) {
    await typeSceneName(name);
    await pressButton('Save');
  }

  test.each([
    ['Arabic text', 'غروب'],
    ['40 family emoji', '👨‍👩‍👧‍👦'.repeat(40)],
  ])('stores a trimmed name of %s', async (_title, name) => {
    await renameScene(`  ${name} `);

    expect(getRowLabels()).toEqual([`${name}, Today`]);
  });

  test.each([
    ['only spaces', '   ', 'Give your scene a name'],
    ['zero-width characters', '\u200B\u200D', 'Give your scene a name'],
    ['41 characters', 'a'.repeat(41), 'Keep it to 40 characters or fewer'],
  ])('rejects a name of %s', async (_title, name, expectedMessage) => {
    await renameScene(name);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getRowLabels({includeHiddenElements: true})).toEqual([
      'Scene 1, Today',
    ]);
  });

  describe('interrupted by a deep link', () => {
    beforeEach(async () => {
      const {deepLinks} = await typeSceneName('Half a name');
      await applyEvent(() => deepLinks.openUrl('emberbeat://start/campfire'));
      await advanceTime();
    });

    test('shows no sheet over Live Show', () => {
      expect(screen.getByRole('heading', {name: 'Campfire'})).toBeVisible();
      expect(screen.queryByText('Discard the new name?')).toBeNull();
    });

    test('continues on return', async () => {
      await pressButton('Minimise');
      await advanceTime();

      expect(screen.getByLabelText('Scene name')).toHaveDisplayValue(
        'Half a name',
      );
    });
  });

  test('is available as a screen-reader action', async () => {
    await openMyScenes(1);

    await runRowAction('Scene 1', 'rename');

    expect(screen.getByLabelText('Scene name')).toHaveDisplayValue('Scene 1');
  });
});
