import {StyleSheet} from 'react-native';
import {SPACING} from '../../../../constants/theme';

export default StyleSheet.create({
  switchOnlyRow: {
    gap: 1,
    paddingHorizontal: SPACING.margin,
    paddingVertical: 14,
  },
  warning: {marginTop: -6, marginBottom: SPACING.gap, pointerEvents: 'none'},
});
