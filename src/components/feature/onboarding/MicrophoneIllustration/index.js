import {View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {BRAND_PALETTE_COLORS} from '../../../../constants/palettes';
import {useLoopProgress} from '../../../../hooks/useLoopProgress';
import IconBadge from '../../../common/IconBadge';
import RadialFade from '../../../common/RadialFade';
import styles, {BADGE_SIZE} from './style';

const LOOP_DURATION_MS = 4200;
const RING_PHASES = [0.1, 0.35, 0.6, 0.85];
const [ORANGE, PINK, VIOLET] = BRAND_PALETTE_COLORS;

const ExpandingRing = ({progress, phase}) => {
  const animatedStyle = useAnimatedStyle(() => {
    const position = (progress.get() + phase) % 1;
    return {
      opacity: 0.7 * (1 - position) ** 2,
      transform: [{scale: 1 + 1.7 * position}],
    };
  });
  return <Animated.View style={[styles.ring, animatedStyle]} />;
};

const MicrophoneIllustration = () => {
  const progress = useLoopProgress(LOOP_DURATION_MS);
  return (
    <View aria-hidden style={styles.container}>
      <RadialFade
        color={ORANGE}
        size={460}
        opacity={0.7}
        style={styles.upperLeft}
      />
      <RadialFade
        color={VIOLET}
        size={440}
        opacity={0.65}
        style={styles.lowerRight}
      />
      <RadialFade color={PINK} size={400} opacity={0.8} style={styles.center} />
      {RING_PHASES.map(phase => (
        <ExpandingRing key={phase} progress={progress} phase={phase} />
      ))}
      <IconBadge icon="microphone" size={BADGE_SIZE} isHighlighted />
    </View>
  );
};

export default MicrophoneIllustration;
