import {StyleSheet} from 'react-native';
import {SPACING} from '../../../../constants/theme';

export default StyleSheet.create({
  row: {
    gap: SPACING.tiny,
    paddingHorizontal: SPACING.margin,
    paddingVertical: SPACING.small,
  },
});
