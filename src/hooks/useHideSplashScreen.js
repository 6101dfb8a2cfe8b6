import {useEffect} from 'react';
import {useServices} from '../context/RuntimeContext';

/** Hides the launch screen once the calling component has mounted. */
export function useHideSplashScreen() {
  const {splashScreen} = useServices();
  useEffect(() => {
    splashScreen.hideSplashScreen();
  }, [splashScreen]);
}
