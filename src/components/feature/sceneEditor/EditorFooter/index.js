import {useMemo, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {selectIsSceneOverLimit} from '../../../../stores/selectors/sceneSaving';
import {applyFormValues} from '../../../../utils/sceneForm';
import PreviewWarning from '../../scene/PreviewWarning';
import ReplaceSceneLink from '../../scene/ReplaceSceneLink';
import ReplaceSceneSheet from '../../scene/ReplaceSceneSheet';
import SaveSceneButton from '../../scene/SaveSceneButton';
import TryButton from '../../scene/TryButton';
import styles from './style';

// Its own component, so that a slider drag renders nothing else in the footer.
const FormTryButton = ({control, mode}) => {
  const values = useWatch({control});
  const editedMode = useMemo(
    () => applyFormValues(mode, values, mode.palette.colors),
    [mode, values],
  );
  return <TryButton mode={editedMode} style={styles.tryButton} />;
};

/** Try and Save for `form`, the result of `useSceneForm`. */
const EditorFooter = ({
  form: {control, mode, createSubmitHandler, markSubmitted, saveScene},
}) => {
  const isOverLimit = useSelector(state =>
    selectIsSceneOverLimit(state, mode.id),
  );
  const [replacement, setReplacement] = useState(null);

  return (
    <>
      <PreviewWarning />
      <View style={styles.row}>
        <FormTryButton control={control} mode={mode} />
        <SaveSceneButton
          isLocked={isOverLimit}
          onPress={saveScene}
          style={styles.saveButton}
        />
      </View>
      {isOverLimit && (
        <ReplaceSceneLink onPress={createSubmitHandler(setReplacement)} />
      )}
      {replacement && (
        <ReplaceSceneSheet
          scene={replacement}
          onReplace={markSubmitted}
          onClose={() => setReplacement(null)}
        />
      )}
    </>
  );
};

export default EditorFooter;
