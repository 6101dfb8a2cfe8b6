import {StyleSheet} from 'react-native';
import {COLORS, RADII, SIZES, SPACING} from '../../../../constants/theme';

export default StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginTop: -SPACING.tiny,
    marginBottom: SPACING.tiny,
    paddingHorizontal: SPACING.margin,
  },
  message: {flexShrink: 1},
  count: {flex: 1, fontVariant: ['tabular-nums']},
  cancelButton: {flex: 1, minWidth: 'auto', justifyContent: 'flex-end'},
  dots: {flexDirection: 'row', gap: 7},
  dot: {
    width: 8,
    height: 8,
    borderRadius: RADII.round,
    backgroundColor: COLORS.inputBorder,
  },
  filledDot: {backgroundColor: COLORS.accent},
});
