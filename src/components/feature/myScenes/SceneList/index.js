import {useNavigation, useScrollToTop} from '@react-navigation/native';
import {useCallback, useEffect, useRef, useState} from 'react';
import Animated, {LinearTransition} from 'react-native-reanimated';
import {useSelector} from 'react-redux';
import {useStartMode} from '../../../../hooks/useStartMode';
import {useStartOfToday} from '../../../../hooks/useStartOfToday';
import {selectSavedScenes} from '../../../../stores/selectors/scenes';
import {selectCurrentMode} from '../../../../stores/selectors/session';
import {openLiveShow} from '../../../../utils/navigation';
import CreateOptions from '../../scene/CreateOptions';
import SceneListFooter from '../SceneListFooter';
import SceneRow from '../SceneRow';
import styles from './style';

// In viewport heights. Each mounted row holds an SVG and two gesture handlers.
const RENDER_WINDOW_SIZE = 5;
const INITIAL_ROW_COUNT = 3;
const BATCH_ROW_COUNT = 4;

/** The saved scenes, newest first. Each callback must keep its identity between renders. */
const SceneList = ({onOpenMenu, onRename, onDelete}) => {
  const navigation = useNavigation();
  const listRef = useRef(null);
  const [swipedSceneId, setSwipedSceneId] = useState(null);
  const scenes = useSelector(selectSavedScenes);
  const currentModeId = useSelector(state => selectCurrentMode(state)?.id);
  const todayMs = useStartOfToday();
  const startMode = useStartMode();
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
      onOpenMenu={onOpenMenu}
      onRename={onRename}
      onDelete={onDelete}
    />
  );

  return (
    <Animated.FlatList
      ref={listRef}
      data={scenes}
      renderItem={renderScene}
      windowSize={RENDER_WINDOW_SIZE}
      initialNumToRender={INITIAL_ROW_COUNT}
      maxToRenderPerBatch={BATCH_ROW_COUNT}
      itemLayoutAnimation={LinearTransition}
      // Android clips by default, which makes the last row blink during a layout animation.
      removeClippedSubviews={false}
      ListHeaderComponent={CreateOptions}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={<SceneListFooter onDelete={onDelete} />}
      onScrollBeginDrag={() => setSwipedSceneId(null)}
      contentContainerStyle={styles.content}
    />
  );
};

export default SceneList;
