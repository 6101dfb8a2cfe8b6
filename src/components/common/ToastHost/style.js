import {StyleSheet} from 'react-native';
import {COLORS, RADII, SIZES, SPACING} from '../../../constants/theme';

export default StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.margin,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: COLORS.inputBorder,
    backgroundColor: COLORS.border,
    boxShadow: `0 4px 16px ${COLORS.translucentFill}`,
  },
  aboveSessionBar: {marginBottom: SIZES.sessionBar + SPACING.small},
  passThrough: {pointerEvents: 'none'},
  message: {flex: 1, paddingVertical: 14},
});
