import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {COLORS} from '../../../../constants/theme';
import {withFade} from '../../../../utils/animation';
import {parsePalette} from '../../../../utils/palette';
import RadialFade from '../../../common/RadialFade';
import styles from './style';

const FADE_MS = 100;
const MIN_COLOR_OPACITY = 0.2;
const [WARM_WHITE] = parsePalette([COLORS.warmWhite]);

// `[offset, opacity]` from the center. The bulb ends at 0.53; the rest is its halo.
const MASK_STOPS = [
  [0.52, 0],
  [0.55, 0.5],
  [0.7, 0.77],
  [0.85, 0.94],
  [0.95, 1],
];
const HIGHLIGHT_STOPS = [
  [0.1, 1],
  [0.46, 0],
];

// Perceived brightness is roughly the square root of light output.
function getPerceivedLevel(state) {
  'worklet';
  return Math.sqrt((state?.brightness ?? 0) / 100);
}

function getFullBrightnessColor(state) {
  'worklet';
  const {hue, saturation} = state && state.hue !== null ? state : WARM_WHITE;
  return `hsl(${Math.round(hue)}, 100%, ${Math.round(100 - saturation / 2)}%)`;
}

/**
 * A bulb with the color and brightness of `lightStates[lightId]`, for a parent
 * filled with COLORS.inset. SVG gradient stops cannot be animated, so a static
 * mask in that color shapes a plain animated disc.
 */
const AnimatedBulb = ({lightId, lightStates, size}) => {
  const colorStyle = useAnimatedStyle(() => {
    const state = lightStates.get()[lightId];
    return {
      backgroundColor: withFade(getFullBrightnessColor(state), FADE_MS),
      opacity: withFade(
        Math.min(1, MIN_COLOR_OPACITY + getPerceivedLevel(state)),
        FADE_MS,
      ),
    };
  });
  const highlightStyle = useAnimatedStyle(() => ({
    opacity: withFade(getPerceivedLevel(lightStates.get()[lightId]), FADE_MS),
  }));

  return (
    <>
      <Animated.View testID="bulb-color" style={[styles.color, colorStyle]} />
      <RadialFade
        color={COLORS.inset}
        stops={MASK_STOPS}
        size={size}
        style={styles.layer}
      />
      <Animated.View style={[styles.layer, highlightStyle]}>
        <RadialFade color={COLORS.white} stops={HIGHLIGHT_STOPS} size={size} />
      </Animated.View>
    </>
  );
};

export default AnimatedBulb;
