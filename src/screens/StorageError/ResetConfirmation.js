import {useMutation} from '@tanstack/react-query';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import AppText from '../../components/common/AppText';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import Icon from '../../components/common/Icon';
import Message from '../../components/common/Message';
import Screen from '../../components/common/Screen';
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

  // In the footer, a double tap on Start fresh cannot confirm the reset.
  const footer = (
    <>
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
    </>
  );

  return (
    <Screen footer={footer}>
      <Card style={styles.card}>
        <Message
          icon="delete-alert-outline"
          title={TITLE}
          description="You'll lose what is listed here, and keep everything else. This can't be undone.">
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
        </Message>
      </Card>
    </Screen>
  );
};

export default ResetConfirmation;
