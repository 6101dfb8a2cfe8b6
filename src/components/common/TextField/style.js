import {StyleSheet} from 'react-native';
import {
  COLORS,
  FONTS,
  RADII,
  SPACING,
  SURFACES,
} from '../../../constants/theme';

export default StyleSheet.create({
  container: {gap: 6},
  box: {
    ...SURFACES.card,
    borderColor: COLORS.inputBorder,
    borderRadius: RADII.card,
    paddingHorizontal: SPACING.margin,
  },
  singleLine: {flexDirection: 'row', gap: SPACING.gap},
  focused: {borderColor: COLORS.accent},
  invalid: {borderColor: COLORS.dangerText},
  input: {
    paddingHorizontal: 0,
    paddingVertical: 14,
    color: COLORS.text,
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
  singleLineInput: {flex: 1, minWidth: 0},
  multilineInput: {minHeight: 76, maxHeight: 160, textAlignVertical: 'top'},
  footer: {flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny},
  multilineFooter: {paddingBottom: 10},
  counter: {marginLeft: 'auto'},
});
