import {useEffect, useState} from 'react';
import {useSelector} from 'react-redux';
import StorageErrorScreen from '../screens/StorageError/StorageError.screen';
import {
  selectHasReadError,
  selectIsStoreLoaded,
} from '../stores/selectors/storage';
import RootNavigator from './RootNavigator';

const SLOW_READ_MS = 8000;

/** Renders the app once stored data has loaded, even after a slow read was reported. */
const LaunchGate = ({onRestart}) => {
  const isStoreLoaded = useSelector(selectIsStoreLoaded);
  const hasReadError = useSelector(selectHasReadError);
  const [isReadSlow, setIsReadSlow] = useState(false);

  useEffect(() => {
    if (!isStoreLoaded) {
      const timeoutId = setTimeout(() => setIsReadSlow(true), SLOW_READ_MS);
      return () => clearTimeout(timeoutId);
    }
  }, [isStoreLoaded]);

  if (isStoreLoaded) {
    return <RootNavigator />;
  }
  if (hasReadError || isReadSlow) {
    return <StorageErrorScreen onRestart={onRestart} />;
  }
  return null;
};

export default LaunchGate;
