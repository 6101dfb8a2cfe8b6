import {useEffect} from 'react';
import {BackHandler, Platform} from 'react-native';

/** Calls `onBack` instead of navigating when Android's back button is pressed. */
export function useAndroidBack(onBack) {
  useEffect(() => {
    if (Platform.OS === 'android') {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          onBack();
          return true;
        },
      );
      return () => subscription.remove();
    }
  }, [onBack]);
}
