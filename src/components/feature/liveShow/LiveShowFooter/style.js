import {StyleSheet} from 'react-native';
import {SPACING} from '../../../../constants/theme';

export default StyleSheet.create({
  footer: {
    gap: SPACING.gap,
    marginHorizontal: SPACING.margin,
    marginVertical: SPACING.gap,
  },
  row: {flexDirection: 'row', alignItems: 'center'},
  stopButton: {flexGrow: 1, flexShrink: 1},
});
