import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {FREE_SAVED_SCENE_COUNT} from '../../../../constants/limits';
import {useSaveScene} from '../../../../hooks/useSaveScene';
import {
  selectIsSceneSavingLocked,
  selectIsUnlocked,
} from '../../../../stores/selectors/freeTier';
import {
  selectPendingScenes,
  selectSavedSceneCount,
} from '../../../../stores/selectors/scenes';
import AppText from '../../../common/AppText';
import Card from '../../../common/Card';
import Icon from '../../../common/Icon';
import ListRow from '../../../common/ListRow';
import UnlockRow from '../../unlock/UnlockRow';
import styles from './style';

const GestureHint = ({icon, label}) => (
  <View style={styles.hint}>
    <Icon name={icon} size={16} color="muted" />
    <AppText variant="caption">{label}</AppText>
  </View>
);

/** Opens Unlock, or saves the pending scene if the count is below the limit. */
const FreeLimitRow = () => {
  const saveScene = useSaveScene();
  const isSavingLocked = useSelector(selectIsSceneSavingLocked);
  const sceneCount = useSelector(selectSavedSceneCount);
  const [pendingScene] = useSelector(selectPendingScenes);

  if (pendingScene && !isSavingLocked) {
    return (
      <ListRow
        icon="heart"
        title={`Save “${pendingScene.name}”`}
        subtitle="You have room for it now"
        onPress={() => saveScene(pendingScene)}
      />
    );
  }
  return (
    <UnlockRow
      title={`${sceneCount} of ${FREE_SAVED_SCENE_COUNT} free scenes`}
      subtitle={
        pendingScene
          ? `“${pendingScene.name}” will be saved with the unlock`
          : 'Unlock to save as many as you like'
      }
    />
  );
};

/**
 * Explains the rows' gestures and, on the free tier, the limit on saved scenes.
 * Screen readers skip the gestures, because they use the rows' actions instead.
 */
const SceneListFooter = () => {
  const isUnlocked = useSelector(selectIsUnlocked);

  return (
    <View style={styles.footer}>
      <View aria-hidden style={styles.hints}>
        <GestureHint icon="gesture-swipe-left" label="Swipe to delete" />
        <GestureHint icon="gesture-tap-hold" label="Hold to rename" />
      </View>
      {!isUnlocked && (
        <Card style={styles.freeLimit}>
          <FreeLimitRow />
        </Card>
      )}
    </View>
  );
};

export default SceneListFooter;
