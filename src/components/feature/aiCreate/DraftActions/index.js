import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {useIsLargeText} from '../../../../hooks/useIsLargeText';
import {useSaveScene} from '../../../../hooks/useSaveScene';
import {convertSceneToMode} from '../../../../stores/selectors/modes';
import {
  selectIsSceneOverLimit,
  selectSceneSaveStatus,
} from '../../../../stores/selectors/sceneSaving';
import {openMyScenes} from '../../../../utils/navigation';
import Button from '../../../common/Button';
import PreviewWarning from '../../scene/PreviewWarning';
import ReplaceSceneLink from '../../scene/ReplaceSceneLink';
import ReplaceSceneSheet from '../../scene/ReplaceSceneSheet';
import SaveSceneButton from '../../scene/SaveSceneButton';
import TryButton from '../../scene/TryButton';
import styles from './style';

/**
 * Try, Regenerate and Save. `generateProps` are the second button's props.
 * While `isCollapsed` only that button shows, and a running preview continues.
 */
const DraftActions = ({draft, generateProps, isCollapsed}) => {
  const navigation = useNavigation();
  const saveScene = useSaveScene();
  const isLargeText = useIsLargeText();
  const saveStatus = useSelector(state =>
    selectSceneSaveStatus(state, draft.id),
  );
  const isOverLimit = useSelector(state =>
    selectIsSceneOverLimit(state, draft.id),
  );
  const [replacement, setReplacement] = useState(null);
  const mode = useMemo(() => convertSceneToMode(draft), [draft]);
  const {isBusy} = generateProps;

  const createScene = () => ({...draft, createdAt: Date.now()});

  // Large text fits on one row only at its own width and without icons.
  const buttonStyle = [styles.button, !isLargeText && styles.equalWidth];
  return (
    <>
      {isCollapsed && <Button {...generateProps} />}
      <View style={isCollapsed ? styles.hidden : styles.actions}>
        <PreviewWarning />
        <View style={styles.row}>
          <TryButton mode={mode} disabled={isBusy} style={buttonStyle} />
          <Button
            {...generateProps}
            variant="secondary"
            icon={isLargeText ? null : generateProps.icon}
            style={buttonStyle}
          />
        </View>
        {saveStatus === 'saved' ? (
          <Button
            icon="check"
            label="Done"
            onPress={() => openMyScenes(navigation, draft.id)}
          />
        ) : (
          <SaveSceneButton
            isLocked={isOverLimit}
            disabled={isBusy}
            onPress={() => saveScene(createScene())}
          />
        )}
        {isOverLimit && (
          <ReplaceSceneLink
            disabled={isBusy}
            onPress={() => setReplacement(createScene())}
          />
        )}
      </View>
      {replacement && (
        <ReplaceSceneSheet
          scene={replacement}
          onClose={() => setReplacement(null)}
        />
      )}
    </>
  );
};

export default DraftActions;
