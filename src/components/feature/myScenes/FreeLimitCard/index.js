import {useSelector} from 'react-redux';
import {FREE_SAVED_SCENE_COUNT} from '../../../../constants/limits';
import {useSaveScene} from '../../../../hooks/useSaveScene';
import {selectIsSceneSavingLocked} from '../../../../stores/selectors/freeTier';
import {
  selectPendingScenes,
  selectSavedSceneCount,
} from '../../../../stores/selectors/scenes';
import Icon from '../../../common/Icon';
import ListRow from '../../../common/ListRow';
import RowGroup from '../../../common/RowGroup';
import UnlockRow from '../../unlock/UnlockRow';

/** Opens Unlock, or saves the pending scene if the count is below the limit. */
const FreeLimitRow = ({pendingScene}) => {
  const saveScene = useSaveScene();
  const isSavingLocked = useSelector(selectIsSceneSavingLocked);
  const sceneCount = useSelector(selectSavedSceneCount);

  if (pendingScene && !isSavingLocked) {
    return (
      <ListRow
        title={`Save “${pendingScene.name}”`}
        subtitle="You have room for it now"
        trailing={<Icon name="heart" color="accent" />}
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

/** The free limit on saved scenes, and the actions of the first pending scene. */
const FreeLimitCard = ({onDelete}) => {
  const [pendingScene] = useSelector(selectPendingScenes);
  return (
    <RowGroup isInset>
      <FreeLimitRow pendingScene={pendingScene} />
      {pendingScene && (
        <ListRow
          title={`Discard “${pendingScene.name}”`}
          trailing={<Icon name="delete" color="dangerText" />}
          onPress={() => onDelete(pendingScene)}
        />
      )}
    </RowGroup>
  );
};

export default FreeLimitCard;
