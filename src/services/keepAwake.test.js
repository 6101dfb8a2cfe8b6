import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

import {createKeepAwakeService} from './keepAwake';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test.each([
  [true, activateKeepAwake, deactivateKeepAwake],
  [false, deactivateKeepAwake, activateKeepAwake],
])('applies isEnabled %s', (isEnabled, expectedFunction, otherFunction) => {
  createKeepAwakeService().setKeepAwakeEnabled(isEnabled);

  expect(expectedFunction).toHaveBeenCalledTimes(1);
  expect(otherFunction).not.toHaveBeenCalled();
});
