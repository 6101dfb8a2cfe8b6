import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import AppText from '../../components/common/AppText';
import Button from '../../components/common/Button';
import MessageScreen from '../../components/common/MessageScreen';
import {useRuntime} from '../../context/RuntimeContext';
import {useHideSplashScreen} from '../../hooks/useHideSplashScreen';
import {SLOW_READ_MS} from '../../stores/persistence';
import {rejectAfterTimeout} from '../../utils/promises';
import ResetConfirmation from './ResetConfirmation';

/** Both buttons read again. The app replaces this screen once every slice has loaded. */
const StorageErrorScreen = () => {
  const {persistence} = useRuntime();
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  useHideSplashScreen();

  // A read that outlasts the timeout still loads its slice.
  const loadOptions = {
    mutationKey: ['loadSlices'],
    mutationFn: () =>
      rejectAfterTimeout(persistence.loadSlices(), SLOW_READ_MS),
  };
  const retry = useMutation(loadOptions);
  const retryBeforeReset = useMutation({
    ...loadOptions,
    onSettled: () => setIsConfirmingReset(true),
  });

  if (isConfirmingReset) {
    return <ResetConfirmation onCancel={() => setIsConfirmingReset(false)} />;
  }
  const hasRetried = retry.isSuccess || retry.isError;
  return (
    <MessageScreen
      illustration="error"
      title="We can't open your saved data"
      description={
        hasRetried
          ? "That didn't work, but nothing has been deleted. Restarting your phone may help."
          : 'Nothing has been changed or deleted.'
      }
      details={
        <AppText variant="caption" isCentered>
          Starting fresh resets only what can't be opened, and asks you first.
        </AppText>
      }>
      <Button
        label="Try again"
        isBusy={retry.isPending}
        onPress={() => retry.mutate()}
      />
      <Button
        variant="secondary"
        label="Start fresh"
        isBusy={retryBeforeReset.isPending}
        onPress={() => retryBeforeReset.mutate()}
      />
    </MessageScreen>
  );
};

export default StorageErrorScreen;
