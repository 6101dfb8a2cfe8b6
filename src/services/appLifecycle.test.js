import {AppState} from 'react-native';

import {createAppLifecycleService} from './appLifecycle';

describe.each([
  ['active', 'active'],
  ['inactive', 'inactive'],
  ['background', 'background'],
  ['unknown', 'inactive'],
  [null, 'inactive'],
])('AppState %s', (appState, expected) => {
  test(`is read as ${expected}`, () => {
    AppState.currentState = appState;

    expect(createAppLifecycleService().getState()).toBe(expected);
  });

  test(`is emitted as ${expected}`, () => {
    const listener = jest.fn();
    createAppLifecycleService().addChangeListener(listener);
    const [, emitAppState] = AppState.addEventListener.mock.lastCall;

    emitAppState(appState);

    expect(listener).toHaveBeenCalledWith(expected);
  });
});

test('removes the AppState subscription on unsubscribe', () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({remove});
  const unsubscribe = createAppLifecycleService().addChangeListener(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalled();
});
