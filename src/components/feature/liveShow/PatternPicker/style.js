import {StyleSheet} from 'react-native';
import {SPACING} from '../../../../constants/theme';

export default StyleSheet.create({
  scrollView: {
    flexGrow: 0,
    marginHorizontal: -SPACING.margin,
    marginBottom: -SPACING.tiny,
  },
  patterns: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.tiny,
    paddingHorizontal: SPACING.margin,
  },
});
