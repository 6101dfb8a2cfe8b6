import {useNavigation, useScrollToTop} from '@react-navigation/native';
import {useCallback, useEffect, useRef, useState} from 'react';
import Animated, {LinearTransition} from 'react-native-reanimated';
import {useSelector} from 'react-redux';
import {openLiveShow} from '../../../../constants/routes';
import {useDeleteScene} from '../../../../hooks/useDeleteScene';
import {useStartMode} from '../../../../hooks/useStartMode';
import {useStartOfToday} from '../../../../hooks/useStartOfToday';
import {selectSavedScenes} from '../../../../stores/selectors/scenes';
import {selectCurrentMode} from '../../../../stores/selectors/session';
import SceneListFooter from '../SceneListFooter';
import SceneRow from '../SceneRow';
import styles from './style';

// In viewport heights. Each mounted row holds an SVG and two gesture handlers.
const RENDER_WINDOW_SIZE = 7;

/** The saved scenes, newest first. `onRename` must keep its identity between renders. */
const SceneList = ({onRename}) => {
  const navigation = useNavigation();
  const listRef = useRef(null);
  const [swipedSceneId, setSwipedSceneId] = useState(null);
  const scenes = useSelector(selectSavedScenes);
  const currentModeId = useSelector(state => selectCurrentMode(state)?.id);
  const todayMs = useStartOfToday();
  const startMode = useStartMode();
  const deleteScene = useDeleteScene();
  const openSession = useCallback(() => openLiveShow(navigation), [navigation]);

  useScrollToTop(listRef);
  useEffect(
    () => navigation.addListener('blur', () => setSwipedSceneId(null)),
    [navigation],
  );

  const renderScene = ({item: scene}) => (
    <SceneRow
      scene={scene}
      todayMs={todayMs}
      isPlaying={scene.id === currentModeId}
      isSwiped={scene.id === swipedSceneId}
      setSwipedSceneId={setSwipedSceneId}
      onPress={scene.id === currentModeId ? openSession : startMode}
      onRename={onRename}
      onDelete={deleteScene}
    />
  );

  return (
    <Animated.FlatList
      ref={listRef}
      data={scenes}
      renderItem={renderScene}
      windowSize={RENDER_WINDOW_SIZE}
      itemLayoutAnimation={LinearTransition}
      ListFooterComponent={SceneListFooter}
      onScrollBeginDrag={() => setSwipedSceneId(null)}
      contentContainerStyle={styles.content}
    />
  );
};

export default SceneList;
