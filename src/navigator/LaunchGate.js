import {useSelector} from 'react-redux';
import {useHasElapsed} from '../hooks/useHasElapsed';
import StorageErrorScreen from '../screens/StorageError/StorageError.screen';
import {
  selectHasReadError,
  selectIsStoreLoaded,
} from '../stores/selectors/storage';
import RootNavigator from './RootNavigator';

const SLOW_READ_MS = 8000;

// Renders nothing, behind the launch screen, until the read fails or is slow.
const PendingRead = ({onRestart}) => {
  const hasReadError = useSelector(selectHasReadError);
  const isReadSlow = useHasElapsed(SLOW_READ_MS);
  return hasReadError || isReadSlow ? (
    <StorageErrorScreen onRestart={onRestart} />
  ) : null;
};

/** Renders the app once stored data has loaded, even after a slow read was reported. */
const LaunchGate = ({onRestart}) => {
  const isStoreLoaded = useSelector(selectIsStoreLoaded);
  return isStoreLoaded ? (
    <RootNavigator />
  ) : (
    <PendingRead onRestart={onRestart} />
  );
};

export default LaunchGate;
