import {StyleSheet} from 'react-native';
import {SPACING} from '../../../constants/theme';

export default StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.margin,
    paddingVertical: 11,
  },
  labels: {flex: 1, gap: 1},
  value: {fontVariant: ['tabular-nums']},
});
