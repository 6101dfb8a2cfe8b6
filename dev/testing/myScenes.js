import {screen} from '@testing-library/react-native';
import {createNumberedScenes} from '../seeds/scenes';
import {
  advanceTime,
  applyEvent,
  openTab,
  pressButton,
  renderApp,
} from './renderApp';

// Longer than the delay with which storage coalesces writes.
const WRITE_DURATION_MS = 1000;
const FAILURE_DETECTION_MS = 10000;

/** Opens My Scenes on "Scene 1" to "Scene `sceneCount`". Other options are `stored`'s. */
export async function openMyScenes(sceneCount, {fakes, ...stored} = {}) {
  const scenes = createNumberedScenes(sceneCount);
  const services = await renderApp({stored: {scenes, ...stored}, fakes});
  await openTab('My Scenes');
  return services;
}

/** Opens the editor on the starter "Evening Tide". Takes the arguments of `openMyScenes`. */
export async function openNewScene(sceneCount = 0, options) {
  const services = await openMyScenes(sceneCount, options);
  await pressButton('Build it yourself');
  return services;
}

export const getRowLabels = queryOptions =>
  screen
    .queryAllByHintText('Starts the scene', queryOptions)
    .map(row => row.props.accessibilityLabel);

export async function pressMenuItem(sceneName, itemName) {
  await pressButton(`More options for ${sceneName}`);
  await pressButton(itemName);
}

/** Makes every light unreachable, and waits until the engine reports it. */
export async function disconnectLights(lights) {
  await applyEvent(() =>
    lights.getLights().forEach(({id}) => lights.setReachable(id, false)),
  );
  await advanceTime(FAILURE_DETECTION_MS);
}

/** Waits for pending writes, and returns `field` of the stored slice `sliceName`. */
export async function readStoredField(storage, sliceName, field) {
  await advanceTime(WRITE_DURATION_MS);
  return JSON.parse(
    JSON.parse(storage.getItems()[`persist:${sliceName}`])[field],
  );
}

export async function readStoredScene(storage, sceneName) {
  const scenesById = await readStoredField(storage, 'scenes', 'entities');
  return Object.values(scenesById).find(({name}) => name === sceneName);
}
