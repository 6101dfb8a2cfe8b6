import {StyleSheet} from 'react-native';
import {SIZES, SPACING} from '../../../../constants/theme';

export default StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.small,
    minHeight: SIZES.touchTarget,
  },
  label: {flexShrink: 1},
});
