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

  return (
    <MessageScreen
      icon="delete-alert-outline"
      title={TITLE}
      description="You'll lose only what is listed here. This can't be undone.">
      <View style={styles.list}>
        {slices.map(({name, label}) => (
          <View key={name} style={styles.row}>
            <Icon name="close-circle-outline" color="muted" />
            <AppText color="text" style={styles.label}>
              {label}
            </AppText>
          </View>
        ))}
      </View>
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
