import {StyleSheet} from 'react-native';
import {COLORS, RADII, SPACING} from '../../../constants/theme';

export default StyleSheet.create({
  background: {borderRadius: RADII.sheet, backgroundColor: COLORS.card},
  handle: {width: 40, backgroundColor: COLORS.controlBorder},
  content: {
    gap: SPACING.gap,
    paddingHorizontal: SPACING.margin,
    paddingTop: SPACING.small,
  },
});
