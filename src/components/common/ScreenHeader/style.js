import {StyleSheet} from 'react-native';
import {SIZES, SPACING} from '../../../constants/theme';

export default StyleSheet.create({
  header: {
    minHeight: SIZES.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.margin,
    paddingTop: SPACING.small,
    paddingBottom: SPACING.gap,
  },
  title: {flex: 1},
});
