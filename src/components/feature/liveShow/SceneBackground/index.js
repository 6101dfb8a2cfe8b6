import {View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import {GRADIENTS} from '../../../../constants/theme';
import {selectIsSessionRunning} from '../../../../stores/selectors/session';
import {withFade} from '../../../../utils/animation';
import Gradient from '../../../common/Gradient';
import ModeArtwork from '../../scene/ModeArtwork';
import AnimatedLayer from './AnimatedLayer';
import EventLayer from './EventLayer';
import styles, {BOTTOM_OFFSET} from './style';

const DIMMER_OPACITY = 0.55;
const DIMMER_FADE_MS = 600;
const TOP_SCRIM_LOCATIONS = [0.25, 0.72, 1];
const BOTTOM_SCRIM_LOCATIONS = [0.78, 0.9, 0.99];
// A taller scrim gives the mood text its contrast.
const MOOD_SCRIM_LOCATIONS = [0.55, 0.8, 0.99];

/**
 * A scene's artwork under its animated layer. It brightens with `pulse`, and
 * dims while the session is not running.
 */
const SceneBackground = ({mode, pulse, lightStates}) => {
  const bottom = useSafeAreaInsets().bottom + BOTTOM_OFFSET;
  const isRunning = useSelector(selectIsSessionRunning);
  const dimmerStyle = useAnimatedStyle(() => ({
    opacity: withFade(isRunning ? 0 : DIMMER_OPACITY, DIMMER_FADE_MS),
  }));

  return (
    <View aria-hidden style={[styles.background, {bottom}]}>
      <ModeArtwork mode={mode} resolution="full" />
      <EventLayer mode={mode} pulse={pulse} />
      {isRunning && <AnimatedLayer mode={mode} lightStates={lightStates} />}
      <Animated.View style={[styles.dimmer, dimmerStyle]} />
      <Gradient
        colors={GRADIENTS.fadeToBackground}
        locations={TOP_SCRIM_LOCATIONS}
        direction="up"
        style={styles.headerScrim}
      />
      <Gradient
        colors={GRADIENTS.fadeToBackground}
        locations={
          mode.promptText ? MOOD_SCRIM_LOCATIONS : BOTTOM_SCRIM_LOCATIONS
        }
      />
    </View>
  );
};

export default SceneBackground;
