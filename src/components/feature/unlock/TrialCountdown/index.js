import {useEffect, useState} from 'react';
import {View} from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {TRIAL_DURATION_MS} from '../../../../constants/billing';
import {MAX_CONTROL_TEXT_SCALE} from '../../../../constants/theme';
import {formatCountdown} from '../../../../utils/countdown';
import AppText from '../../../common/AppText';
import styles from './style';

const TICK_INTERVAL_MS = 250;

// With Reduce Motion, the default would empty the bar at once.
const TIMING_OPTIONS = {
  duration: TRIAL_DURATION_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

/** Fills its parent with a bar and a time that count down from its mount. */
const TrialCountdown = () => {
  const [countdown, setCountdown] = useState(
    formatCountdown(TRIAL_DURATION_MS),
  );
  const remainingFraction = useSharedValue(1);
  const barStyle = useAnimatedStyle(() => ({
    transform: [{scaleX: remainingFraction.get()}],
  }));

  useEffect(() => {
    remainingFraction.set(withTiming(0, TIMING_OPTIONS));
    const endTimeMs = performance.now() + TRIAL_DURATION_MS;
    const intervalId = setInterval(
      () => setCountdown(formatCountdown(endTimeMs - performance.now())),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, [remainingFraction]);

  return (
    <View style={styles.container}>
      <Animated.View style={[styles.bar, barStyle]} />
      <AppText
        variant="row"
        maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}
        style={styles.time}>
        {countdown}
      </AppText>
    </View>
  );
};

export default TrialCountdown;
