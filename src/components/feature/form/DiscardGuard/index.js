import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {Keyboard} from 'react-native';
import ConfirmSheet from '../../../common/ConfirmSheet';

/**
 * Requires confirmation to close its screen while `hasUnsavedChanges`. To close
 * the screen after a save, navigate from an effect, once that prop is false.
 */
const DiscardGuard = ({hasUnsavedChanges, title, description, onDiscard}) => {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const [isConfirmed, setIsConfirmed] = useState(false);

  usePreventRemove(hasUnsavedChanges, ({data}) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  // Dispatched from an effect, so that a double tap closes only one screen.
  useEffect(() => {
    if (isConfirmed && blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }, [blockedAction, isConfirmed, navigation]);

  const confirmDiscard = () => {
    onDiscard?.();
    setIsConfirmed(true);
  };

  if (!blockedAction) {
    return null;
  }
  return (
    <ConfirmSheet
      title={title}
      description={description}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={confirmDiscard}
      onClose={() => setBlockedAction(null)}
    />
  );
};

export default DiscardGuard;
