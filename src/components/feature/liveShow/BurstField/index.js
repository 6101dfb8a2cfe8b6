import {useRef} from 'react';
import {View} from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Path} from 'react-native-svg';
import {useSelector} from 'react-redux';
import {useEngineEvent} from '../../../../hooks/useEngineEvent';
import {selectReduceFlashing} from '../../../../stores/selectors/settings';
import RadialFade from '../../../common/RadialFade';
import styles, {BURST_SIZE} from './style';

const POSITIONS = [
  {left: '27%', top: '30%'},
  {left: '74%', top: '58%'},
  {left: '30%', top: '64%'},
  {left: '68%', top: '32%'},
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

const Burst = ({index, color, timing: {durationMs, peakProgress}}) => {
  const progress = useSharedValue(1);
  const burstCountRef = useRef(0);

  useEngineEvent('beat', ({type}) => {
    if (type !== 'burst') {
      return;
    }
    if (burstCountRef.current % POSITIONS.length === index) {
      progress.set(0);
      progress.set(
        withTiming(1, {duration: durationMs, easing: Easing.linear}),
      );
    }
    burstCountRef.current += 1;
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
      <View style={styles.halo}>
        <RadialFade color={color} size={BURST_SIZE} opacity={0.55} />
      </View>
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

/** Draws a firework for each `burst` event, at each of four positions in turn. */
const BurstField = ({colors}) => {
  const reduceFlashing = useSelector(selectReduceFlashing);
  return POSITIONS.map((_position, index) => (
    <Burst
      key={index}
      index={index}
      color={colors[index % colors.length]}
      timing={reduceFlashing ? REDUCED_FLASHING_TIMING : TIMING}
    />
  ));
};

export default BurstField;
