import {StyleSheet} from 'react-native';
import {
  COLORS,
  OVERLAY,
  RADII,
  SIZES,
  SPACING,
  SURFACES,
} from '../../../constants/theme';

export default StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.gap,
    paddingVertical: SPACING.tiny,
    borderRadius: RADII.round,
  },
  primary: {
    minHeight: SIZES.button,
    borderWidth: 4,
    borderColor: COLORS.primaryBorder,
    backgroundColor: COLORS.primary,
  },
  primaryDisabled: {
    minHeight: SIZES.button,
    borderWidth: 1,
    borderColor: COLORS.inputBorder,
    backgroundColor: COLORS.border,
    opacity: 1,
  },
  primaryFill: {...OVERLAY, borderRadius: RADII.round, overflow: 'hidden'},
  primaryHighlight: {
    ...OVERLAY,
    borderRadius: RADII.round,
    borderWidth: 1,
    borderColor: COLORS.white,
    boxShadow: `inset 0 0 8px 1px ${COLORS.primaryHighlight}`,
  },
  secondary: {
    borderWidth: 1,
    borderColor: COLORS.inputBorder,
    backgroundColor: COLORS.card,
  },
  tinted: {...SURFACES.selected, overflow: 'hidden'},
  danger: {backgroundColor: COLORS.danger},
  link: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    paddingHorizontal: 0,
  },
  busy: {opacity: 1},
  label: {flexShrink: 1},
});
