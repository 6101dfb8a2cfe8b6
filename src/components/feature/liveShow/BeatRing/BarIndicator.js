import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {useEngineEvent} from '../../../../hooks/useEngineEvent';
import styles, {BAR_MARK_PITCH} from './style';

const BAR_POSITIONS = [0, 1, 2, 3];

/** Marks the latest beat's position in its bar. Hidden while that is uncertain. */
const BarIndicator = () => {
  const barPosition = useSharedValue(null);
  useEngineEvent('beat', beat => barPosition.set(beat.barPosition));

  const trackStyle = useAnimatedStyle(() => ({
    opacity: barPosition.get() === null ? 0 : 1,
  }));
  const currentMarkStyle = useAnimatedStyle(() => ({
    transform: [{translateX: BAR_MARK_PITCH * (barPosition.get() ?? 0)}],
  }));

  return (
    <Animated.View testID="bar-indicator" style={[styles.barTrack, trackStyle]}>
      {BAR_POSITIONS.map(position => (
        <View key={position} style={styles.barMark} />
      ))}
      <Animated.View
        testID="bar-position"
        style={[styles.barMark, styles.currentBarMark, currentMarkStyle]}
      />
    </Animated.View>
  );
};

export default BarIndicator;
