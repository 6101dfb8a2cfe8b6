import {StyleSheet} from 'react-native';
import {COLORS, SPACING} from '../../../../constants/theme';

export default StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    marginTop: 10,
    paddingHorizontal: SPACING.margin,
    paddingVertical: SPACING.small,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: COLORS.border,
  },
  labels: {flex: 1, gap: 1},
});
