import {useMutation} from '@tanstack/react-query';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import AppText from '../../components/common/AppText';
import Button from '../../components/common/Button';
import Icon from '../../components/common/Icon';
import MessageScreen from '../../components/common/MessageScreen';
import {useRuntime} from '../../context/RuntimeContext';
import {useAndroidBack} from '../../hooks/useAndroidBack';
import {useIosAnnouncement} from '../../hooks/useIosAnnouncement';
import {selectUnloadedSlices} from '../../stores/selectors/storage';
import styles from './StorageError.style';

const TITLE = "Reset what won't open?";

/** Names the slices that have not loaded, and resets them once the user confirms. */
const ResetConfirmation = ({onCancel}) => {
  const {persistence} = useRuntime();
  const slices = useSelector(selectUnloadedSlices);
  const reset = useMutation({
    mutationKey: ['resetUnreadableItems'],
    mutationFn: persistence.resetUnreadableItems,
  });
  useIosAnnouncement(TITLE);
  useAndroidBack(() => {
    if (!reset.isPending) {
      onCancel();
    }
  });

  const sliceList = (
    <View style={styles.list}>
      {slices.map(({name, label}) => (
        <View key={name} style={styles.row}>
          <Icon name="close-circle-outline" color="dangerText" />
          <AppText color="text" style={styles.label}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );

  // Cancel is where Start fresh was, so a second tap cannot confirm the reset.
  return (
    <MessageScreen
      illustration="error"
      title={TITLE}
      description="You'll lose what is listed here, and keep everything else. This can't be undone."
      details={sliceList}>
      <Button
        variant="danger"
        label="Reset and continue"
        isBusy={reset.isPending}
        onPress={() => reset.mutate()}
      />
      <Button
        variant="secondary"
        label="Cancel"
        disabled={reset.isPending}
        onPress={onCancel}
      />
    </MessageScreen>
  );
};

export default ResetConfirmation;
