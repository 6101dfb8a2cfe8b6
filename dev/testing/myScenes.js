import {screen} from '@testing-library/react-native';
import {createNumberedScenes} from '../seeds/scenes';
import {openTab, pressButton, renderApp} from './renderApp';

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
