import {StyleSheet} from 'react-native';
import {SPACING} from '../../../../constants/theme';

export default StyleSheet.create({
  header: {
    flexDirection: 'row',
    gap: SPACING.small,
    paddingHorizontal: SPACING.margin,
    paddingVertical: SPACING.small,
  },
  labels: {flex: 1},
  status: {fontVariant: ['tabular-nums']},
});
