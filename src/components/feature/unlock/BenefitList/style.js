import {StyleSheet} from 'react-native';
import {SPACING} from '../../../../constants/theme';

export default StyleSheet.create({
  list: {
    gap: SPACING.small,
    paddingTop: SPACING.tiny,
    paddingLeft: SPACING.tiny,
  },
  row: {flexDirection: 'row', gap: 10},
  text: {flex: 1},
});
