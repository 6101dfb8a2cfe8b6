import BootSplash from 'react-native-bootsplash';

export function createSplashScreenService() {
  return {hideSplashScreen: () => BootSplash.hide({fade: true})};
}
