import {StyleSheet} from 'react-native';
import {SPACING} from '../../../../constants/theme';

export default StyleSheet.create({
  prompt: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.margin,
    paddingBottom: SPACING.gap,
  },
  instruction: {flexGrow: 1, flexBasis: 120},
  fullWidth: {flexBasis: '100%'},
  button: {paddingRight: SPACING.margin},
});
