import {createUserPalette} from '../../../dev/seeds/palettes';
import {createSavedScene} from '../../../dev/seeds/scenes';
import {loadRuntime} from '../../../dev/testing/loadRuntime';
import {SHUFFLE_PALETTE_ID, SHUFFLED_PALETTES} from '../../constants/palettes';
import {createProgram} from '../program';
import {updateModeSettings} from '../slices/modeSettings';
import {deletePalette} from '../slices/palettes';
import {deleteScene} from '../slices/scenes';
import {startSession} from '../thunks/session';
import {selectModeById, selectModes} from './modes';
import {selectCurrentMode} from './session';
import {selectShortcuts} from './shortcuts';

const USER_PALETTE = createUserPalette();
const SCENE = createSavedScene();

const STORED = {palettes: [USER_PALETTE], scenes: [SCENE]};

function chooseUserPalette(store, modeId) {
  store.dispatch(
    updateModeSettings({modeId, changes: {paletteId: USER_PALETTE.id}}),
  );
}

afterEach(() => jest.clearAllTimers());

test('leaves only the free modes unlocked on the free tier', async () => {
  const {store} = await loadRuntime(STORED);

  const freeModes = selectModes(store.getState()).filter(mode => !mode.locked);

  expect(freeModes.map(mode => mode.id)).toEqual([
    'beat-sync',
    'campfire',
    'movie-night',
    SCENE.id,
  ]);
});

test('locks no mode after the purchase', async () => {
  const {store} = await loadRuntime({isUnlocked: true});

  expect(selectModes(store.getState()).filter(mode => mode.locked)).toEqual([]);
});

test.each([
  ['beat-sync', 'Ember'],
  ['campfire', 'Flame'],
  [SCENE.id, 'Original'],
])(
  '%s reverts to %s when its palette is deleted',
  async (modeId, expectedName) => {
    const {store} = await loadRuntime(STORED);
    chooseUserPalette(store, modeId);

    store.dispatch(deletePalette(USER_PALETTE.id));

    expect(selectModeById(store.getState(), modeId).palette.name).toBe(
      expectedName,
    );
  },
);

test('does not recompute the shortcuts when a setting changes', async () => {
  const {store} = await loadRuntime(STORED);
  const expectedShortcuts = selectShortcuts(store.getState());

  chooseUserPalette(store, SCENE.id);

  expect(selectShortcuts(store.getState())).toBe(expectedShortcuts);
});

describe('a playing saved scene', () => {
  test('receives a changed setting', async () => {
    const {store, services} = await loadRuntime(STORED);
    store.dispatch(startSession(SCENE.id));
    await jest.advanceTimersByTimeAsync(100);
    expect(services.soundscape.getLoopKey()).toBe('waves');

    store.dispatch(
      updateModeSettings({modeId: SCENE.id, changes: {isSoundEnabled: false}}),
    );

    expect(services.soundscape.getLoopKey()).toBeNull();
  });

  test('applies a chosen palette', async () => {
    const {store} = await loadRuntime(STORED);
    store.dispatch(startSession(SCENE.id));

    chooseUserPalette(store, SCENE.id);

    expect(selectCurrentMode(store.getState()).palette.colors).toEqual(
      USER_PALETTE.colors,
    );
  });

  test('restarts with the chosen palette', async () => {
    const {store, engine} = await loadRuntime(STORED);
    store.dispatch(startSession(SCENE.id));
    chooseUserPalette(store, SCENE.id);
    await engine.stopSession();

    store.dispatch(startSession(SCENE.id));

    expect(selectCurrentMode(store.getState()).palette.colors).toEqual(
      USER_PALETTE.colors,
    );
  });

  test('stops when it is deleted', async () => {
    const {store, engine} = await loadRuntime(STORED);
    store.dispatch(startSession(SCENE.id));

    store.dispatch(deleteScene(SCENE.id));
    await jest.advanceTimersByTimeAsync(1000);

    expect(engine.getStatus().state).toBe('ended');
  });
});

test.each([
  ['beat-sync', 'Shuffle', SHUFFLED_PALETTES],
  ['campfire', 'Flame', undefined],
])(
  'with the Shuffle palette id, %s plays %s',
  async (modeId, expectedName, expectedPalettes) => {
    const {store} = await loadRuntime(STORED);

    store.dispatch(
      updateModeSettings({modeId, changes: {paletteId: SHUFFLE_PALETTE_ID}}),
    );

    const mode = selectModeById(store.getState(), modeId);
    expect(mode.palette.name).toBe(expectedName);
    expect(createProgram(mode).shufflePalettes).toBe(expectedPalettes);
  },
);
