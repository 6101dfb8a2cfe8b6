import Animated, {interpolate, useAnimatedStyle} from 'react-native-reanimated';
import {useSelector} from 'react-redux';
import {selectIsReduceMotionEnabled} from '../../../../stores/selectors/device';

/**
 * A view that goes from `minOpacity` to opaque, and grows to `maxScale`, as the
 * shared value `pulse` goes from 0 to 1. With Reduce Motion it does not grow.
 */
const PulseView = ({pulse, minOpacity = 1, maxScale, style, ...viewProps}) => {
  const peakScale = useSelector(selectIsReduceMotionEnabled) ? 1 : maxScale;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(pulse.get(), [0, 1], [minOpacity, 1]),
    transform: [{scale: interpolate(pulse.get(), [0, 1], [1, peakScale])}],
  }));
  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
};

export default PulseView;
