import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {Keyboard} from 'react-native';
import {useDispatch} from 'react-redux';
import {updateScene} from '../../../../stores/slices/scenes';
import {normalizeText} from '../../../../utils/text';
import Button from '../../../common/Button';
import ConfirmSheet from '../../../common/ConfirmSheet';
import Sheet from '../../../common/Sheet';
import SceneNameField from '../../scene/SceneNameField';

/**
 * Renames `scene`. Dismissing the sheet with an edited name requires
 * confirmation. While the screen is unfocused, the sheet is hidden and keeps
 * its form state.
 */
const RenameSheet = ({scene, onClose}) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const {control, getValues, handleSubmit, setFocus} = useForm({
    defaultValues: {name: scene.name},
  });

  const submitName = handleSubmit(({name}) => {
    Keyboard.dismiss();
    dispatch(updateScene({id: scene.id, changes: {name: normalizeText(name)}}));
    onClose();
  });

  const handleDismiss = () => {
    if (!navigation.isFocused()) {
      return;
    }
    const name = normalizeText(getValues('name'));
    if (name === '' || name === normalizeText(scene.name)) {
      onClose();
    } else {
      setIsConfirmingDiscard(true);
    }
  };

  if (!isFocused) {
    return null;
  }
  if (isConfirmingDiscard) {
    return (
      <ConfirmSheet
        title="Discard the new name?"
        description={`The scene will still be called “${scene.name}”.`}
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={onClose}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    );
  }
  return (
    <Sheet
      title="Rename scene"
      onOpen={() => setFocus('name')}
      onClose={handleDismiss}>
      <SceneNameField
        control={control}
        Input={BottomSheetTextInput}
        onSubmitEditing={submitName}
      />
      <Button label="Save" onPress={submitName} />
    </Sheet>
  );
};

export default RenameSheet;
