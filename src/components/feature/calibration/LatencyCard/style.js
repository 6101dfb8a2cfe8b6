import {StyleSheet} from 'react-native';
import {SPACING} from '../../../../constants/theme';

export default StyleSheet.create({
  instruction: {
    marginTop: -6,
    marginBottom: SPACING.small,
    paddingHorizontal: SPACING.margin,
    pointerEvents: 'none',
  },
});
