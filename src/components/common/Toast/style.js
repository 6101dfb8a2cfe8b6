import {StyleSheet} from 'react-native';
import {COLORS, RADII, SPACING} from '../../../constants/theme';

export default StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.margin,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: COLORS.translucentBorder,
    backgroundColor: COLORS.selectedFill,
  },
  message: {flex: 1, paddingVertical: SPACING.gap},
});
