import {StyleSheet} from 'react-native';
import {COLORS, RADII, SIZES, SPACING} from '../../../../constants/theme';

export default StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget + SPACING.small,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginTop: -SPACING.tiny,
    marginBottom: SPACING.tiny,
    paddingHorizontal: SPACING.margin,
  },
  message: {flexShrink: 1, paddingVertical: SPACING.tiny},
  count: {flex: 1, fontVariant: ['tabular-nums']},
  cancelButton: {flex: 1, justifyContent: 'flex-end'},
  dots: {flexDirection: 'row', gap: 7},
  dot: {
    width: 8,
    height: 8,
    borderRadius: RADII.round,
    backgroundColor: COLORS.inputBorder,
  },
  filledDot: {backgroundColor: COLORS.accent},
});
