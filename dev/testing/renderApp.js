import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {View} from 'react-native';
import App from '../../src/App';
import {createFakeServices} from '../createFakeServices';
import {createStoredItems} from '../seeds/storedItems';

// Long enough for storage writes, a navigation and a sheet's first frame.
const UPDATE_DURATION_MS = 100;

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
export async function launchApp(services, wrapper) {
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

export const pressControl = (role, name) =>
  applyEvent(() => fireEvent.press(screen.getByRole(role, {name})));

export const pressButton = name => pressControl('button', name);

export const openTab = name => pressControl('tab', name);

export const typeText = (label, text) =>
  applyEvent(() => fireEvent.changeText(screen.getByLabelText(label), text));

const fireSliderEvent = (label, eventName, value) =>
  applyEvent(() => fireEvent(screen.getByLabelText(label), eventName, value));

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
