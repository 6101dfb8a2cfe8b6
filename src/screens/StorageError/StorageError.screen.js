import {useMutation} from '@tanstack/react-query';
import AppText from '../../components/common/AppText';
import Button from '../../components/common/Button';
import MessageScreen from '../../components/common/MessageScreen';
import {useRuntime} from '../../context/RuntimeContext';
import {useHideSplashScreen} from '../../hooks/useHideSplashScreen';
import {moveSlicesToBackup} from '../../stores/persistence';
import {selectUnloadedKeys} from '../../stores/selectors/storage';
import {showToast} from '../../utils/toast';

const StorageErrorScreen = ({onRestart}) => {
  const {services, store} = useRuntime();
  useHideSplashScreen();

  const reset = useMutation({
    mutationFn: () =>
      moveSlicesToBackup(
        services.storage,
        selectUnloadedKeys(store.getState()),
      ),
    onSuccess: onRestart,
    onError: () =>
      showToast(
        "Couldn't make a backup, so nothing was changed. Free up some space or restart your phone.",
      ),
  });

  return (
    <MessageScreen
      icon="folder-alert-outline"
      title="We can't open your saved data"
      description="Nothing has been changed or deleted.">
      <Button label="Try again" onPress={onRestart} />
      <Button
        variant="secondary"
        label="Start fresh"
        isBusy={reset.isPending}
        onPress={() => reset.mutate()}
      />
      <AppText variant="caption" isCentered>
        Starting fresh resets only what can't be opened, and keeps a backup copy
        on this phone.
      </AppText>
    </MessageScreen>
  );
};

export default StorageErrorScreen;
