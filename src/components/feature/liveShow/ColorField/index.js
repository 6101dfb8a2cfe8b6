import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {useLoopProgress} from '../../../../hooks/useLoopProgress';
import {withFade} from '../../../../utils/animation';
import {getColorLevel} from '../../../../utils/colorLevel';
import {parsePalette} from '../../../../utils/palette';
import RadialFade from '../../../common/RadialFade';
import styles from './style';

const DRIFT_DURATION_MS = 18000;
const DRIFT_RADIUS = 36;

// One per palette color. `diameter` is in screen widths.
const DISCS = [
  {left: '10%', top: '24%', diameter: 1.9, minOpacity: 0.45},
  {left: '0%', top: '64%', diameter: 1.5, minOpacity: 0.1},
  {left: '94%', top: '48%', diameter: 1.9, minOpacity: 0.45},
  {left: '2%', top: '33%', diameter: 1.1, minOpacity: 0},
  {left: '60%', top: '70%', diameter: 1.4, minOpacity: 0.1},
  {left: '50%', top: '38%', diameter: 1.6, minOpacity: 0.1},
];

const ColorDisc = ({index, hexColor, lightStates, progress, fadeMs}) => {
  const {left, top, diameter, minOpacity} = DISCS[index];
  const size = diameter * useSafeAreaFrame().width;
  const [{hue, saturation}] = parsePalette([hexColor]);

  const level = useDerivedValue(() =>
    withFade(
      Math.sqrt(getColorLevel(lightStates.get(), {hue, saturation})),
      fadeMs,
    ),
  );
  const animatedStyle = useAnimatedStyle(() => {
    const angle = 2 * (Math.PI * progress.get() + index);
    return {
      opacity: minOpacity + (1 - minOpacity) * level.get(),
      transform: [
        {translateX: DRIFT_RADIUS * Math.sin(angle)},
        {translateY: DRIFT_RADIUS * Math.cos(angle)},
      ],
    };
  });

  return (
    <Animated.View
      testID="background-color"
      style={[styles.disc, {left, top, margin: -size / 2}, animatedStyle]}>
      <RadialFade color={hexColor} size={size} />
    </Animated.View>
  );
};

/**
 * Fills its parent with a drifting radial gradient for each of `colors`. Each
 * follows, over `fadeMs`, how much of its color the lights show.
 */
const ColorField = ({colors, ...discProps}) => {
  const progress = useLoopProgress(DRIFT_DURATION_MS);
  return (
    <View aria-hidden style={styles.field}>
      {colors.map((hexColor, index) => (
        <ColorDisc
          key={index}
          index={index}
          hexColor={hexColor}
          progress={progress}
          {...discProps}
        />
      ))}
    </View>
  );
};

export default ColorField;
