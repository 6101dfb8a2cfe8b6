import {useSelector} from 'react-redux';
import {useHasElapsed} from '../hooks/useHasElapsed';
import StorageErrorScreen from '../screens/StorageError/StorageError.screen';
import {SLOW_READ_MS} from '../stores/persistence';
import {
  selectHasReadError,
  selectIsStoreLoaded,
} from '../stores/selectors/storage';
import RootNavigator from './RootNavigator';

// Renders nothing, behind the launch screen, until the read fails or is slow.
const PendingRead = () => {
  const hasReadError = useSelector(selectHasReadError);
  const isReadSlow = useHasElapsed(SLOW_READ_MS);
  return hasReadError || isReadSlow ? <StorageErrorScreen /> : null;
};

/** Renders the app once stored data has loaded, even after a slow read was reported. */
const LaunchGate = () => {
  const isStoreLoaded = useSelector(selectIsStoreLoaded);
  return isStoreLoaded ? <RootNavigator /> : <PendingRead />;
};

export default LaunchGate;
