import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import AppText from '../../../common/AppText';
import Icon from '../../../common/Icon';
import Touchable from '../../../common/Touchable';
import styles from './style';

const FULL_SWIPE_DISTANCE = 200;

/**
 * The Delete button behind a swiped row.
 * @param props.translation Shared value: the row's offset, negative to the left.
 * @param props.onFullSwipeChange Receives whether the offset exceeds FULL_SWIPE_DISTANCE.
 */
const DeleteAction = ({
  translation,
  isRevealed,
  onFullSwipeChange,
  onPress,
}) => {
  // Transparent at rest, or it would show around the row's antialiased corners.
  const backgroundStyle = useAnimatedStyle(() => ({
    opacity: translation.get() < -1 ? 1 : 0,
  }));

  useAnimatedReaction(
    () => translation.get() < -FULL_SWIPE_DISTANCE,
    (isFullSwipe, wasFullSwipe) => {
      if (isFullSwipe !== Boolean(wasFullSwipe)) {
        scheduleOnRN(onFullSwipeChange, isFullSwipe);
      }
    },
  );

  return (
    <>
      <Animated.View style={[styles.background, backgroundStyle]} />
      <Touchable
        aria-label="Delete"
        aria-hidden={!isRevealed}
        tabIndex={isRevealed ? 0 : -1}
        onPress={onPress}
        style={styles.button}>
        <Icon name="delete" size={24} color="white" />
        <AppText variant="label" color="white">
          Delete
        </AppText>
      </Touchable>
    </>
  );
};

export default DeleteAction;
