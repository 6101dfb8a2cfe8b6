import {StyleSheet} from 'react-native';
import {COLORS, SPACING} from '../../../../constants/theme';

export default StyleSheet.create({
  card: {
    flexGrow: 1,
    gap: SPACING.gap,
    paddingTop: 0,
    backgroundColor: COLORS.background,
  },
  // The default title needs part of the padding to fit a 320-point screen.
  title: {marginRight: -SPACING.gap},
  lights: {
    flexGrow: 1,
    minHeight: 118,
    marginHorizontal: -SPACING.margin,
    marginBottom: -SPACING.gap,
  },
});
