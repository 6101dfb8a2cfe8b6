import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Path} from 'react-native-svg';
import {useSelector} from 'react-redux';
import {useEngine} from '../../../../context/RuntimeContext';
import {useEngineEvent} from '../../../../hooks/useEngineEvent';
import {selectReduceFlashing} from '../../../../stores/selectors/settings';
import {getColorLevel} from '../../../../utils/colorLevel';
import {parsePalette} from '../../../../utils/palette';
import RadialFade from '../../../common/RadialFade';
import styles, {BURST_SIZE} from './style';

// One per palette color, in percent of the artwork.
const POSITIONS = [
  {left: '50%', top: '35%'},
  {left: '78%', top: '48%'},
  {left: '20%', top: '44%'},
  {left: '74%', top: '37%'},
  {left: '40%', top: '50%'},
  {left: '27%', top: '36%'},
];

// A burst is brightest at `peakProgress`.
const TIMING = {durationMs: 1800, peakProgress: 0.05};
const REDUCED_FLASHING_TIMING = {durationMs: 3600, peakProgress: 0.45};

const RAY_COUNT = 22;
const RAY_PATH = Array.from({length: RAY_COUNT}, (_value, index) => {
  const angle = (2 * Math.PI * index) / RAY_COUNT;
  const formatPoint = radius =>
    [Math.cos(angle), Math.sin(angle)].map(unit => (radius * unit).toFixed(1));
  const outerRadius = index % 2 === 0 ? 48 : 38;
  return `M${formatPoint(outerRadius)}L${formatPoint(outerRadius - 28)}`;
}).join('');

function findDominantColorIndex(lightStates, hexColors) {
  const levels = parsePalette(hexColors).map(color =>
    getColorLevel(lightStates, color),
  );
  return levels.indexOf(Math.max(...levels));
}

const Burst = ({colors, index}) => {
  const engine = useEngine();
  const progress = useSharedValue(1);
  const {durationMs, peakProgress} = useSelector(selectReduceFlashing)
    ? REDUCED_FLASHING_TIMING
    : TIMING;
  const color = colors[index];

  useEngineEvent('beat', ({type}) => {
    if (
      type === 'burst' &&
      findDominantColorIndex(engine.getLightStates(), colors) === index
    ) {
      progress.set(0);
      progress.set(
        withTiming(1, {duration: durationMs, easing: Easing.linear}),
      );
    }
  });

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      progress.get(),
      [0, peakProgress, 0.5, 1],
      [0, 1, 0.9, 0],
    ),
    transform: [
      {translateY: 24 * progress.get() ** 2},
      {scale: 1 - 0.85 * (1 - progress.get()) ** 4},
    ],
  }));

  return (
    <Animated.View style={[styles.burst, POSITIONS[index], animatedStyle]}>
      <RadialFade
        color={color}
        size={BURST_SIZE}
        opacity={0.55}
        style={styles.halo}
      />
      <Svg width={BURST_SIZE} height={BURST_SIZE} viewBox="-50 -50 100 100">
        <Path
          d={RAY_PATH}
          stroke={color}
          strokeWidth={1.4}
          strokeLinecap="round"
          strokeDasharray="0.1 4 24"
        />
      </Svg>
    </Animated.View>
  );
};

/** Draws a firework for each `burst` event, in the color that the lights show. */
const BurstField = ({colors}) =>
  colors.map((_color, index) => (
    <Burst key={index} colors={colors} index={index} />
  ));

export default BurstField;
