import {useEffect} from 'react';
import {useServices} from '../context/RuntimeContext';

export function useHideSplashScreen() {
  const {splashScreen} = useServices();
  useEffect(() => {
    splashScreen.hideSplashScreen();
  }, [splashScreen]);
}
