import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {getWheelPoint} from '../../../../utils/colorWheel';
import {reportActivity} from '../../../../utils/userActivity';
import {
  ACCESSIBILITY_ACTIONS,
  applyAccessibilityAction,
  describeColor,
} from './accessibility';
import styles, {UNSELECTED_SCALE} from './style';

const TRANSITION = {duration: 140};

/**
 * A stop's marker on the color wheel, and its screen-reader control.
 * @param props.lastMove See `useWheelGesture`.
 */
const ColorStopHandle = ({
  stop,
  label,
  wheel,
  lastMove,
  isSelected,
  onMove,
}) => {
  const {id, hue, saturation} = stop;
  const positionStyle = useAnimatedStyle(() => {
    const move = lastMove.get();
    const color = move?.stopId === id ? move.color : {hue, saturation};
    const {x, y} = getWheelPoint(wheel, color);
    return {transform: [{translateX: x}, {translateY: y}]};
  });
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [
      {scale: withTiming(isSelected ? 1 : UNSELECTED_SCALE, TRANSITION)},
    ],
  }));

  const handleAction = ({nativeEvent: {actionName}}) => {
    reportActivity();
    onMove(id, applyAccessibilityAction(stop, actionName));
  };

  return (
    <Animated.View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={describeColor(stop)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAction}
      style={[styles.touchTarget, positionStyle]}>
      <Animated.View
        style={[styles.marker, {backgroundColor: stop.hex}, scaleStyle]}
      />
    </Animated.View>
  );
};

export default ColorStopHandle;
