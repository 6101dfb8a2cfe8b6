import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import ListRow from '../ListRow';
import styles, {THUMB_TRAVEL} from './style';

const TRANSITION = {duration: 160};

/** A ListRow that is one switch, so the whole row is its touch target. */
const SwitchRow = ({isOn, onChange, ...rowProps}) => {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{translateX: withTiming(isOn ? THUMB_TRAVEL : 0, TRANSITION)}],
  }));

  return (
    <ListRow
      role="switch"
      aria-label={rowProps.title}
      aria-checked={isOn}
      accessibilityHint={rowProps.subtitle}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
      {...rowProps}
    />
  );
};

export default SwitchRow;
