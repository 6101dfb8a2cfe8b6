import {useRef} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {GRADIENTS} from '../../../../constants/theme';
import AppText from '../../../common/AppText';
import Gradient from '../../../common/Gradient';
import Icon from '../../../common/Icon';
import Touchable from '../../../common/Touchable';
import styles from './style';

export const TAP_PAD_LABEL = 'Tap to the flash';

const RING_OPACITY = 0.2;
const HIDDEN_RING_SCALE = 0.88;
const MAX_LABEL_SCALE = 1.4;

/**
 * The latency test's button. It never pulses, or the user would follow the
 * screen instead of the light. `onTap` receives the time of the touch down, but
 * only at release, so that a scroll that starts here is not a tap.
 * @param {boolean} [props.isWide] A full-width pill, which is shorter than the circle.
 */
const TapPad = ({isRunning, isWide, onTap}) => {
  const pressedAtRef = useRef(null);
  const ringStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isRunning ? RING_OPACITY : 0),
    transform: [{scale: withTiming(isRunning ? 1 : HIDDEN_RING_SCALE)}],
  }));

  const handlePressIn = () => {
    pressedAtRef.current = performance.now();
  };

  const handlePress = () => {
    // A screen reader can activate the button without a touch.
    onTap(pressedAtRef.current ?? performance.now());
    pressedAtRef.current = null;
  };

  return (
    <View style={[styles.container, isWide && styles.wideContainer]}>
      <Animated.View style={[styles.ring, ringStyle]} />
      <Touchable
        isRepeatable
        aria-label={TAP_PAD_LABEL}
        accessibilityHint={
          isRunning ? undefined : 'Starts flashing your lights'
        }
        onPressIn={handlePressIn}
        onPress={handlePress}
        style={[styles.pad, isWide ? styles.widePad : styles.roundPad]}>
        <Gradient colors={GRADIENTS.brand} />
        <Icon
          name={isRunning ? 'gesture-tap' : 'play'}
          size={38}
          color="black"
        />
        <AppText
          variant="row"
          color="black"
          isCentered
          maxFontSizeMultiplier={MAX_LABEL_SCALE}
          style={styles.label}>
          {TAP_PAD_LABEL}
        </AppText>
      </Touchable>
    </View>
  );
};

export default TapPad;
