import Slider from '@react-native-community/slider';
import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import {View} from 'react-native';
// Named imports are lazy under Jest. This one installs Worklets' global
// `requestAnimationFrame` now, so that it cannot overwrite the one below later.
import 'react-native-worklets';
import App from '../../src/App';
import {createFakeServices} from '../createFakeServices';
import {createStoredItems} from '../seeds/storedItems';

// Long enough for storage writes, a navigation and a sheet's first frame.
const UPDATE_DURATION_MS = 100;
// Coarser than a screen's, since every frame runs each animation.
const FRAME_INTERVAL_MS = 33;

// Worklets' version runs 1,000 frames per simulated second.
globalThis.requestAnimationFrame = callback =>
  setTimeout(() => callback(performance.now()), FRAME_INTERVAL_MS);

export const advanceTime = (durationMs = UPDATE_DURATION_MS) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Runs `triggerEvent`, such as a change to a fake, and the updates that follow. */
export async function applyEvent(triggerEvent) {
  await act(async () => {
    triggerEvent();
  });
  await advanceTime();
}

/** Renders the whole app on existing `services`. */
async function launchApp(services, wrapper) {
  render(<App services={{...services, LinearGradient: View}} />, {wrapper});
  // The first update loads the store; the second reads the phone's state.
  await advanceTime();
  await advanceTime();
  return services;
}

/**
 * Renders the whole app on fakes, after onboarding, and returns the fakes.
 * @param {?object} options.stored `createStoredItems` options; null for a first launch.
 * @param {object} options.fakes `createFakeServices` options.
 * @param options.wrapper A component to render around the app.
 */
export function renderApp({stored = {}, fakes = {}, wrapper} = {}) {
  const items = stored === null ? {} : createStoredItems(stored);
  return launchApp(
    createFakeServices({...fakes, storage: {items, ...fakes.storage}}),
    wrapper,
  );
}

export function relaunchApp(services) {
  screen.unmount();
  return launchApp(services);
}

export const getButton = name => screen.getByRole('button', {name});

export const queryButton = name => screen.queryByRole('button', {name});

export const pressControl = (role, name) =>
  applyEvent(() => fireEvent.press(screen.getByRole(role, {name})));

export const pressButton = name => pressControl('button', name);

export const openTab = name => pressControl('tab', name);

export async function openFromSettings(rowName) {
  await openTab('Settings');
  await pressButton(rowName);
}

export const typeText = (label, text) =>
  applyEvent(() => fireEvent.changeText(screen.getByLabelText(label), text));

export const performAccessibilityAction = (element, actionName) =>
  applyEvent(() =>
    fireEvent(element, 'accessibilityAction', {nativeEvent: {actionName}}),
  );

function fireSliderEvent(label, eventName, value) {
  const slider = within(screen.getByLabelText(label)).UNSAFE_getByType(Slider);
  return applyEvent(() => fireEvent(slider, eventName, value));
}

/** Drags the slider named `label` through `values` without releasing it. */
export async function dragSlider(label, values) {
  await fireSliderEvent(label, 'slidingStart');
  for (const value of values) {
    await fireSliderEvent(label, 'valueChange', value);
  }
}

export async function setSlider(label, value) {
  await dragSlider(label, [value]);
  await fireSliderEvent(label, 'slidingComplete', value);
}
