import {StyleSheet} from 'react-native';
import {COLORS, OVERLAY, SPACING} from '../../../../constants/theme';

export default StyleSheet.create({
  card: {flexGrow: 1},
  illustration: {
    flexGrow: 1,
    minHeight: 104,
    backgroundColor: COLORS.inset,
    overflow: 'hidden',
  },
  layer: OVERLAY,
  dimmed: {opacity: 0.36},
  details: {
    gap: SPACING.small,
    paddingHorizontal: SPACING.margin,
    paddingVertical: SPACING.gap,
  },
});
