import {StyleSheet} from 'react-native';
import {
  COLORS,
  FONTS,
  RADII,
  SIZES,
  SPACING,
  SURFACES,
} from '../../../../constants/theme';

export default StyleSheet.create({
  field: {
    ...SURFACES.inset,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
    padding: 10,
    paddingLeft: 14,
    borderRadius: RADII.card,
  },
  labels: {flex: 1},
  input: {
    width: 52,
    minHeight: SIZES.touchTarget,
    padding: 0,
    borderWidth: 1,
    borderColor: COLORS.inputBorder,
    borderRadius: RADII.thumbnail,
    color: COLORS.text,
    fontFamily: FONTS.semiBold,
    fontSize: 16,
    textAlign: 'center',
  },
  invalid: {borderColor: COLORS.dangerText},
});
