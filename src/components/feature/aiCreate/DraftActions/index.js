import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {useIsKeyboardVisible} from '../../../../hooks/useIsKeyboardVisible';
import {usePreviewToggle} from '../../../../hooks/usePreviewToggle';
import {useSaveScene} from '../../../../hooks/useSaveScene';
import {ROUTES} from '../../../../navigator/config/routes';
import {createProgram} from '../../../../stores/program';
import {selectMicrophoneStatus} from '../../../../stores/selectors/device';
import {selectIsSceneSavingLocked} from '../../../../stores/selectors/freeTier';
import {selectEnabledLightCount} from '../../../../stores/selectors/lights';
import Button from '../../../common/Button';
import styles from './style';

/** Try, Regenerate and Save. `generateProps` are the second button's props. */
const DraftActions = ({draft, generateProps}) => {
  const navigation = useNavigation();
  const saveScene = useSaveScene();
  const isKeyboardVisible = useIsKeyboardVisible();
  const hasLights = useSelector(selectEnabledLightCount) > 0;
  const isSavingLocked = useSelector(selectIsSceneSavingLocked);
  const microphoneStatus = useSelector(selectMicrophoneStatus);

  const preview = useMemo(() => {
    const mode = {...draft, isSoundEnabled: true};
    return {type: 'scene', program: createProgram(mode, microphoneStatus)};
  }, [draft, microphoneStatus]);
  const {isPreviewing, togglePreview} = usePreviewToggle(preview);

  const openLightPicker = () => navigation.navigate(ROUTES.lightPicker);
  const saveDraft = () =>
    saveScene({...draft, createdAt: Date.now()}, `“${draft.name}” saved`);

  return (
    <>
      <View style={styles.secondaryActions}>
        <Button
          variant="secondary"
          icon={isPreviewing ? 'stop' : 'play'}
          label={isPreviewing ? 'Stop' : 'Try'}
          onPress={hasLights || isPreviewing ? togglePreview : openLightPicker}
          style={[styles.secondaryAction, isPreviewing && styles.previewing]}
        />
        <Button
          variant="secondary"
          style={styles.secondaryAction}
          {...generateProps}
        />
      </View>
      {!isKeyboardVisible && (
        <Button
          icon={isSavingLocked ? 'lock' : 'heart'}
          label="Save"
          accessibilityHint={isSavingLocked ? 'Needs the unlock' : undefined}
          disabled={generateProps.isBusy}
          onPress={saveDraft}
        />
      )}
    </>
  );
};

export default DraftActions;
