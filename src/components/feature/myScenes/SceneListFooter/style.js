import {StyleSheet} from 'react-native';
import {SPACING} from '../../../../constants/theme';

export default StyleSheet.create({
  footer: {gap: SPACING.large, paddingTop: SPACING.tiny},
  hints: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.margin,
  },
  hint: {flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny},
});
