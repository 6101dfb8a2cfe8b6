import {useState} from 'react';
import {useSelector} from 'react-redux';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import CreateButton from '../../components/feature/form/CreateButton';
import EmptySceneList from '../../components/feature/myScenes/EmptySceneList';
import FreeLimitCard from '../../components/feature/myScenes/FreeLimitCard';
import RenameSheet from '../../components/feature/myScenes/RenameSheet';
import SceneList from '../../components/feature/myScenes/SceneList';
import SceneMenu from '../../components/feature/myScenes/SceneMenu';
import {ROUTES} from '../../constants/routes';
import {useDeleteScene} from '../../hooks/useDeleteScene';
import {
  selectPendingScenes,
  selectSavedSceneCount,
} from '../../stores/selectors/scenes';

/** A new `route.params.savedSceneId` resets the list to the top, where that scene is. */
const MyScenesScreen = ({navigation, route}) => {
  const [menuScene, setMenuScene] = useState(null);
  const [sceneToRename, setSceneToRename] = useState(null);
  const hasScenes = useSelector(selectSavedSceneCount) > 0;
  const hasPendingScene = useSelector(selectPendingScenes).length > 0;
  const deleteScene = useDeleteScene(Boolean(menuScene || sceneToRename));

  const openAiCreate = () => navigation.navigate(ROUTES.aiCreate);
  const createButton = (
    <CreateButton icon="creation" label="Create" onPress={openAiCreate} />
  );

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title="My Scenes" trailing={createButton} />}>
      {hasScenes ? (
        <SceneList
          key={route.params?.savedSceneId}
          onOpenMenu={setMenuScene}
          onRename={setSceneToRename}
          onDelete={deleteScene}
        />
      ) : (
        <EmptySceneList
          header={hasPendingScene && <FreeLimitCard onDelete={deleteScene} />}
          onCreate={openAiCreate}
          onBuild={() => navigation.navigate(ROUTES.sceneEditor)}
        />
      )}
      {menuScene && (
        <SceneMenu
          scene={menuScene}
          onRename={setSceneToRename}
          onDelete={deleteScene}
          onClose={() => setMenuScene(null)}
        />
      )}
      {sceneToRename && (
        <RenameSheet
          scene={sceneToRename}
          onClose={() => setSceneToRename(null)}
        />
      )}
    </Screen>
  );
};

export default MyScenesScreen;
