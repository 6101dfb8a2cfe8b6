import {StyleSheet} from 'react-native';
import {SPACING} from '../../../../constants/theme';

export default StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: SPACING.tiny,
  },
});
