import NetInfo from '@react-native-community/netinfo';

import {createNetworkService} from './network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

function emitConnection(isConnected) {
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  // With the reachability request off, NetInfo reports false here on iOS.
  listener({isConnected, isInternetReachable: false});
}

test('disables the reachability request', () => {
  createNetworkService();

  const [configuration] = NetInfo.configure.mock.lastCall;

  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test('is online before the first report', () => {
  expect(createNetworkService().getState()).toBe('online');
});

test.each([
  [true, 'online'],
  [null, 'online'],
  [false, 'offline'],
])('maps isConnected %s to %s', (isConnected, expected) => {
  const network = createNetworkService();

  emitConnection(isConnected);

  expect(network.getState()).toBe(expected);
});

test('notifies a listener only when the state changes', () => {
  const listener = jest.fn();
  createNetworkService().addChangeListener(listener);

  [true, false, false, true].forEach(emitConnection);

  expect(listener.mock.calls).toEqual([['offline'], ['online']]);
});
