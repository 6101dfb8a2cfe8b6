import {useId, useState} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedProps} from 'react-native-reanimated';
import Svg, {Defs, LinearGradient, Path, Stop} from 'react-native-svg';
import {COLORS} from '../../../../constants/theme';
import {BAR_WIDTH, createBarPath, METER_HEIGHT} from './barPath';
import styles from './style';
import {useLevelHistory} from './useLevelHistory';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/**
 * Scrolling bars of the engine's `level` events, as wide as the parent. All
 * bars are one path, so the meter is one animated node.
 */
const LevelMeter = ({label = 'Level meter'}) => {
  const gradientId = useId();
  const [width, setWidth] = useState(0);
  const levels = useLevelHistory();
  const pathProps = useAnimatedProps(() => ({
    d: createBarPath(levels.get(), width),
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.meter}>
      <Svg width="100%" height={METER_HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId}>
            <Stop offset={0} stopColor={COLORS.iconTint} stopOpacity={0.25} />
            <Stop offset={1} stopColor={COLORS.iconTint} />
          </LinearGradient>
        </Defs>
        <AnimatedPath
          animatedProps={pathProps}
          stroke={`url(#${gradientId})`}
          strokeWidth={BAR_WIDTH}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
};

export default LevelMeter;
