import {View} from 'react-native';
import Animated, {clamp, useAnimatedStyle} from 'react-native-reanimated';
import {GRADIENTS, SPACING} from '../../../constants/theme';
import Gradient from '../Gradient';
import styles from './style';

// The scroll offset, in points, at which the background is opaque.
const OPAQUE_SCROLL_OFFSET = 48;

/** A header over artwork. Its background fades in as the shared value `scrollOffset` grows. */
const FloatingHeader = ({paddingTop, scrollOffset, children}) => {
  const backgroundStyle = useAnimatedStyle(() => ({
    opacity: clamp(scrollOffset.get() / OPAQUE_SCROLL_OFFSET, 0, 1),
  }));

  return (
    <View style={[styles.floatingHeader, {paddingTop}]}>
      <Gradient
        colors={GRADIENTS.statusBarScrim}
        style={{height: paddingTop + SPACING.large}}
      />
      <Animated.View style={[styles.headerBackground, backgroundStyle]} />
      {children}
    </View>
  );
};

export default FloatingHeader;
