import {colord} from 'colord';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import RadialFade from '../../../common/RadialFade';
import styles, {HIGHLIGHT_SIZE} from './style';

const IDLE_DIMMER_OPACITY = 0.42;
const EVENT_HIGHLIGHT_OPACITY = 0.45;
// Beats are so frequent that a strong highlight would desaturate the artwork.
const BEAT_HIGHLIGHT_OPACITY = 0.18;

const findLightestColor = colors =>
  colors.reduce((lightest, color) =>
    colord(color).brightness() > colord(lightest).brightness()
      ? color
      : lightest,
  );

const IdleDimmer = ({pulse}) => {
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: IDLE_DIMMER_OPACITY * (1 - pulse.get()) ** 2,
  }));
  return (
    <Animated.View
      testID="artwork-event-layer"
      style={[styles.dimmer, animatedStyle]}
    />
  );
};

const Highlight = ({mode, pulse}) => {
  const animatedStyle = useAnimatedStyle(() => ({opacity: pulse.get()}));
  return (
    <Animated.View
      testID="artwork-event-layer"
      style={[styles.highlight, animatedStyle]}>
      <RadialFade
        color={findLightestColor(mode.palette.colors)}
        size={HIGHLIGHT_SIZE}
        opacity={
          mode.beatReactive ? BEAT_HIGHLIGHT_OPACITY : EVENT_HIGHLIGHT_OPACITY
        }
      />
    </Animated.View>
  );
};

/**
 * Brightens the artwork with `pulse`. A flashing preset's artwork already
 * depicts the flash, so it is dimmed between events instead.
 */
const EventLayer = ({mode, pulse}) =>
  mode.type === 'preset' && mode.motion === 'flash' ? (
    <IdleDimmer pulse={pulse} />
  ) : (
    <Highlight mode={mode} pulse={pulse} />
  );

export default EventLayer;
