import {AppState, DeviceEventEmitter} from 'react-native';

import {installNativeModule} from '../../dev/testing/nativeModules';
import {createAppLifecycleService} from './appLifecycle';

function createTestContext(os, initialAppState = 'active') {
  installNativeModule(os, 'EmberbeatLifecycle');
  AppState.addEventListener.mockClear();
  AppState.currentState = initialAppState;
  const appLifecycle = createAppLifecycleService();
  const listener = jest.fn();
  const unsubscribe = appLifecycle.addChangeListener(listener);
  return {appLifecycle, listener, unsubscribe};
}

function emitAppState(appState) {
  for (const [, listener] of AppState.addEventListener.mock.calls) {
    listener(appState);
  }
}

const emitActivityState = state =>
  DeviceEventEmitter.emit('lifecycleChanged', state);

test.each([
  ['active', 'active'],
  ['inactive', 'inactive'],
  ['background', 'background'],
  ['unknown', 'inactive'],
  [null, 'inactive'],
])('reads the initial AppState %s as %s', (appState, expected) => {
  const {appLifecycle} = createTestContext('ios', appState);

  expect(appLifecycle.getState()).toBe(expected);
});

describe.each([
  ['ios', emitAppState],
  ['android', emitActivityState],
])('on %s', (os, emitState) => {
  test('emits each change once', () => {
    const {listener} = createTestContext(os);

    ['active', 'inactive', 'background', 'active'].forEach(emitState);

    expect(listener.mock.calls.flat()).toEqual([
      'inactive',
      'background',
      'active',
    ]);
  });

  test('reads the latest state', () => {
    const {appLifecycle} = createTestContext(os);

    emitState('background');

    expect(appLifecycle.getState()).toBe('background');
  });

  test('emits nothing after unsubscribing', () => {
    const {listener, unsubscribe} = createTestContext(os);

    unsubscribe();
    emitState('background');

    expect(listener).not.toHaveBeenCalled();
  });
});

test("ignores AppState's report of a paused Android activity", () => {
  const {appLifecycle} = createTestContext('android');

  emitAppState('background');

  expect(appLifecycle.getState()).toBe('active');
});
