import {View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {GRADIENTS} from '../../../../constants/theme';
import Gradient from '../../../common/Gradient';
import RadialFade from '../../../common/RadialFade';
import BulbDisc from '../BulbDisc';
import {getMotionBrightness} from './motionBrightness';
import styles from './style';

const HALO_SIZE_RATIO = 6.5;
const SOCKET_SIZE_RATIO = 0.34;

/**
 * A drawing of a hanging bulb, centered at `x` and `y` percent of its parent.
 * @param {number} props.phase Offset into the loop of `progress`, 0-1.
 */
const LightIndicator = ({x, y, size, color, motion, progress, phase}) => {
  const haloSize = size * HALO_SIZE_RATIO;
  const socketSize = size * SOCKET_SIZE_RATIO;

  const haloStyle = useAnimatedStyle(() => {
    const brightness = getMotionBrightness(motion, progress.get() + phase);
    return {
      opacity: 0.35 + 0.65 * brightness,
      transform: [{scale: 0.8 + 0.2 * brightness}],
    };
  });
  const dimmerStyle = useAnimatedStyle(() => ({
    opacity: 0.7 * (1 - getMotionBrightness(motion, progress.get() + phase)),
  }));

  return (
    <View style={[styles.anchor, {left: `${x}%`, height: `${y}%`}]}>
      <Animated.View style={[styles.layer, {bottom: -haloSize / 2}, haloStyle]}>
        <RadialFade color={color} size={haloSize} opacity={0.9} />
      </Animated.View>
      <Gradient colors={GRADIENTS.cord} />
      <View
        style={[
          styles.socket,
          {width: socketSize, height: socketSize, bottom: size * 0.42},
        ]}
      />
      <View style={[styles.layer, {bottom: -size / 2}]}>
        <BulbDisc color={color} size={size} />
        <Animated.View
          style={[styles.dimmer, {backgroundColor: color}, dimmerStyle]}
        />
      </View>
    </View>
  );
};

export default LightIndicator;
