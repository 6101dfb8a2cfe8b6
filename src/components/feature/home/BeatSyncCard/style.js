import {StyleSheet} from 'react-native';
import {COLORS, SPACING} from '../../../../constants/theme';

const LIGHTS_HEIGHT = 118;

export default StyleSheet.create({
  card: {
    gap: SPACING.gap,
    paddingTop: LIGHTS_HEIGHT,
    backgroundColor: COLORS.background,
  },
  // The default title needs part of the padding to fit a 320-point screen.
  title: {marginRight: -SPACING.gap},
  lights: {height: LIGHTS_HEIGHT},
});
