import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {ROUTES} from '../../../../constants/routes';
import {useIsLargeText} from '../../../../hooks/useIsLargeText';
import {usePreviewToggle} from '../../../../hooks/usePreviewToggle';
import {useSaveScene} from '../../../../hooks/useSaveScene';
import {createProgram} from '../../../../stores/program';
import {selectMicrophoneStatus} from '../../../../stores/selectors/device';
import {selectIsSceneSavingLocked} from '../../../../stores/selectors/freeTier';
import {selectEnabledLightCount} from '../../../../stores/selectors/lights';
import {convertSceneToMode} from '../../../../stores/selectors/modes';
import Button from '../../../common/Button';
import styles from './style';

/**
 * Try, Regenerate and Save. `generateProps` are the second button's props.
 * While `isCollapsed` only that button shows, and a running preview continues.
 */
const DraftActions = ({draft, generateProps, isCollapsed}) => {
  const navigation = useNavigation();
  const saveScene = useSaveScene();
  const isLargeText = useIsLargeText();
  const hasLights = useSelector(selectEnabledLightCount) > 0;
  const isSavingLocked = useSelector(selectIsSceneSavingLocked);
  const microphoneStatus = useSelector(selectMicrophoneStatus);

  const preview = useMemo(() => {
    const mode = convertSceneToMode(draft);
    return {type: 'scene', program: createProgram(mode, microphoneStatus)};
  }, [draft, microphoneStatus]);
  const {isPreviewing, togglePreview} = usePreviewToggle(preview);

  const openLightPicker = () => navigation.navigate(ROUTES.lightPicker);
  const saveDraft = () =>
    saveScene({...draft, createdAt: Date.now()}, `“${draft.name}” saved`);

  if (isCollapsed) {
    return <Button {...generateProps} />;
  }
  // Large text fits on one row only at its own width and without icons.
  const buttonStyle = [styles.button, !isLargeText && styles.equalWidth];
  const previewIcon = isPreviewing ? 'stop' : 'play';
  return (
    <>
      <View style={styles.row}>
        <Button
          variant="secondary"
          icon={isLargeText ? null : previewIcon}
          label={isPreviewing ? 'Stop' : 'Try'}
          disabled={generateProps.isBusy && !isPreviewing}
          onPress={hasLights || isPreviewing ? togglePreview : openLightPicker}
          style={[buttonStyle, isPreviewing && styles.previewing]}
        />
        <Button
          {...generateProps}
          variant="secondary"
          icon={isLargeText ? null : generateProps.icon}
          style={buttonStyle}
        />
      </View>
      <Button
        icon={isSavingLocked ? 'lock' : 'heart'}
        label="Save"
        accessibilityHint={isSavingLocked ? 'Needs the unlock' : undefined}
        disabled={generateProps.isBusy}
        onPress={saveDraft}
      />
    </>
  );
};

export default DraftActions;
