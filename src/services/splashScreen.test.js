import BootSplash from 'react-native-bootsplash';

import {createSplashScreenService} from './splashScreen';

jest.mock('react-native-bootsplash', () => ({hide: jest.fn()}));

test('fades the splash screen out', async () => {
  await createSplashScreenService().hideSplashScreen();

  expect(BootSplash.hide).toHaveBeenCalledWith({fade: true});
});
