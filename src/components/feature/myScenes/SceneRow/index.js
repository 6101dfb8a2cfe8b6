import {memo, useCallback, useEffect, useRef} from 'react';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {formatRelativeDay} from '../../../../utils/dates';
import DeleteAction from '../DeleteAction';
import SceneCard from '../SceneCard';
import styles from './style';

const ACCESSIBILITY_ACTIONS = [
  {name: 'rename', label: 'Rename'},
  {name: 'delete', label: 'Delete'},
];

/**
 * A saved scene: a press starts it, a long press renames it, a short swipe
 * reveals Delete and a full swipe deletes it. The list stores which row
 * `isSwiped`, so that only one is open at a time.
 */
const SceneRow = ({
  scene,
  todayMs,
  isPlaying,
  isSwiped,
  setSwipedSceneId,
  onPress,
  onOpenMenu,
  onRename,
  onDelete,
}) => {
  const swipeableRef = useRef(null);
  const isFullSwipeRef = useRef(false);
  const wasSwipedRef = useRef(false);

  useEffect(() => {
    if (wasSwipedRef.current && !isSwiped) {
      swipeableRef.current.close();
    }
    wasSwipedRef.current = isSwiped;
  }, [isSwiped]);

  const setIsFullSwipe = useCallback(isFullSwipe => {
    isFullSwipeRef.current = isFullSwipe;
  }, []);

  const clearSwipe = () =>
    setSwipedSceneId(sceneId => (sceneId === scene.id ? null : sceneId));

  const deleteScene = () => {
    clearSwipe();
    onDelete(scene);
  };

  const handleSwipeRelease = () => {
    if (isFullSwipeRef.current) {
      deleteScene();
    }
  };

  const handleAccessibilityAction = ({nativeEvent: {actionName}}) => {
    if (actionName === 'rename') {
      onRename(scene);
    } else if (actionName === 'delete') {
      deleteScene();
    }
  };

  const renderDeleteAction = (_progress, translation) => (
    <DeleteAction
      translation={translation}
      isRevealed={isSwiped}
      onFullSwipeChange={setIsFullSwipe}
      onPress={deleteScene}
    />
  );

  return (
    <Swipeable
      ref={swipeableRef}
      renderRightActions={renderDeleteAction}
      onSwipeableOpenStartDrag={() => setSwipedSceneId(scene.id)}
      onSwipeableWillOpen={handleSwipeRelease}
      onSwipeableClose={clearSwipe}
      containerStyle={styles.swipeable}
      childrenContainerStyle={styles.card}>
      <SceneCard
        scene={scene}
        dateLabel={formatRelativeDay(scene.createdAt, todayMs)}
        isPlaying={isPlaying}
        accessibilityHint={isPlaying ? 'Opens the show' : 'Starts the scene'}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={isSwiped ? undefined : () => onPress(scene.id)}
        onOpenMenu={isSwiped ? undefined : () => onOpenMenu(scene)}
        onLongPress={isSwiped ? undefined : () => onRename(scene)}
      />
    </Swipeable>
  );
};

export default memo(SceneRow);
