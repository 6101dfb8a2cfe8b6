import {StyleSheet} from 'react-native';
import {SPACING} from '../../../constants/theme';

export default StyleSheet.create({
  row: {
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  labels: {flex: 1, gap: 1},
  value: {fontVariant: ['tabular-nums']},
});
